import type { Turn } from '@frostlane/core';
import { pairsOf } from '../lists';
import { type Edge, turnAngle, turnsBack } from './graph';

const DEGREES = { slight: 30, plain: 45, sharp: 130, back: 155 };
/** Two roads that leave within this angle of each other make a fork. */
const FORK_DEGREES = 35;
/** A road that is this much straighter than the rest is the obvious way on. */
const CLEAR_DEGREES = 5;
/** Turns this close together are one manoeuvre, such as crossing a dual carriageway. */
const ONE_MANOEUVRE_METRES = 25;
/** A slip road or connector up to this long takes the name of the street that it leads to. */
const SLIP_ROAD_METRES = 150;

/** An edge of a route, with where it begins: as an index into the line, and in metres. */
export interface Leg {
  edge: Edge;
  point: number;
  along: number;
}

const nameOf = (edge: Edge): string | null => edge.segment.road.name;
const isRound = (edge: Edge): boolean => edge.segment.road.roundabout;

/** What the driver must be told: nothing where the road only bends or changes its name. */
export function turnsOf(legs: Leg[], lastPoint: number): Turn[] {
  const turns: Turn[] = [];
  let previous: { leg: Leg; angle: number } | undefined;
  let roundabout: (Turn & { exit: number }) | undefined;

  for (const [index, [{ edge: from }, leg]] of pairsOf(legs).entries()) {
    const { edge: onto, point } = leg;
    if (isRound(from) || isRound(onto)) {
      roundabout ??= { kind: 'roundabout', street: null, point, exit: 0 };
      if (isRound(from) && (!isRound(onto) || otherRoads(from, onto).some((road) => !isRound(road)))) {
        roundabout.exit++;
      }
      if (isRound(onto)) continue;
      turns.push({ ...roundabout, street: streetAhead(legs, index + 1) });
      roundabout = previous = undefined;
      continue;
    }

    const kind = announce(from, onto);
    if (!kind) continue;
    const angle = turnAngle(from, onto);
    const street = streetAhead(legs, index + 1);
    const isSecondHalf =
      previous && leg.along - previous.leg.along < ONE_MANOEUVRE_METRES && previous.angle * angle > 0;
    const endsSlipRoad = nameOf(from) === null && street !== null && street === turns.at(-1)?.street;
    if (previous && isSecondHalf) {
      previous.angle += angle;
      turns.splice(-1, 1, { kind: kindOf(previous.angle) ?? kind, street, point: previous.leg.point });
    } else if (!endsSlipRoad || Math.abs(angle) >= DEGREES.plain) {
      turns.push({ kind, street, point });
      previous = { leg, angle };
    }
  }
  const last = legs.at(-1);
  return [...turns, { kind: 'arrive', street: last ? nameOf(last.edge) : null, point: lastPoint }];
}

/** The roads that a driver could take by mistake. */
const otherRoads = (from: Edge, onto: Edge): Edge[] =>
  from.to.leaving.filter(
    (other) =>
      other.segment !== onto.segment &&
      !turnsBack(from, other) &&
      (onto.segment.road.service || !other.segment.road.service),
  );

function announce(from: Edge, onto: Edge): Turn['kind'] | undefined {
  if (turnsBack(from, onto)) return 'u_turn';
  const angle = turnAngle(from, onto);
  const others = otherRoads(from, onto);
  const continues = (edge: Edge): boolean => nameOf(edge) === nameOf(from);
  const isCorner = Math.abs(angle) >= DEGREES.plain;
  if (others.length === 0 && (continues(onto) || !isCorner)) return undefined;
  if (isCorner) return kindOf(angle);

  const angles = others.map((other) => turnAngle(from, other));
  const isStraightest = angles.every((other) => Math.abs(other) >= Math.abs(angle) + CLEAR_DEGREES);
  if (continues(onto) && isStraightest) return undefined;
  const rival = angles.find((other) => Math.abs(other - angle) < FORK_DEGREES);
  if (rival !== undefined) return angle < rival ? 'slight_left' : 'slight_right';
  const streetTurnsAway = nameOf(from) !== null && !continues(onto) && others.some(continues);
  return kindOf(angle) ?? (streetTurnsAway ? 'straight' : undefined);
}

function kindOf(angle: number): Turn['kind'] | undefined {
  const side = angle < 0 ? 'left' : 'right';
  const size = Math.abs(angle);
  if (size >= DEGREES.back) return 'u_turn';
  if (size >= DEGREES.sharp) return `sharp_${side}`;
  if (size >= DEGREES.plain) return side;
  return size >= DEGREES.slight ? `slight_${side}` : undefined;
}

function streetAhead(legs: Leg[], index: number): string | null {
  const limit = (legs[index]?.along ?? 0) + SLIP_ROAD_METRES;
  const named = legs.slice(index).find(({ edge }) => nameOf(edge) !== null);
  return named && named.along <= limit ? nameOf(named.edge) : null;
}
