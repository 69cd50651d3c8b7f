import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { type End, useStops } from '../../../features/booking';
import { t } from '../../../i18n';
import { asStop, describeContact, matches, useKnownPlaces } from './known-places';
import { PlaceLines, PlaceRow, PlaceSection } from './PlaceRow';
import { useChooseAddress, useChooseStop } from './use-choose';

export function ChosenStop({ end }: { end: End }): ReactNode {
  const stop = useStops()[end];
  const edit = useChooseAddress(end);
  if (!stop) return null;
  return (
    <Card
      tone="active"
      aria-label={t('places.editContact', { place: stop.label })}
      onPress={() => edit(stop)}
      className="my-1 flex-row items-center gap-2 py-3"
    >
      <PlaceLines accent icon="check" place={stop} more={describeContact(stop)} />
      <Icon name="pencil-outline" size={22} />
    </Card>
  );
}

const ICONS = { saved: 'star-outline', recent: 'history' } as const;

/** These come with their contacts, so one tap fills the stop. */
export function KnownPlaces({ end, typed }: { end: End; typed: string }): ReactNode {
  const chooseStop = useChooseStop();
  const { saved, recent } = useKnownPlaces();
  const lists = { saved: saved.map(asStop), recent };
  return (['saved', 'recent'] as const).map((kind) => {
    const stops = lists[kind].filter((stop) => matches(typed, stop));
    if (stops.length === 0) return null;
    return (
      <PlaceSection key={kind} title={t(`places.${kind}`)}>
        {stops.map((stop) => (
          <PlaceRow
            key={`${stop.label} ${stop.lat} ${stop.lng}`}
            icon={ICONS[kind]}
            place={stop}
            more={describeContact(stop)}
            onPress={() => chooseStop(end, stop)}
          />
        ))}
      </PlaceSection>
    );
  });
}
