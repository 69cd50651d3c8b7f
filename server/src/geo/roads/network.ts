import { MINUTE } from '@frostlane/core';
import type { MapExtract } from '../osm/extract';
import { largestPart } from './connected';
import { findEdges } from './edges';
import { type Edge, type Moves, turnAngle, turnsBack } from './graph';
import { type MoveTable, packMoves } from './move-table';
import { TURN_AROUND_MS, turnMs } from './pace';
import { applyRestrictions } from './restrictions';

/** Makes a road for local traffic the last resort, unless the stop is on it. */
const LOCAL_ROAD_PENALTY = 20 * MINUTE;
/** The customer pays by the kilometre, so a longer way must save 40 seconds for each one that it adds. */
const DISTANCE_PENALTY_PER_METRE = 40;

/** The edges that a truck may drive, each of which can be reached from every other. */
export interface Network {
  edges: Edge[];
  moves: MoveTable;
}

export function buildNetwork(extract: MapExtract): Network {
  const moves: Moves = new Map(findEdges(extract).map((edge) => [edge, movesFrom(edge)]));
  applyRestrictions(moves, extract.restrictions);

  // A truck turns round only at a dead end, or where a street could not be reached or left without it.
  const allowed = (edge: Edge): Edge[] => moves.get(edge) ?? [];
  const core = largestPart([...moves.keys()], (edge) => withoutTurningRound(edge, allowed(edge)));
  const cutOff = new Set([...moves.keys()].filter((edge) => !core.has(edge)).map(({ segment }) => segment));
  const after = (edge: Edge): Edge[] =>
    cutOff.has(edge.segment) ? allowed(edge) : withoutTurningRound(edge, allowed(edge));

  const edges = [...largestPart([...moves.keys()], after)];
  for (const edge of edges) edge.segment.edges = edge.segment.edges.concat([edge]);
  return { edges, moves: packMoves(edges, after, moveCost) };
}

/** Milliseconds to drive an edge and turn onto the next, and the penalties. */
const moveCost = (from: Edge, onto: Edge): number =>
  from.ms +
  moveMs(from, onto) +
  Math.round(from.segment.metres * DISTANCE_PENALTY_PER_METRE) +
  (onto.local && !from.local ? LOCAL_ROAD_PENALTY : 0);

export const moveMs = (from: Edge, onto: Edge): number =>
  turnsBack(from, onto) ? TURN_AROUND_MS : turnMs(turnAngle(from, onto));

const movesFrom = (edge: Edge): Edge[] =>
  edge.to.blocked ? edge.to.leaving.filter((onto) => turnsBack(edge, onto)) : edge.to.leaving;

function withoutTurningRound(edge: Edge, allowed: Edge[]): Edge[] {
  const onward = allowed.filter((onto) => !turnsBack(edge, onto));
  return onward.some((onto) => edge.local || !onto.local) ? onward : allowed;
}
