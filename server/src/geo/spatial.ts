import { type Area, between, type LatLng, METRES_A_DEGREE, RADIANS } from '@frostlane/core';
import Flatbush from 'flatbush';

type Bounds = Omit<Area, 'name'>;

/** How much shorter a degree of longitude is here than at the equator. */
export const eastScale = ({ lat }: LatLng): number => Math.cos(lat * RADIANS);

export function boundsOf(points: Iterable<LatLng>): Bounds {
  const southWest = { lat: Infinity, lng: Infinity };
  const northEast = { lat: -Infinity, lng: -Infinity };
  for (const { lat, lng } of points) {
    southWest.lat = Math.min(southWest.lat, lat);
    southWest.lng = Math.min(southWest.lng, lng);
    northEast.lat = Math.max(northEast.lat, lat);
    northEast.lng = Math.max(northEast.lng, lng);
  }
  return { southWest, northEast };
}

export function isWithin({ southWest, northEast }: Bounds, at: LatLng, marginMetres = 0): boolean {
  const north = Math.max(southWest.lat - at.lat, at.lat - northEast.lat);
  const east = Math.max(southWest.lng - at.lng, at.lng - northEast.lng) * eastScale(at);
  return Math.max(north, east) * METRES_A_DEGREE <= marginMetres;
}

/** To the centimetre, as OpenStreetMap keeps it. */
export const rounded = ({ lat, lng }: LatLng): LatLng => ({
  lat: Math.round(lat * 1e7) / 1e7,
  lng: Math.round(lng * 1e7) / 1e7,
});

export function centreOf(points: LatLng[]): LatLng {
  const { southWest, northEast } = boundsOf(points);
  return rounded(between(southWest, northEast, 0.5));
}

/** Finds the items whose bounding boxes are near a point. */
export class NearbyIndex<Item> {
  private readonly tree?: Flatbush;
  private readonly origin: LatLng;
  private readonly metresEast: number;

  constructor(
    private readonly items: Pick<Item[], 'length' | 'at'>,
    pointsOf: (item: Item) => LatLng[],
  ) {
    const first = items.at(0);
    this.origin = first ? centreOf(pointsOf(first)) : { lat: 0, lng: 0 };
    this.metresEast = METRES_A_DEGREE * eastScale(this.origin);
    if (items.length === 0) return;
    this.tree = new Flatbush(items.length, undefined, Float32Array);
    for (let index = 0; index < items.length; index++) {
      const { southWest, northEast } = boundsOf(pointsOf(items.at(index) as Item));
      this.tree.add(this.x(southWest), this.y(southWest), this.x(northEast), this.y(northEast));
    }
    this.tree.finish();
  }

  /** Nearest first. */
  near(at: LatLng, metres: number, most = Infinity): Item[] {
    const found = this.tree?.neighbors(this.x(at), this.y(at), most, metres) ?? [];
    return found.map((index) => this.items.at(index) as Item);
  }

  private x({ lng }: LatLng): number {
    return (lng - this.origin.lng) * this.metresEast;
  }

  private y({ lat }: LatLng): number {
    return (lat - this.origin.lat) * METRES_A_DEGREE;
  }
}
