import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FieldError } from '../../../../components/form/Field';
import { Icon } from '../../../../components/Icon';
import { StopMark } from '../../../../components/order/RouteStops';
import { Text } from '../../../../components/Text';
import { useLargeText } from '../../../../components/text-size';
import { Touchable } from '../../../../components/Touchable';
import type { DraftStop, End } from '../../../../features/booking';
import { t } from '../../../../i18n';
import { useAppNavigation } from '../../../../routes/navigators';
import { describeContact } from '../../places/known-places';

/** More than a row ever needs, since those past its end are clipped. */
const DOTS = Array.from({ length: 32 }, (_, dot) => <View key={dot} className="size-0.5 bg-input-line" />);

export function StopRow({ end, stop, error }: { end: End; stop?: DraftStop; error?: string }): ReactNode {
  const navigation = useAppNavigation();
  const large = useLargeText();
  const name = t(`booking.route.${end}`);
  const detail = stop ? describeContact(stop) : t(`booking.route.prompt.${end}`);
  return (
    <View>
      {end === 'pickup' && (
        <View className="absolute -bottom-1.5 top-6 w-3 items-center gap-0.5 overflow-hidden">{DOTS}</View>
      )}
      <Touchable
        aria-label={stop ? `${name}: ${stop.label}, ${detail}` : `${name}: ${detail}`}
        onPress={() => navigation.navigate('FindPlace', { end })}
        className="min-h-touch flex-row items-center gap-3 py-1"
      >
        <View className={`self-start ${large ? 'pt-3' : 'pt-[5px]'}`}>
          <StopMark end={end} />
        </View>
        <View className="flex-1">
          <Text variant="strong" numberOfLines={large ? 2 : 1} className="text-left">
            {stop?.label ?? name}
          </Text>
          <Text variant="detail" color="muted" numberOfLines={2} className="text-left">
            {detail}
          </Text>
        </View>
        {!stop && <Icon name="magnify" color="muted" />}
      </Touchable>
      <View className="pl-5">
        <FieldError error={error} />
      </View>
    </View>
  );
}
