import { MINUTE } from '@frostlane/core';
import type { ReactNode } from 'react';
import { Dialog } from '../../../components/Dialog';
import { Greeting } from '../../../components/Greeting';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { useOwnPosition } from '../../../features/location-sharing';
import { t } from '../../../i18n';
import { useUser } from '../../../store/endpoints/account';
import { useOffersInfiniteQuery } from '../../../store/endpoints/dispatch';
import { HeldJobs } from './HeldJobs';
import { NoOffers } from './NoOffers';
import { OfferCard } from './OfferCard';
import { OnlineCard } from './OnlineCard';
import { type JobActions, useJobActions } from './use-job-actions';
import { useResumeJob } from './use-resume-job';
import { useSettledPlaces } from './use-settled-places';
import { LicenceWarning, LocationWarning } from './warnings';

const OFFER_IS_GONE = ['taken', 'offer_ended', 'job_cancelled'];

function RefusalDialog({ refusal, dismissRefusal }: JobActions): ReactNode {
  if (!refusal) return null;
  const { code = '', message = '' } = refusal;
  const words = OFFER_IS_GONE.includes(code)
    ? { title: message, body: t('jobs.tooLate') }
    : { title: t('jobs.notDone'), body: message };
  return (
    <Dialog
      icon="truck-alert-outline"
      {...words}
      dismiss={{ label: t('jobs.ok'), onPress: dismissRefusal }}
    />
  );
}

export function JobsScreen(): ReactNode {
  const { driver } = useUser();
  const offers = useOffersInfiniteQuery({});
  const ids = offers.data?.pages.flatMap(({ items }) => items.map(({ id }) => id)) ?? [];
  const isSettled = useSettledPlaces(ids);
  const here = useOwnPosition(MINUTE);
  const actions = useJobActions();
  useResumeJob();
  if (!driver) return null;

  return (
    <Screen fill header={<Greeting />} offlineDetail={t('jobs.noConnection')}>
      <PagedList
        query={offers}
        header={
          <>
            <OnlineCard driver={driver} actions={actions} />
            <LicenceWarning licenceExpiry={driver.licenceExpiry} />
            {driver.online && <LocationWarning />}
            <HeldJobs actions={actions} offersFollow={ids.length > 0} />
          </>
        }
        renderItem={(offer) => (
          <OfferCard offer={offer} settled={isSettled(offer.id)} here={here} actions={actions} />
        )}
        empty={<NoOffers driver={driver} actions={actions} />}
      />
      <RefusalDialog {...actions} />
    </Screen>
  );
}
