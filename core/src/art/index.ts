import type { VehicleType } from '../kinds';
import { largeTruck } from './large-truck';
import { mediumTruck } from './medium-truck';
import { smallVan } from './small-van';

export { chequeredFlag } from './chequered-flag';
export { logo } from './logo';
export { heroTruck } from './medium-truck';
export { roadClosed } from './road-closed';

export const VEHICLE_ART: Record<VehicleType, string> = {
  small_van: smallVan,
  medium_truck: mediumTruck,
  large_truck: largeTruck,
};

/** For an `<img>` on a web page or a printed one. */
export const toImageUrl = (svg: string): string => `data:image/svg+xml,${encodeURIComponent(svg)}`;
