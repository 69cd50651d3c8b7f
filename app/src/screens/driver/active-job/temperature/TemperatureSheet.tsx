import {
  judgeTemperature,
  type Order,
  type TempClass,
  temperatureField,
  type TempVerdict,
} from '@frostlane/core';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../../components/Button';
import { Chip } from '../../../../components/Chip';
import { FieldError } from '../../../../components/form/Field';
import { Icon } from '../../../../components/Icon';
import { FailureNotice } from '../../../../components/Notice';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { Pinned } from '../../../../components/text-size';
import { Touchable } from '../../../../components/Touchable';
import { useAnnouncement } from '../../../../components/use-announcement';
import { useDevice } from '../../../../features/session';
import { t } from '../../../../i18n';
import { DOUBLE_TAP_MS } from '../StageButton';
import { useReport } from '../use-report';
import { Keypad } from './Keypad';
import { hasDigits, type Key, nothingTyped, press } from './keys';

function Verdict({ tempClass, verdict }: { tempClass: TempClass; verdict?: TempVerdict }): ReactNode {
  const range = t(`words.tempRange.${tempClass}`);
  const word = verdict && t(`job.reading.verdict.${verdict}`);
  useAnnouncement(word);
  if (!verdict) return <Chip label={t('job.reading.expected', { range })} />;
  const good = verdict === 'in_range';
  const label = `${word} · ${t(`job.reading.range.${tempClass}`, { range })}`;
  return <Chip tone={good ? tempClass : 'danger'} icon={good ? 'check' : 'alert'} label={label} />;
}

export function TemperatureSheet({ job, onClose }: { job: Order; onClose(): void }): ReactNode {
  const { tempClass } = job;
  const { playHaptic } = useDevice();
  const { save, error } = useReport(job);
  const [typed, setTyped] = useState(nothingTyped(tempClass));
  const [tried, setTried] = useState(false);
  const [saved, setSaved] = useState(false);
  const reading = temperatureField.safeParse(typed.replace(/\.$/, ''));
  const verdict = reading.success ? judgeTemperature(tempClass, reading.data) : undefined;
  const slip = tried || hasDigits(typed) ? reading.error?.issues[0]?.message : undefined;
  const judgedColor = verdict === 'in_range' ? tempClass : 'danger';

  // It stays a moment to say "Saved", which also keeps a double tap off the tab bar beneath.
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (!saved) return undefined;
    const timer = setTimeout(() => close(), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [saved]);

  function type(key: Key): void {
    if (saved) return;
    playHaptic('key');
    setTried(false);
    setTyped((before) => press(before, key));
  }

  async function submit(): Promise<void> {
    if (!reading.success) return setTried(true);
    if (await save({ valueC: reading.data }, verdict === 'in_range' ? 'success' : 'warning')) setSaved(true);
  }

  const footer = (
    <>
      <FailureNotice error={error} />
      <View className="flex-row gap-3">
        <Touchable
          aria-label={t('job.reading.erase')}
          onPress={() => type('erase')}
          className="w-[30%] items-center justify-center rounded-full border border-ink"
        >
          <Icon name="backspace-outline" size={28} />
        </Touchable>
        <Button
          size="stage"
          className="flex-1"
          icon={saved ? 'check-bold' : undefined}
          label={t(saved ? 'job.reading.saved' : 'job.reading.save')}
          onPress={submit}
        />
      </View>
    </>
  );

  return (
    <Sheet title={t('job.reading.title')} onClose={onClose} footer={footer}>
      <Pinned>
        <View className="min-h-[92px] items-center">
          <Text variant="hero" color={hasDigits(typed) ? judgedColor : 'muted'}>
            {`${typed}${hasDigits(typed) ? '' : '…'} °C`}
          </Text>
          {slip ? <FieldError error={slip} /> : <Verdict tempClass={tempClass} verdict={verdict} />}
        </View>
        <Keypad onPress={type} />
      </Pinned>
    </Sheet>
  );
}
