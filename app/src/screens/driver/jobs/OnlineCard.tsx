import { type DriverState, formatMoney } from '@frostlane/core';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useLargeText, useNarrowScreen } from '../../../components/text-size';
import { Toggle } from '../../../components/Toggle';
import { Touchable } from '../../../components/Touchable';
import { useOnline } from '../../../features/connection';
import { useActiveJob } from '../../../features/stage-queue';
import { t } from '../../../i18n';
import { useAppNavigation } from '../../../routes/navigators';
import { useEarningsQuery } from '../../../store/endpoints/dispatch';
import type { JobActions } from './use-job-actions';

export function OnlineCard({ driver, actions }: { driver: DriverState; actions: JobActions }): ReactNode {
  const navigation = useAppNavigation();
  const connected = useOnline();
  const large = useLargeText();
  const summary = useNarrowScreen() ? 'jobs.todayBrief' : 'jobs.today';
  const locked = useActiveJob() !== null;
  const today = useEarningsQuery({ period: 'today' }).data;
  const online = actions.pending.online ?? driver.online;
  const earned = today
    ? t(summary, { count: today.jobs, fees: formatMoney(today.fees, today.currency) })
    : t('earnings.title');
  return (
    <Card tone="dark" className="flex-row flex-wrap items-center gap-x-3 py-3">
      <Touchable
        onPress={() => navigation.navigate('Earnings')}
        className={`min-h-touch ${large ? 'w-full' : 'flex-1'}`}
      >
        <Text variant="heading" color="white">
          {connected ? t(online ? 'jobs.online' : 'jobs.offline') : t('jobs.reconnecting')}
        </Text>
        <Text variant="detail" color="night-muted">
          {locked ? t('jobs.locked') : earned}
        </Text>
      </Touchable>
      <Toggle
        label={t('jobs.switch')}
        value={online}
        disabled={locked || !connected || !driver.approved || driver.suspended}
        onChange={actions.setOnline}
      />
    </Card>
  );
}
