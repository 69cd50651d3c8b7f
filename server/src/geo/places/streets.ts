import { type LatLng, metresBetween } from '@frostlane/core';
import { addTo, groupBy, leastBy, pairsOf } from '../lists';
import type { Line } from '../osm/extract';
import { centreOf, METRES_PER_DEGREE } from '../spatial';
import { houseNumbersOf } from './house-numbers';
import { aliasesOf, type Door, type Named } from './listings';
import { wordsOf } from './words';

/** Parts of one name belong to one street if they lie in touching squares of this size. */
const SQUARE_DEGREES = 500 / METRES_PER_DEGREE;
const SQUARES_PER_ROW = Math.ceil(360 / SQUARE_DEGREES);
const TOUCHING = [-1, 0, 1].flatMap((row) => [-1, 0, 1].map((column) => row * SQUARES_PER_ROW + column));

export interface Street extends Named {
  /** A point on it every few blocks, from its middle outwards. */
  stops: LatLng[];
  /** Its house numbers, and at the same index the door of each. */
  numbers: Int32Array;
  doors: Door[];
  corners: Map<Street, LatLng>;
}

/** Makes streets of ways and doors. Namesakes in different parts of town are different streets. */
export function findStreets(highways: Line[], doors: Door[]): Street[] {
  const named = highways.filter(({ tags }) => tags.name);
  const bySpelling = groupBy([...named, ...doors], nameOf);
  const byName = groupBy(bySpelling, ([name]) => wordsOf(name).join(' '));
  const streetsAt = new Map<LatLng, Street[]>();

  return [...byName.values()]
    .flatMap((spellings) => clusters(spellings.flatMap(([, parts]) => parts)))
    .map((parts) => {
      const street = streetOf(parts);
      for (const point of new Set(parts.filter(isLine).flatMap(pointsOf))) {
        for (const other of streetsAt.get(point) ?? []) {
          street.corners.set(other, point);
          other.corners.set(street, point);
        }
        addTo(streetsAt, point, street);
      }
      return street;
    });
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
  const doors: Door[] = [];
  for (const part of parts) {
    if (isLine(part)) continue;
    for (const { value } of houseNumbersOf(part.numbers)) {
      numbers.push(value);
      doors.push(part);
    }
  }
  return {
    name: nameOf(outline[0] as Part),
    aliases: [...new Set(lines.flatMap(({ tags }) => aliasesOf(tags)))],
    stops: [...groupBy(points, squareOf).values()]
      .flatMap((inSquare) => leastBy(inSquare, offCentre) ?? [])
      .toSorted((a, b) => offCentre(a) - offCentre(b)),
    numbers: Int32Array.from(numbers),
    doors: doors.slice(),
    corners: new Map(),
  };
}
