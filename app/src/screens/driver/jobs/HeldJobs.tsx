import { isUpcomingJob, MINUTE, type OrderSummary, startsOnAccept } from '@frostlane/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Dialog } from '../../../components/Dialog';
import { NeedsConnection } from '../../../components/NeedsConnection';
import { Section } from '../../../components/Section';
import { useOnline } from '../../../features/connection';
import { useNow } from '../../../features/session';
import { useActiveJob } from '../../../features/stage-queue';
import { t } from '../../../i18n';
import { formatWhen } from '../../../i18n/dates';
import { useAppNavigation } from '../../../routes/navigators';
import { HELD_JOBS, useHeldJobsQuery } from '../../../store/endpoints/held-jobs';
import { describePickup, JobFacts } from './JobFacts';
import type { JobActions } from './use-job-actions';

function UpcomingCard({
  job,
  busy,
  actions,
}: {
  job: OrderSummary;
  busy: boolean;
  actions: JobActions;
}): ReactNode {
  const navigation = useAppNavigation();
  const now = useNow(MINUTE);
  const connected = useOnline();
  const [asking, setAsking] = useState(false);
  const timeToGo = startsOnAccept(new Date(job.scheduledAt), now);

  function start(): Promise<void> {
    setAsking(false);
    return actions.start(job.id);
  }

  return (
    <Card role="group" aria-label={job.number} tone={timeToGo ? 'active' : 'plain'} className="gap-2.5">
      <JobFacts job={job} when={describePickup(job, now)} />
      <View className="flex-row flex-wrap gap-3">
        <Button
          className="grow"
          kind="outline"
          label={t('jobs.handBack')}
          onPress={() => navigation.navigate('HandBack', { id: job.id })}
        />
        <Button
          className="grow-[6]"
          kind={timeToGo ? 'primary' : 'outline'}
          label={t('jobs.start')}
          disabled={!connected || busy}
          busy={actions.pending.taking === job.id}
          onPress={timeToGo ? start : () => setAsking(true)}
        />
      </View>
      <NeedsConnection />
      {asking && (
        <Dialog
          icon="clock-fast"
          title={t('jobs.early.title')}
          body={t('jobs.early.body', { when: formatWhen(job.scheduledAt, now, 'inSentence') })}
          confirm={{ label: t('jobs.early.confirm'), onPress: start }}
          dismiss={{ label: t('jobs.early.dismiss'), onPress: () => setAsking(false) }}
        />
      )}
    </Card>
  );
}

/** The job under way and those accepted for later, soonest first. */
export function HeldJobs({
  actions,
  offersFollow,
}: {
  actions: JobActions;
  offersFollow: boolean;
}): ReactNode {
  const navigation = useAppNavigation();
  const active = useActiveJob();
  const upcoming = (useHeldJobsQuery(HELD_JOBS).data?.items ?? [])
    .filter(isUpcomingJob)
    .sort((one, other) => one.scheduledAt.localeCompare(other.scheduledAt));
  if (!active && upcoming.length === 0) return null;
  return (
    <>
      {active && (
        <Section title={t('jobs.underWay')}>
          <Card
            tone="active"
            className="gap-2.5"
            onPress={() => navigation.popTo('Tabs', { screen: 'ActiveJob' })}
          >
            <JobFacts job={active} when={active.number} />
          </Card>
        </Section>
      )}
      {upcoming.length > 0 && (
        <Section title={t('jobs.upcoming')}>
          {upcoming.map((job) => (
            <UpcomingCard key={job.id} job={job} busy={active !== null} actions={actions} />
          ))}
        </Section>
      )}
      {offersFollow && <Section title={t('jobs.offers')} />}
    </>
  );
}
