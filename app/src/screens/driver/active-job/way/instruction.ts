import {
  formatDistance,
  formatPallets,
  formatWeight,
  type Order,
  type RoutePlace,
  type Turn,
} from '@frostlane/core';
import type { IconName } from '../../../../components/Icon';
import { t } from '../../../../i18n';
import type { Way } from './use-way';

interface Instruction {
  icon: IconName;
  title: string;
  detail: string;
}

const TURN_ICONS: Record<Turn['kind'], IconName> = {
  straight: 'arrow-up',
  slight_left: 'arrow-top-left',
  left: 'arrow-left-top',
  sharp_left: 'arrow-bottom-left',
  slight_right: 'arrow-top-right',
  right: 'arrow-right-top',
  sharp_right: 'arrow-bottom-right',
  u_turn: 'arrow-u-down-left',
  roundabout: 'rotate-left',
  arrive: 'flag-checkered',
};

function describeTurn({ kind, street, exit }: Turn, stop: string): string {
  if (kind === 'arrive') return t('job.way.arrive', { stop });
  const turn = exit ? t('job.way.exit', { exit }) : t(`job.way.turn.${kind}`);
  return street ? t('job.way.onto', { turn, street }) : turn;
}

export function describeLoad({ weightKg, pallets }: Order): string {
  return pallets ? `${formatWeight(weightKg)} · ${formatPallets(pallets)}` : formatWeight(weightKg);
}

/** Any nearer, and the way left would read "0 m" or "10 m". */
const THERE_M = 15;

export const isThere = ({ leftM }: RoutePlace): boolean => leftM < THERE_M;

/** What the driver should do next. Only the server can find a new route, so that needs `online`. */
export function instructionFor(job: Order, way: Way, online: boolean): Instruction {
  const { to, stop, driving, place, awayM } = way;
  if (!driving) {
    const title = t(`job.way.at.${to}`, { load: describeLoad(job) });
    return { icon: 'package-variant-closed', title, detail: job.description };
  }
  if (place?.offRoute) {
    const detail = t(online ? 'job.way.rerouting' : 'job.way.rejoin');
    return { icon: 'sign-direction', title: t('job.way.offRoute'), detail };
  }
  if (place && isThere(place))
    return { icon: TURN_ICONS.arrive, title: t('job.way.there'), detail: stop.label };
  const turn = place?.nextTurn;
  if (turn) {
    return {
      icon: TURN_ICONS[turn.kind],
      title: formatDistance(turn.inM),
      detail: describeTurn(turn, stop.label),
    };
  }
  const unplaced = t(way.locationOff ? 'job.way.locationOff' : 'job.way.finding');
  const title = awayM === null ? unplaced : t('job.way.away', { distance: formatDistance(awayM) });
  return { icon: 'compass-outline', title, detail: t('job.way.headFor', { stop: stop.label }) };
}
