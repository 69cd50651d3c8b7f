import { type LngLat, RADIANS } from '@frostlane/core';
import type { Camera } from '../../services/map';

/** How much of a map's head and foot something else covers. */
export interface Insets {
  top?: number;
  bottom?: number;
}

interface Viewport extends Required<Insets> {
  width: number;
  height: number;
}

/** The world's width in points at zoom 0. */
const WORLD = 512;
/** Keeps a pin at the frame's edge whole. */
const MARGIN = 32;
/** On a small map, a route that runs under a button is better than one shrunk to a dot. */
const LEAST_SHARE = 0.2;
const CLOSEST_ZOOM = 15.2;

// Web Mercator, in degrees of longitude.
const toNorthing = (lat: number): number => Math.asinh(Math.tan(lat * RADIANS)) / RADIANS;
const toLatitude = (northing: number): number => Math.atan(Math.sinh(northing * RADIANS)) / RADIANS;

function extentOf(values: number[]): { middle: number; span: number } {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return { middle: (least + most) / 2, span: most - least };
}

/** The closest camera that has every point in the uncovered part of the map. */
export function cameraOn(points: LngLat[], { width, height, top, bottom }: Viewport): Camera {
  const across = extentOf(points.map(([lng]) => lng));
  const up = extentOf(points.map(([, lat]) => toNorthing(lat)));
  const room = (length: number, covered: number): number =>
    Math.max(length * LEAST_SHARE, length - covered - 2 * MARGIN);
  const pointsADegree = Math.min(
    room(width, MARGIN) / across.span,
    room(height, top + bottom) / up.span,
    (WORLD * 2 ** CLOSEST_ZOOM) / 360,
  );
  return {
    center: { lng: across.middle, lat: toLatitude(up.middle + (top - bottom) / 2 / pointsADegree) },
    zoom: Math.log2((pointsADegree * 360) / WORLD),
  };
}

const LAST_STRETCH_M = 500;

/** Where along a route the frame starts. It closes in each time the way left has halved, and else keeps still. */
export function framedFromM(travelledM: number, leftM: number): number {
  const lengthM = Math.round(travelledM + leftM);
  const halvings = Math.floor(Math.log2(lengthM / Math.max(leftM, LAST_STRETCH_M)));
  return halvings > 0 ? lengthM - lengthM / 2 ** halvings : 0;
}
