import type { LatLng } from '@frostlane/core';
import type { Door, Doors } from './doors';
import { DOUBT } from './doubt';
import { houseNumbersOf } from './house-numbers';

import { type Match, matchName, type Name } from './match';
import type { Street } from './streets';
import type { Token } from './vocabulary';
import { marksCorner } from './words';

/** A number this far from any on the street is as doubtful as a number gets. */
const FAR_NUMBERS = 200;
/** Next door on the same side beats the house across the road. */
const OTHER_SIDE_NUMBERS = 1.5;
/** A street with this many house numbers is one that everybody knows. */
const MAIN_STREET_NUMBERS = 1500;

/** One thing that the typed text may mean. */
export interface Reading extends Match {
  label: string;
  /** Where it is. Of several points, the rest of the text chooses one. */
  points: LatLng[];
  address?: string;
  approximate?: boolean;
}

/** The street itself, a door on it, or a corner with one of the other streets that the text may name. */
export function streetReadings(
  street: Street,
  match: Match,
  named: Map<Street, Name[]>,
  doors: Doors,
): Reading[] {
  const readings = [onStreet(street, match, doors)];
  if (match.left.length === 0) return readings;
  const marker = match.left.find(({ text }) => marksCorner(text));
  const rest = match.left.filter((token) => token !== marker);
  const isTypedSecond = rest[0]?.place === 0;
  const ofCorner = (marker ? DOUBT.corner : DOUBT.unmarkedCorner) + (isTypedSecond ? DOUBT.outOfOrder : 0);

  for (const [other, at] of street.corners) {
    for (const name of named.get(other) ?? []) {
      const { doubt, left } = matchName(rest, name);
      if (rest.every((token) => left.includes(token) || token.kind === 'title')) continue;
      const both = { doubt: match.doubt + doubt + ofCorner, left };
      // In "Colonia 1234 esq. Yi" the corner only helps to find the door.
      if (left.some(isNumber)) readings.push(onStreet(street, both, doors));
      else readings.push({ ...both, label: `${street.name} & ${other.name}`, points: [at] });
    }
  }
  return readings;
}

const isNumber = ({ kind }: Token): boolean => kind === 'number';

function onStreet(street: Street, { doubt, left }: Match, doors: Doors): Reading {
  const index = left.findIndex(isNumber);
  const [number, next] = index < 0 ? [] : left.slice(index);
  if (!number) {
    const fame = Math.min(1, street.numbers.length / MAIN_STREET_NUMBERS);
    return {
      doubt: doubt + DOUBT.bareStreet + fame * DOUBT.mainStreet,
      left,
      label: street.name,
      points: street.stops,
    };
  }

  const suffix = next?.place === number.place + 1 && /^(bis|[a-w])$/.test(next.text) ? next : undefined;
  const wanted = Number(number.text);
  const rest = left.filter((token) => token !== number && token !== suffix);
  const found = doorOf(street, doors, nearestNumber(street, wanted), suffix?.text);
  if (!found) {
    return {
      doubt: doubt + DOUBT.noNumbers,
      left: rest,
      label: street.name,
      points: street.stops,
      approximate: true,
    };
  }

  const gap = Math.min(1, Math.abs(found.value - wanted) / FAR_NUMBERS);
  const ofSuffix = found.sameSuffix ? 0 : DOUBT.otherSuffix;
  return {
    doubt: doubt + (gap > 0 ? DOUBT.nearNumber + gap * (DOUBT.farNumber - DOUBT.nearNumber) : ofSuffix),
    left: rest,
    label: `${found.door.street} ${found.text}`,
    points: [found.door],
    approximate: gap > 0 || (suffix !== undefined && !found.sameSuffix),
  };
}

function nearestNumber({ numbers }: Street, wanted: number): number {
  let nearest = wanted;
  let least = Infinity;
  for (const number of numbers) {
    const gap = Math.abs(number - wanted) + ((number ^ wanted) & 1) * OTHER_SIDE_NUMBERS;
    if (gap >= least) continue;
    nearest = number;
    least = gap;
  }
  return nearest;
}

function doorOf(
  street: Street,
  doors: Doors,
  value: number,
  suffix?: string,
): { door: Door; value: number; text: string; sameSuffix: boolean } | undefined {
  const numbered: Door[] = [];
  for (let at = street.numbers.indexOf(value); at >= 0; at = street.numbers.indexOf(value, at + 1)) {
    numbered.push(doors.at(street.doors[at] ?? 0));
  }
  const options = numbered.flatMap((door) =>
    houseNumbersOf(door.numbers)
      .filter((number) => number.value === value)
      .map(({ text }) => ({
        door,
        value,
        text,
        sameSuffix: /[a-z]+/.exec(text.toLowerCase())?.[0] === suffix,
      })),
  );
  return options.find(({ sameSuffix }) => sameSuffix) ?? options[0];
}
