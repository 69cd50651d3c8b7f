import type { LatLng } from '@frostlane/core';

export interface Road {
  wayId: number;
  name: string | null;
  roundabout: boolean;
  /** A driveway, an alley or the aisle of a car park. */
  service: boolean;
  /** False on motorways and bridges and in tunnels. */
  mayStop: boolean;
}

/** A road from one junction to the next. */
export interface Segment {
  road: Road;
  points: LatLng[];
  metres: number;
  edges: Edge[];
}

export interface Junction {
  nodeId: number;
  leaving: Edge[];
  blocked: boolean;
}

/** A segment, driven one way. Routes go from edge to edge, so that a turn can have a cost or be banned. */
export interface Edge {
  /** Its place in the list of edges. */
  id: number;
  segment: Segment;
  forward: boolean;
  to: Junction;
  local: boolean;
  ms: number;
  startBearing: number;
  endBearing: number;
}

/** For each edge, the edges that a truck may take next. */
export type Moves = Map<Edge, Edge[]>;

/** From −180 (back, by the left) to 180 (back, by the right). */
export const angleBetween = (from: number, to: number): number => ((to - from + 540) % 360) - 180;

export const turnAngle = (from: Edge, onto: Edge): number => angleBetween(from.endBearing, onto.startBearing);

export const turnsBack = (from: Edge, onto: Edge): boolean =>
  from.segment === onto.segment && from.forward !== onto.forward;
