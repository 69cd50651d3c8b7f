import type { VehicleType } from '../kinds';
import { largeTruck } from './large-truck';
import { mediumTruck } from './medium-truck';
import { smallVan } from './small-van';

export { bell } from './bell';
export { checklist } from './checklist';
export { chequeredFlag } from './chequered-flag';
export { conversation } from './conversation';
export { logo } from './logo';
export { heroTruck } from './medium-truck';
export { noMatch } from './no-match';
export { roadClosed } from './road-closed';
export { savedPlace } from './saved-place';
export { wallet } from './wallet';

export const VEHICLE_ART: Record<VehicleType, string> = {
  small_van: smallVan,
  medium_truck: mediumTruck,
  large_truck: largeTruck,
};

/** For an `<img>` on a web page or a printed one. */
export const toImageUrl = (svg: string): string => `data:image/svg+xml,${encodeURIComponent(svg)}`;
