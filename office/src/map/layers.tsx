import type { LatLng, LngLat } from '@frostlane/core';
import { type ColorName, colors } from '@frostlane/core/theme';
import type { GeoJSONSource } from 'maplibre-gl';
import { type ReactNode, use, useEffect, useId, useMemo } from 'react';
import { createPortal } from 'react-dom';
import { MapContext } from './open-map';

/** An element above the map, so that moving it redraws no tiles. */
export function MapMarker({
  at: { lat, lng },
  level = 0,
  children,
}: {
  at: LatLng;
  level?: number;
  children: ReactNode;
}): ReactNode {
  const open = use(MapContext);
  const marker = useMemo(() => open?.createMarker(document.createElement('div')), [open]);

  useEffect(() => void marker?.setLngLat([lng, lat]), [marker, lng, lat]);
  useEffect(() => marker?.getElement().style.setProperty('z-index', String(level)), [marker, level]);
  useEffect(() => {
    if (!open || !marker) return;
    marker.addTo(open.map);
    // MapLibre makes every marker a button called "Map marker". What is inside says what it is.
    for (const name of ['role', 'aria-label']) marker.getElement().removeAttribute(name);
    return () => void marker.remove();
  }, [open, marker]);

  return marker && createPortal(children, marker.getElement());
}

/** Lines lie in the order in which they are first drawn, so keep one mounted and give it no lines to hide it. */
export function MapLines({
  lines,
  color,
  dotted,
}: {
  lines: LngLat[][];
  color: ColorName;
  dotted?: boolean;
}): null {
  const id = useId();
  const map = use(MapContext)?.map;

  useEffect(() => {
    map?.addLayer({
      id,
      type: 'line',
      source: { type: 'geojson', data: { type: 'FeatureCollection', features: [] } },
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': colors[color], 'line-width': 5, ...(dotted && { 'line-dasharray': [0, 1.8] }) },
    });
    return () => {
      // A map that has been removed has no layers left.
      if (map?.style) map.removeLayer(id).removeSource(id);
    };
  }, [map, id, color, dotted]);

  useEffect(() => {
    map?.getSource<GeoJSONSource>(id)?.setData({ type: 'MultiLineString', coordinates: lines });
  }, [map, id, lines, color, dotted]);
  return null;
}
