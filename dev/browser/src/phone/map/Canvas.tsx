import 'maplibre-gl/dist/maplibre-gl.css';
import type { MapCanvasProps } from '@frostlane/app/src/services/map';
import { Map as MapLibre } from 'maplibre-gl';
import { createContext, type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { addStreets } from './streets';

export const MapContext = createContext<MapLibre | null>(null);

/** MapLibre's own tracking also redraws a map that has just been hidden or closed, which delays the next screen. */
function followSize(map: MapLibre): ResizeObserver {
  const [box, canvas] = [map.getContainer(), map.getCanvas()];
  const sizes = new ResizeObserver(() => {
    const fits = box.clientWidth === canvas.clientWidth && box.clientHeight === canvas.clientHeight;
    if (box.clientWidth > 0 && !fits) map.resize().redraw();
  });
  sizes.observe(box);
  return sizes;
}

export function Canvas(props: MapCanvasProps & { styleUrl: string }): ReactNode {
  const { styleUrl, camera, moveMs, interactive, online, onMove, children } = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre | null>(null);
  const firstCamera = useEffectEvent(() => camera);
  const report = useEffectEvent((moved: MapLibre, byUser: boolean) => {
    const { lat, lng } = moved.getCenter().wrap();
    onMove?.({ lat, lng }, byUser);
  });

  useEffect(() => {
    if (!container.current) return undefined;
    const opened = new MapLibre({
      ...firstCamera(),
      container: container.current,
      style: { version: 8, sources: {}, layers: [] },
      interactive,
      attributionControl: false,
      dragRotate: false,
      maxPitch: 0,
      fadeDuration: 0,
      trackResize: false,
    });
    opened.touchZoomRotate.disableRotation();
    opened.keyboard.disableRotation();
    opened.on('move', ({ originalEvent }) => report(opened, Boolean(originalEvent)));
    opened.on('wheel', () => interactive && report(opened, true));
    opened.on('error', ({ error }) => console.warn(error.message));
    // A picture of the screen waits for this mark to go.
    const markDrawing = (): boolean =>
      opened.getContainer().toggleAttribute('data-drawing', opened.isMoving() || !opened.loaded());
    for (const event of ['dataloading', 'movestart', 'render', 'idle'] as const)
      opened.on(event, markDrawing);
    opened.on('style.load', () => setMap(opened));
    const sizes = followSize(opened);
    return () => {
      sizes.disconnect();
      opened.stop();
      // This waits for the graphics card, so the next screen is drawn first.
      requestAnimationFrame(() => setTimeout(() => opened.remove()));
    };
  }, [interactive]);

  useEffect(() => {
    if (!map || !online) return undefined;
    const leaving = new AbortController();
    addStreets(map, styleUrl, leaving.signal).catch((error) => leaving.signal.aborted || console.warn(error));
    return () => leaving.abort();
  }, [map, online, styleUrl]);

  useEffect(() => {
    if (!map || !camera) return undefined;
    const move = (): unknown => map.easeTo({ ...camera, duration: moveMs });
    move();
    // A move that began before a resize would end off centre.
    return map.on('resize', move).unsubscribe;
  }, [map, camera, moveMs]);

  return (
    <div ref={container} style={{ position: 'absolute', inset: 0, isolation: 'isolate' }}>
      {map && <MapContext value={map}>{children}</MapContext>}
    </div>
  );
}
