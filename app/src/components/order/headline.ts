import { formatDistance, isCovered, type Leg, type Order, type RoutePlace } from '@frostlane/core';
import type { Tracking } from '../../features/live-orders';
import { t } from '../../i18n';
import { formatTime, formatWhen } from '../../i18n/dates';

type Headline = [title: string, detail: string];

interface Situation {
  order: Order;
  tracking: Tracking;
  place: RoutePlace | null;
  now: Date;
}

function onTheWay(to: Leg['to'], { order, tracking: { state, position }, place }: Situation): Headline {
  const stop = order[to].label;
  if (state === 'live' && place) {
    return [
      t(`map.arrivesIn.${to}`, { minutes: Math.max(1, Math.round(place.leftMin)) }),
      t('map.detail.left', { distance: formatDistance(place.leftM), stop }),
    ];
  }
  const title = t(`map.onTheWay.${to}`);
  if (state === 'stale') return [title, t('map.detail.stale')];
  if (state !== 'live' && position) return [title, t('map.detail.asOf', { time: formatTime(position.at) })];
  return [title, t('map.detail.to', { stop })];
}

export function headlineOf(situation: Situation): Headline {
  const { order, tracking, now } = situation;
  const pickupTime = t('map.detail.pickup', { when: formatWhen(order.scheduledAt, now, 'inSentence') });
  switch (order.status) {
    case 'requested':
      return [t(isCovered(order) ? 'map.title.requested' : 'map.title.unpaid'), pickupTime];
    case 'unassigned':
      return [t('map.title.unassigned'), pickupTime];
    case 'assigned':
      return tracking.state === 'upcoming'
        ? [t('map.title.upcoming'), pickupTime]
        : onTheWay('pickup', situation);
    case 'at_pickup':
      return [t('map.title.at_pickup'), t('map.detail.at', { stop: order.pickup.label })];
    case 'in_transit':
      return onTheWay('dropoff', situation);
    case 'at_dropoff':
      return [t('map.title.at_dropoff'), t('map.detail.at', { stop: order.dropoff.label })];
    case 'delivered':
    case 'cancelled':
      return [t(`map.title.${order.status}`), formatWhen(order.finishedAt ?? order.updatedAt, now)];
  }
}
