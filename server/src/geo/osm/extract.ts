import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { LatLng } from '@frostlane/core';
import { groundOf, isWaterLine } from '../map/ground';
import { isPlace, Listings } from '../places/listings';
import { centreOf } from '../spatial';
import { memberIds, type OsmRelation, type OsmWay, type Tags } from './elements';
import { openPbf, type ReadElements } from './pbf';
import { joinRings } from './rings';

export interface Vertex extends LatLng {
  id: number;
}

export interface Line {
  id: number;
  tags: Tags;
  /** Lines that meet share the same object. */
  points: Vertex[];
}

export interface Surface<Point = LatLng> {
  tags: Tags;
  outer: Point[][];
  inner: Point[][];
}

/** What Frostlane uses of an OpenStreetMap file. */
export interface MapExtract {
  version: string;
  highways: Line[];
  waterLines: Line[];
  surfaces: Surface[];
  restrictions: OsmRelation[];
  /** The tags of gates, traffic lights and the like. */
  vertexTags: Map<Vertex, Tags>;
  listings: Listings;
}

const isWantedSurface = (tags: Tags): boolean => isPlace(tags) || groundOf(tags) !== undefined;

/** Reads relations, then ways, then nodes, so that it keeps only what the step before asked for. */
export async function readExtract(file: string): Promise<MapExtract> {
  const bytes = await readFile(file);
  const read = await openPbf(bytes);
  const { restrictions, multipolygons } = readRelations(read);
  const { ways, outlines } = readWays(read, multipolygons);

  const vertices = new Map<number, Vertex | undefined>();
  const rings = outlines.flatMap(({ outer, inner }) => [...outer, ...inner]);
  for (const ids of [...ways.map(({ refs }) => refs), ...rings]) {
    for (const id of ids) vertices.set(id, undefined);
  }

  const listings = new Listings();
  const vertexTags = new Map<Vertex, Tags>();
  for (const { id, lat, lon: lng, tags } of read('node')) {
    if (tags && isPlace(tags)) listings.add({ lat, lng }, tags);
    if (!vertices.has(id)) continue;
    const vertex = { id, lat, lng };
    vertices.set(id, vertex);
    if (tags) vertexTags.set(vertex, tags);
  }

  const locate = (ids: number[][]): Vertex[][] =>
    ids.map((ring) => ring.flatMap((id) => vertices.get(id) ?? [])).filter((ring) => ring.length > 0);
  const surfaces = outlines
    .map(({ tags, outer, inner }) => ({ tags, outer: locate(outer), inner: locate(inner) }))
    .filter(({ outer }) => outer.length > 0);
  for (const { tags, outer } of surfaces) if (isPlace(tags)) listings.add(centreOf(outer.flat()), tags);

  const lines = ways.flatMap((way) => unbrokenLines(way, vertices));
  return {
    version: hash('sha256', bytes).slice(0, 12),
    highways: lines.filter(({ tags }) => tags.highway),
    waterLines: lines.filter(({ tags }) => isWaterLine(tags)),
    surfaces,
    restrictions,
    vertexTags,
    listings,
  };
}

function readRelations(read: ReadElements): Record<'restrictions' | 'multipolygons', OsmRelation[]> {
  const restrictions = [];
  const multipolygons = [];
  for (const relation of read('relation')) {
    const { tags = {} } = relation;
    if (tags.type?.startsWith('restriction')) restrictions.push(relation);
    if (tags.type === 'multipolygon' && isWantedSurface(tags)) multipolygons.push(relation);
  }
  return { restrictions, multipolygons };
}

function readWays(
  read: ReadElements,
  multipolygons: OsmRelation[],
): { ways: OsmWay[]; outlines: Surface<number>[] } {
  const members = new Map<number, number[]>(
    multipolygons.flatMap((relation) => relation.members.map(({ ref }) => [ref, []])),
  );
  const ways = [];
  const outlines: Surface<number>[] = [];
  for (const way of read('way')) {
    const { id, refs, tags = {} } = way;
    if (members.has(id)) members.set(id, refs);
    if (tags.highway || isWaterLine(tags)) ways.push(way);
    else if (isWantedSurface(tags)) outlines.push({ tags, outer: [refs], inner: [] });
  }
  for (const relation of multipolygons) {
    const rings = (role: string): number[][] =>
      joinRings(memberIds(relation, 'way', role).map((id) => members.get(id) ?? []));
    outlines.push({ tags: relation.tags ?? {}, outer: rings('outer'), inner: rings('inner') });
  }
  return { ways, outlines };
}

/** A way is cut where the file lacks a node, since bridging the gap would invent a road. */
function unbrokenLines({ id, refs, tags = {} }: OsmWay, vertices: Map<number, Vertex | undefined>): Line[] {
  const runs: Vertex[][] = [[]];
  for (const ref of refs) {
    const vertex = vertices.get(ref);
    if (!vertex) runs.push([]);
    else if (vertex !== runs.at(-1)?.at(-1)) runs.at(-1)?.push(vertex);
  }
  return runs.filter((points) => points.length > 1).map((points) => ({ id, tags, points }));
}
