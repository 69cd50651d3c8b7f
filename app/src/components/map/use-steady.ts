import { type LatLng, metresBetween } from '@frostlane/core';
import { useState } from 'react';

/** The same point until it has moved that far, so that a camera on it does not twitch with every fix. */
export function useSteady<Point extends LatLng>(point: Point | null, metres: number): Point | null {
  const [steady, setSteady] = useState(point);
  const moved = point && steady ? metresBetween(point, steady) > metres : point !== steady;
  if (moved) setSteady(point);
  return moved ? point : steady;
}
