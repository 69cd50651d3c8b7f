import { MINUTE } from '@frostlane/core';
import { type ReactNode, useState } from 'react';
import { Header } from '../../../components/Header';
import { Notice } from '../../../components/Notice';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { useNow } from '../../../features/session';
import { t } from '../../../i18n';
import { useEarningsQuery, usePastJobsInfiniteQuery } from '../../../store/endpoints/dispatch';
import { PastJobRow } from './PastJobRow';
import { type Period, PeriodPicker } from './PeriodPicker';
import { Totals } from './Totals';

export function EarningsScreen(): ReactNode {
  const now = useNow(MINUTE);
  const [period, setPeriod] = useState<Period>({ period: 'today' });
  const totals = useEarningsQuery(period);
  const jobs = usePastJobsInfiniteQuery(period);
  const refetch = (): Promise<unknown> => Promise.all([totals.refetch(), jobs.refetch()]);
  return (
    <Screen fill header={<Header back title={t('earnings.title')} />}>
      <PagedList
        query={{ ...jobs, error: jobs.error ?? totals.error, refetch }}
        header={
          <>
            <PeriodPicker value={period} onChange={setPeriod} />
            <Totals earnings={totals.currentData} />
            <Section title={t('earnings.pastJobs')} />
          </>
        }
        renderItem={(job) => <PastJobRow job={job} now={now} />}
        empty={
          <Notice
            tone="info"
            icon="truck-outline"
            title={t('earnings.noJobs')}
            detail={t('earnings.noJobsDetail')}
          />
        }
      />
    </Screen>
  );
}
