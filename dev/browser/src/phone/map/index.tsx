import type { MapParts } from '@frostlane/app/src/services/map';
import { Canvas } from './Canvas';
import { Line, Marker } from './overlays';

/** MapLibre on the server's own tiles, in Mapbox's place. */
export function browserMap(apiUrl: string): MapParts {
  const styleUrl = `${apiUrl}/map/style.json`;
  return { Canvas: (props) => <Canvas styleUrl={styleUrl} {...props} />, Line, Marker };
}
