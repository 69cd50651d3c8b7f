import { formatKm, type LatLng, MINUTE, type Offer, pointText } from '@frostlane/core';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { NeedsConnection } from '../../../components/NeedsConnection';
import { Text } from '../../../components/Text';
import { useOnline } from '../../../features/connection';
import { useNow } from '../../../features/session';
import { t } from '../../../i18n';
import { useWayToPickupQuery } from '../../../store/endpoints/dispatch';
import { describePickup, isDue, JobFacts } from './JobFacts';
import type { JobActions } from './use-job-actions';

interface Props {
  offer: Offer;
  settled: boolean;
  here: LatLng | null;
  actions: JobActions;
}

export function OfferCard({ offer, settled, here, actions }: Props): ReactNode {
  const now = useNow(MINUTE);
  const connected = useOnline();
  const usable = settled && connected;
  const way = useWayToPickupQuery(
    here && isDue(offer, now) ? { from: pointText(here), to: pointText(offer.pickup) } : skipToken,
  ).data;
  const pickup = describePickup(offer, now);
  return (
    <Card
      role="group"
      aria-label={offer.number}
      tone={isDue(offer, now) && !offer.clash ? 'active' : 'plain'}
      className="gap-2.5"
    >
      <JobFacts
        job={offer}
        when={way ? t('jobs.away', { pickup, distance: formatKm(way.distanceKm) }) : pickup}
      />
      <View className="flex-row flex-wrap gap-3">
        <Button
          className="grow"
          kind="outline"
          label={t('jobs.decline')}
          disabled={!usable}
          busy={actions.pending.declining === offer.id}
          onPress={() => actions.decline(offer.id)}
        />
        <Button
          className="grow-[6]"
          label={t('jobs.accept')}
          disabled={!usable || offer.clash !== null}
          busy={actions.pending.taking === offer.id}
          onPress={() => actions.accept(offer.id)}
        />
      </View>
      {offer.clash && (
        <Text variant="detail" color="muted" className="text-center">
          {offer.clash.message}
        </Text>
      )}
      <NeedsConnection />
    </Card>
  );
}
