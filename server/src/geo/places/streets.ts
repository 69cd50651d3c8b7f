import { type LatLng, METRES_A_DEGREE, metresBetween } from '@frostlane/core';
import { addTo, groupBy, leastBy, pairsOf } from '../lists';
import type { Line } from '../osm/extract';
import { centreOf } from '../spatial';
import type { Door, Doors } from './doors';
import { houseNumbersOf } from './house-numbers';
import { aliasesOf, type Named } from './listings';
import { wordsOf } from './words';

/** Parts of one name belong to one street if they lie in touching squares of this size. */
const SQUARE_DEGREES = 500 / METRES_A_DEGREE;
const SQUARES_PER_ROW = Math.ceil(360 / SQUARE_DEGREES);
const TOUCHING = [-1, 0, 1].flatMap((row) => [-1, 0, 1].map((column) => row * SQUARES_PER_ROW + column));

export interface Street extends Named {
  /** A point on it every few blocks, from its middle outwards. */
  stops: LatLng[];
  /** Its house numbers and, beside each, the index of its door. */
  numbers: Int32Array;
  doors: Int32Array;
  corners: Map<Street, LatLng>;
}

/** Makes streets of ways and doors. Namesakes in different parts of town are different streets. */
export function findStreets(highways: Line[], doors: Doors): Street[] {
  const linesOf = groupBy(highways, nameOf);
  const doorsOf = groupBy(doors.streets.keys(), (index) => doors.streets[index] ?? '');
  const partsOf = (name: string): Part[] => [
    ...(linesOf.get(name) ?? []),
    ...(doorsOf.get(name) ?? []).map((index) => doors.at(index)),
  ];
  const byName = groupBy(new Set([...linesOf.keys(), ...doorsOf.keys()]), (name) => wordsOf(name).join(' '));
  byName.delete('');
  const streetsAt = new Map<LatLng, Street[]>();

  function addStreet(parts: Part[]): Street {
    const street = streetOf(parts);
    for (const point of new Set(parts.filter(isLine).flatMap(pointsOf))) {
      const others = streetsAt.get(point) ?? [];
      for (const other of others) {
        street.corners.set(other, point);
        other.corners.set(street, point);
      }
      streetsAt.set(point, others.concat([street]));
    }
    return street;
  }

  return [...byName.values()].flatMap((spellings) => clusters(spellings.flatMap(partsOf)).map(addStreet));
}

type Part = Line | Door;

const isLine = (part: Part): part is Line => 'points' in part;
const nameOf = (part: Part): string => (isLine(part) ? (part.tags.name ?? '') : part.street);
const pointsOf = (part: Part): LatLng[] => (isLine(part) ? part.points : [part]);
const squareOf = ({ lat, lng }: LatLng): number =>
  Math.floor(lat / SQUARE_DEGREES) * SQUARES_PER_ROW + Math.floor(lng / SQUARE_DEGREES);

function clusters(parts: Part[]): Part[][] {
  const links = new Map<number, number[]>();
  for (const line of parts.filter(isLine)) {
    for (const [from, to] of pairsOf([...new Set(line.points.map(squareOf))])) {
      addTo(links, from, to);
      addTo(links, to, from);
    }
  }

  const unplaced = groupBy(parts, (part) => squareOf(pointsOf(part)[0] as LatLng));
  const found: Part[][] = [];
  for (const seed of unplaced.keys()) {
    const squares = new Set([seed]);
    for (const square of squares) {
      for (const next of [...TOUCHING.map((step) => square + step), ...(links.get(square) ?? [])]) {
        if (unplaced.has(next) || links.has(next)) squares.add(next);
      }
    }
    found.push([...squares].flatMap((square) => unplaced.get(square) ?? []));
    for (const square of squares) unplaced.delete(square);
  }
  return found;
}

function streetOf(parts: Part[]): Street {
  const lines = parts.filter(isLine);
  const outline = lines.length > 0 ? lines : parts;
  const points = outline.flatMap(pointsOf);
  const centre = centreOf(points);
  const offCentre = (point: LatLng): number => metresBetween(point, centre);

  const numbers: number[] = [];
  const doors: number[] = [];
  for (const part of parts) {
    if (isLine(part)) continue;
    for (const { value } of houseNumbersOf(part.numbers)) {
      numbers.push(value);
      doors.push(part.index);
    }
  }
  return {
    name: nameOf(outline[0] as Part),
    aliases: [...new Set(lines.flatMap(({ tags }) => aliasesOf(tags)))],
    stops: [...groupBy(points, squareOf).values()]
      .flatMap((inSquare) => leastBy(inSquare, offCentre) ?? [])
      .toSorted((a, b) => offCentre(a) - offCentre(b)),
    numbers: new Int32Array(numbers),
    doors: new Int32Array(doors),
    corners: new Map(),
  };
}
