import { colors } from '@frostlane/core/theme';
import type { Map as MapLibre, Marker, StyleSpecification } from 'maplibre-gl';
import { createContext } from 'react';

export interface OpenMap {
  map: MapLibre;
  createMarker(element: HTMLElement): Marker;
}

export const MapContext = createContext<OpenMap | null>(null);

/** With no style MapLibre would draw no lines either. */
const BARE_STYLE: StyleSpecification = {
  version: 8,
  sources: {},
  layers: [{ id: 'ground', type: 'background', paint: { 'background-color': colors.tile } }],
};

async function fetchStyle(): Promise<StyleSpecification> {
  const response = await fetch('/map/style.json').catch(() => undefined);
  return response?.ok ? response.json() : BARE_STYLE;
}

/** Markers must not glide while the map moves under them, nor in the frame in which it stops. */
function markMovement(map: MapLibre): void {
  const mark = (): void => void map.getContainer().toggleAttribute('data-moving', map.isMoving());
  map.on('movestart', () => map.getContainer().toggleAttribute('data-moving', true));
  map.on('moveend', () => requestAnimationFrame(() => requestAnimationFrame(mark)));
}

/** The map lasts until `signal` aborts. */
export async function openMap(container: HTMLElement, label: string, signal: AbortSignal): Promise<OpenMap> {
  // Street names are drawn in the page's own font, which must have loaded first.
  const [{ default: maplibre }, style] = await Promise.all([
    import('maplibre-gl'),
    fetchStyle(),
    document.fonts.load('12px Poppins').catch(() => undefined),
  ]);
  signal.throwIfAborted();

  const map = new maplibre.Map({
    container,
    style,
    attributionControl: false,
    dragRotate: false,
    maxPitch: 0,
    fadeDuration: 0,
    locale: { 'Map.Title': label },
  });
  signal.addEventListener('abort', () => map.remove());
  map.keyboard.disableRotation();
  map.touchZoomRotate.disableRotation();
  map.addControl(new maplibre.AttributionControl({ compact: false }), 'bottom-left');
  markMovement(map);
  await map.once('style.load');
  return { map, createMarker: (element) => new maplibre.Marker({ element }) };
}
