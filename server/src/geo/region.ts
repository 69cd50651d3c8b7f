import { basename } from 'node:path';
import type { Area, LatLng, Place, RoadRoute } from '@frostlane/core';
import { StartupError } from '../startup';
import type { Geo, NoRoute, Origin, TileAddress } from './geo';
import { Tiles } from './map/tiles';
import { type MapExtract, readExtract } from './osm/extract';
import { typedCoordinates } from './places/coordinates';
import { Gazetteer, mainTown } from './places/gazetteer';
import { PlaceSearch } from './places/search';
import { findStreets } from './places/streets';
import { describeRoute } from './roads/describe';

import { buildNetwork, type Network } from './roads/network';
import { Pathfinder } from './roads/quickest';
import { Kerbs, MAX_SNAP_METRES } from './roads/snap';
import { boundsOf, isWithin } from './spatial';

/** Builds search, routing and the map from an OpenStreetMap extract. */
export async function loadRegion(file: string): Promise<Geo> {
  const unusable = (why: string): StartupError =>
    new StartupError(
      `Frostlane cannot use the map ${file}: ${why}. Set GEO_FILE to a complete .osm.pbf file.`,
    );

  const extract = await readExtract(file).catch(({ code, message }: NodeJS.ErrnoException) => {
    throw unusable(code === 'ENOENT' ? 'there is no such file' : `it cannot be read (${message})`);
  });
  const network = buildNetwork(extract);
  if (network.edges.length === 0) throw unusable('it has no roads that a truck can drive');
  return new Region(mainTown(extract.listings) ?? basename(file, '.osm.pbf'), extract, network);
}

class Region implements Geo {
  readonly area: Area;
  readonly version: string;
  private readonly gazetteer: Gazetteer;
  private readonly places: PlaceSearch;
  private readonly kerbs: Kerbs;
  private readonly pathfinder: Pathfinder;
  private readonly tiles: Tiles;

  constructor(name: string, extract: MapExtract, network: Network) {
    const { listings, highways, version } = extract;
    this.area = { name, ...boundsOf(highways.flatMap(({ points }) => points)) };
    this.version = version;
    this.gazetteer = new Gazetteer(listings, name);
    this.places = new PlaceSearch(listings, findStreets(highways, listings.doors), this.gazetteer);
    this.kerbs = new Kerbs(network.edges);
    this.pathfinder = new Pathfinder(network);
    this.tiles = new Tiles(extract);
  }

  search(text: string): Place[] {
    const point = typedCoordinates(text);
    if (!point) return this.places.search(text);
    const place = this.reverse(point) ?? this.reverse({ lat: point.lng, lng: point.lat });
    return place ? [{ ...place, approximate: false }] : [];
  }

  reverse(at: LatLng): Place | undefined {
    return this.covers(at) ? this.gazetteer.reverse(at, () => this.kerbs.streetNear(at)) : undefined;
  }

  route(from: Origin, to: LatLng): RoadRoute | NoRoute {
    if (!this.covers(from)) return { end: 'from', reason: 'outside_area' };
    if (!this.covers(to)) return { end: 'to', reason: 'outside_area' };
    const starts =
      from.heading === undefined
        ? this.kerbs.forPlace(from, this.gazetteer.streetAt(from))
        : this.kerbs.forVehicle(from, from.heading);
    if (starts.length === 0) return { end: 'from', reason: 'no_road' };
    const ends = this.kerbs.forPlace(to, this.gazetteer.streetAt(to));
    if (ends.length === 0) return { end: 'to', reason: 'no_road' };
    return describeRoute(this.pathfinder.quickest(starts, ends));
  }

  tile(address: TileAddress): Buffer | undefined {
    return this.tiles.get(address);
  }

  private covers(at: LatLng): boolean {
    return isWithin(this.area, at, MAX_SNAP_METRES);
  }
}
