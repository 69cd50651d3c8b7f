import { toLngLat } from '@frostlane/core';
import { LineLayer, MarkerView, setAccessToken, setTelemetryEnabled, ShapeSource } from '@rnmapbox/maps';
import type { ReactNode } from 'react';
import { type MapLineProps, type MapMarkerProps, type MapParts, toShape } from '../../services/map';
import { MapboxCanvas } from './MapboxCanvas';

/** Android refuses to make a map with a blank token, even one that loads nothing from Mapbox. */
const NO_TOKEN = 'pk.none';

function Line({ id, line, color, width }: MapLineProps): ReactNode {
  return (
    <ShapeSource id={id} shape={toShape(line)}>
      <LineLayer
        id={id}
        style={{ lineColor: color, lineWidth: width, lineCap: 'round', lineJoin: 'round' }}
      />
    </ShapeSource>
  );
}

function Marker({ at, onTop, children }: MapMarkerProps): ReactNode {
  return (
    <MarkerView coordinate={toLngLat(at)} allowOverlap isSelected={onTop} pointerEvents="none">
      {children}
    </MarkerView>
  );
}

/** Without a token the map has no tiles, and draws everything else. */
export function mapboxMap(token: string | undefined): MapParts {
  void setAccessToken(token || NO_TOKEN);
  setTelemetryEnabled(false);
  return { Canvas: (props) => <MapboxCanvas hasToken={Boolean(token)} {...props} />, Line, Marker };
}
