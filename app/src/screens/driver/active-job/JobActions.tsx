import { formatPhone, type LatLng, mayHandBack, type Order, type Stop } from '@frostlane/core';
import { type ReactNode, useState } from 'react';
import { Platform, View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { FailureNotice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useShortScreen } from '../../../components/text-size';
import { Touchable } from '../../../components/Touchable';
import { useDevice } from '../../../features/session';
import { t } from '../../../i18n';
import { useAppNavigation } from '../../../routes/navigators';

/** On Android, `geo:` goes to whichever maps app the driver prefers. */
const directionsTo = ({ lat, lng }: LatLng): string =>
  Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`
    : `geo:${lat},${lng}?q=${lat},${lng}`;

function Action({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }): ReactNode {
  const short = useShortScreen();
  return (
    <Touchable onPress={onPress} className="flex-1 items-center gap-1">
      <View
        className={`items-center justify-center rounded-full bg-brand-soft ${short ? 'size-touch' : 'size-14'}`}
      >
        <Icon name={icon} size={26} />
      </View>
      <Text variant="label" maxFontSizeMultiplier={1.1} className="-mx-1.5 text-center">
        {label}
      </Text>
    </Touchable>
  );
}

export function JobActions({ job, stop, onLog }: { job: Order; stop: Stop; onLog(): void }): ReactNode {
  const { links } = useDevice();
  const navigation = useAppNavigation();
  const [message, setMessage] = useState<string>();
  const phone = stop.contactPhone;
  const { id } = job;

  function open(url: string, ifNoApp: string): void {
    setMessage(undefined);
    links.open(url).catch(() => setMessage(ifNoApp));
  }

  return (
    <>
      <View className="-mx-2 flex-row">
        {phone !== null && (
          <Action
            icon="phone"
            label={t('job.call')}
            onPress={() => open(`tel:${phone}`, t('job.cannotCall', { phone: formatPhone(phone) }))}
          />
        )}
        <Action
          icon="navigation-variant"
          label={t('job.navigate')}
          onPress={() => open(directionsTo(stop), t('job.cannotNavigate'))}
        />
        <Action icon="thermometer" label={t('job.log')} onPress={onLog} />
        {mayHandBack(job.status) ? (
          <Action
            icon="undo-variant"
            label={t('job.handBack')}
            onPress={() => navigation.navigate('HandBack', { id })}
          />
        ) : (
          <Action
            icon="alert-outline"
            label={t('job.problem')}
            onPress={() => navigation.navigate('Problem', { id })}
          />
        )}
      </View>
      <FailureNotice error={{ message }} />
    </>
  );
}
