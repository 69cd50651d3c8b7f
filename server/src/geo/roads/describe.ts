import {
  type LatLng,
  type LngLat,
  metresBetween,
  MINUTE,
  type RoadRoute,
  splitRoute,
  toDistanceKm,
  toLatLng,
  toLngLat,
} from '@frostlane/core';
import { pairsOf } from '../lists';
import { rounded } from '../spatial';
import { moveMs } from './network';

import type { Step } from './quickest';
import { SAME_METRES } from './snap';
import { type Leg, turnsOf } from './turns';

const metresOf = ({ edge, start, end }: Step): number => (end - start) * edge.segment.metres;

function pointsOf({ edge: { segment, forward }, start, end }: Step): LngLat[] {
  const line = segment.points.map(toLngLat);
  if (!forward) line.reverse();
  if (end - start === 1) return line;
  const { travelled } = splitRoute({ line }, end * segment.metres);
  const part = splitRoute({ line: travelled }, start * segment.metres).remaining.map(toLatLng);
  const ends = part.toSpliced(1, part.length - 2);
  const isClear = (point: LatLng): boolean => ends.every((each) => metresBetween(each, point) > SAME_METRES);
  return part
    .filter((point) => ends.includes(point) || isClear(point))
    .map((point) => toLngLat(rounded(point)));
}

export function describeRoute(steps: Step[]): RoadRoute {
  // A stop at a junction touches an edge that is never driven, and needs no turn onto it.
  const driven = steps.filter((step) => step.end - step.start === 1 || metresOf(step) > SAME_METRES);
  const line: LngLat[] = [];
  const legs: Leg[] = [];
  let metres = 0;
  let ms = 0;
  for (const step of driven.length > 0 ? driven : steps.slice(0, 1)) {
    line.pop();
    legs.push({ edge: step.edge, point: line.length, along: metres });
    line.push(...pointsOf(step));
    metres += metresOf(step);
    ms += (step.end - step.start) * step.edge.ms;
  }
  for (const [from, onto] of pairsOf(legs)) ms += moveMs(from.edge, onto.edge);

  return {
    distanceKm: toDistanceKm(metres),
    durationMin: Math.ceil(ms / MINUTE),
    line,
    turns: turnsOf(legs, line.length - 1),
  };
}
