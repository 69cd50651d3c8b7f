import { type MapLineProps, type MapMarkerProps, toShape } from '@frostlane/app/src/services/map';
import { type GeoJSONSource, Marker as MapLibreMarker } from 'maplibre-gl';
import { type ReactNode, use, useEffect, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { MapContext } from './Canvas';

export function Line({ id, line, color, width }: MapLineProps): ReactNode {
  const map = use(MapContext);

  useEffect(() => {
    map
      ?.addSource(id, { type: 'geojson', data: toShape([]) })
      .addLayer({ id, source: id, type: 'line', layout: { 'line-cap': 'round', 'line-join': 'round' } });
    return () => {
      // A map that has left the page would be drawn once more for this.
      if (map?.getContainer().isConnected) map.removeLayer(id).removeSource(id);
    };
  }, [map, id]);

  useEffect(() => {
    map?.setPaintProperty(id, 'line-color', color).setPaintProperty(id, 'line-width', width);
  }, [map, id, color, width]);

  useEffect(() => void map?.getSource<GeoJSONSource>(id)?.setData(toShape(line)), [map, id, line]);
  return null;
}

export function Marker({ at: { lat, lng }, onTop, children }: MapMarkerProps): ReactNode {
  const map = use(MapContext);
  const [marker] = useState(() => {
    const element = document.createElement('div');
    Object.assign(element.style, { pointerEvents: 'none', zIndex: onTop ? 1 : 0 });
    return new MapLibreMarker({ element, subpixelPositioning: true });
  });

  useLayoutEffect(() => void marker.setLngLat({ lat, lng }), [marker, lat, lng]);

  useLayoutEffect(() => {
    if (map) marker.addTo(map);
    // MapLibre calls every marker a button, and the children say what this one is.
    for (const name of ['role', 'aria-label']) marker.getElement().removeAttribute(name);
    return () => void marker.remove();
  }, [map, marker]);

  return createPortal(children, marker.getElement());
}
