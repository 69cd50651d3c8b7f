import { bearing, HOUR, type LatLng, metresBetween, MINUTE } from '@frostlane/core';
import { pairsOf } from '../lists';
import type { Line, MapExtract, Vertex } from '../osm/extract';
import { blocksTrucks, isRoundabout, roadAccess } from './access';
import { largestPart } from './connected';
import { type Edge, type Junction, type Moves, type Road, type Segment, turnAngle, turnsBack } from './graph';
import { type MoveTable, packMoves } from './move-table';
import { isRoad, SIGNAL_MS, speedKmh, TURN_AROUND_MS, turnMs } from './pace';
import { lengthOf } from './polyline';
import { applyRestrictions } from './restrictions';

/** Makes a road for local traffic the last resort, unless the stop is on it. */
const LOCAL_ROAD_PENALTY = 20 * MINUTE;
/** The customer pays by the kilometre, so a longer way must save 40 seconds for each one that it adds. */
const DISTANCE_PENALTY_PER_METRE = 40;
/** A road's direction is judged over this length, so that a kink at the junction does not count. */
const SIGHT_METRES = 15;

/** The edges that a truck may drive, each of which can be reached from every other. */
export interface Network {
  edges: Edge[];
  moves: MoveTable;
}

export function buildNetwork({ highways, vertexTags, restrictions }: MapExtract): Network {
  const lines = highways.filter(({ tags }) => isRoad(tags));
  const junctions = findJunctions(lines, vertexTags);
  const moves: Moves = new Map();
  for (const edge of lines.flatMap((line) => edgesOf(line, junctions, vertexTags)))
    moves.set(edge, movesFrom(edge));
  applyRestrictions(moves, restrictions);

  const all = [...moves.keys()];
  const isConnected = largestPart(packMoves(all, moves, () => 0));
  const edges = all.filter(({ id }) => isConnected(id));
  for (const edge of edges) edge.segment.edges = edge.segment.edges.concat([edge]);
  return { edges, moves: packMoves(edges, moves, moveCost) };
}

/** Milliseconds to drive an edge and turn onto the next, and the penalties. */
const moveCost = (from: Edge, onto: Edge): number =>
  from.ms +
  moveMs(from, onto) +
  Math.round(from.segment.metres * DISTANCE_PENALTY_PER_METRE) +
  (onto.local && !from.local ? LOCAL_ROAD_PENALTY : 0);

export const moveMs = (from: Edge, onto: Edge): number =>
  turnsBack(from, onto) ? TURN_AROUND_MS : turnMs(turnAngle(from, onto));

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

/** A truck turns round only where it has no other way on. */
function movesFrom(edge: Edge): Edge[] {
  const { leaving, blocked } = edge.to;
  const onward = blocked ? [] : leaving.filter((onto) => !turnsBack(edge, onto));
  const back = onward.some((onto) => !onto.local) ? [] : leaving.filter((onto) => turnsBack(edge, onto));
  return onward.concat(back);
}
