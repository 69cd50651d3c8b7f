import { bearing, HOUR, type LatLng, metresBetween } from '@frostlane/core';
import { pairsOf } from '../lists';
import type { Line, MapExtract, Vertex } from '../osm/extract';
import { blocksTrucks, isRoundabout, roadAccess } from './access';
import type { Edge, Junction, Road, Segment } from './graph';
import { isRoad, SIGNAL_MS, speedKmh } from './pace';
import { lengthOf } from './polyline';

/** A road's direction is judged over this length, so that a kink at the junction does not count. */
const SIGHT_METRES = 15;

/** Cuts the roads at their junctions, with an edge for each way that a truck may drive each piece. */
export function findEdges({ highways, vertexTags }: MapExtract): Edge[] {
  const lines = highways.filter(({ tags }) => isRoad(tags));
  const junctions = findJunctions(lines, vertexTags);
  return lines.flatMap((line) => edgesOf(line, junctions, vertexTags));
}

function findJunctions(lines: Line[], vertexTags: MapExtract['vertexTags']): Map<Vertex, Junction> {
  const seen = new Set<Vertex>();
  const junctions = new Map<Vertex, Junction>();
  for (const { points } of lines) {
    for (const point of points) {
      const blocked = blocksTrucks(vertexTags.get(point) ?? {});
      if (blocked || seen.has(point) || point === points[0] || point === points.at(-1)) {
        junctions.set(point, { nodeId: point.id, leaving: [], blocked });
      }
      seen.add(point);
    }
  }
  return junctions;
}

function roadOf({ id, tags }: Line): Road {
  const { highway = '', bridge = 'no', tunnel = 'no' } = tags;
  return {
    wayId: id,
    name: tags.name ?? tags.ref ?? null,
    roundabout: isRoundabout(tags),
    service: highway === 'service',
    mayStop: !highway.startsWith('motorway') && bridge === 'no' && tunnel === 'no',
  };
}

function bearingOut(end: LatLng, points: LatLng[]): number {
  const inSight = points.find((point) => metresBetween(end, point) >= SIGHT_METRES);
  return Math.round(bearing(end, inSight ?? points.findLast((point) => point !== end) ?? end));
}

function edgesOf(line: Line, junctions: Map<Vertex, Junction>, vertexTags: MapExtract['vertexTags']): Edge[] {
  const road = roadOf(line);
  const msPerMetre = HOUR / (speedKmh(line.tags) * 1000);
  const forwardAccess = roadAccess(line.tags, 'forward');
  const backwardAccess = roadAccess(line.tags, 'backward');
  const ends = line.points.flatMap((point, index) => {
    const junction = junctions.get(point);
    return junction ? { junction, point, index } : [];
  });

  return pairsOf(ends).flatMap(([first, last]) => {
    const points = line.points.slice(first.index, last.index + 1);
    const segment: Segment = { road, points, metres: lengthOf(points), edges: [] };
    const signals = points.filter((point) => vertexTags.get(point)?.highway === 'traffic_signals');
    const outOfFirst = bearingOut(first.point, points);
    const outOfLast = bearingOut(last.point, points.toReversed());

    return [true, false].flatMap((forward) => {
      const access = forward ? forwardAccess : backwardAccess;
      if (access === 'closed') return [];
      const [from, to] = forward ? [first, last] : [last, first];
      const waits = signals.filter((signal) => signal !== from.point).length;
      const edge: Edge = {
        id: 0,
        segment,
        forward,
        to: to.junction,
        local: access === 'local',
        ms: Math.round(segment.metres * msPerMetre) + waits * SIGNAL_MS,
        startBearing: forward ? outOfFirst : outOfLast,
        endBearing: ((forward ? outOfLast : outOfFirst) + 180) % 360,
      };
      // Unlike push, concat leaves no spare room, which adds up over a city's junctions.
      from.junction.leaving = from.junction.leaving.concat([edge]);
      return edge;
    });
  });
}
