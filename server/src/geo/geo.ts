import type { Area, LatLng, Place, RoadRoute } from '@frostlane/core';

/** Why there is no route, and at which end. */
export interface NoRoute {
  end: 'from' | 'to';
  reason: 'outside_area' | 'no_road';
}

/** A vehicle gives its heading (null if unknown), so that the route starts on its road, the way it faces. */
export type Origin = LatLng & { heading?: number | null };

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export interface Geo {
  area: Area;
  /** Changes with the map data, so that no browser keeps the tiles of an older file. */
  version: string;
  search(text: string): Place[];
  /** Undefined outside the area. */
  reverse(at: LatLng): Place | undefined;
  route(from: Origin, to: LatLng): RoadRoute | NoRoute;
  /** A gzipped vector tile, or undefined where there is nothing to draw. */
  tile(address: TileAddress): Buffer | undefined;
}
