import type { LatLng, LngLat } from '@frostlane/core';
import type { ComponentType, ReactElement, ReactNode } from 'react';

/** North is always up. */
export interface Camera {
  center: LatLng;
  zoom: number;
}

export interface MapCanvasProps {
  /** The map moves to each new object. Null leaves it where the user put it. */
  camera: Camera | null;
  moveMs: number;
  interactive: boolean;
  /** A style that failed to load is tried again when this turns true. */
  online: boolean;
  /** How much of the map's foot is covered. */
  bottomInset: number;
  onMove?(center: LatLng, byUser: boolean): void;
  children?: ReactNode;
}

/** Lines are drawn in the order they were mounted. One with no points draws nothing. */
export interface MapLineProps {
  id: string;
  line: LngLat[];
  color: string;
  width: number;
}

export interface MapMarkerProps {
  at: LatLng;
  onTop?: boolean;
  children: ReactElement;
}

/** Lines and markers go inside a canvas, and show whether or not its style and tiles load. */
export interface MapParts {
  Canvas: ComponentType<MapCanvasProps>;
  Line: ComponentType<MapLineProps>;
  Marker: ComponentType<MapMarkerProps>;
}

interface Shape {
  type: 'FeatureCollection';
  features: {
    type: 'Feature';
    properties: object;
    geometry: { type: 'LineString'; coordinates: LngLat[] };
  }[];
}

/** A line as GeoJSON. */
export const toShape = (line: LngLat[]): Shape => ({
  type: 'FeatureCollection',
  features:
    line.length < 2
      ? []
      : [{ type: 'Feature', properties: {}, geometry: { type: 'LineString', coordinates: line } }],
});
