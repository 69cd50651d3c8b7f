import type { LatLng } from '@frostlane/core';
import { mdiFitToScreenOutline, mdiMinus, mdiPlus } from '@mdi/js';
import type { Map as MapLibre } from 'maplibre-gl';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { IconButton } from '../components/Button';
import { Blocked } from '../components/states';
import { MapContext, type OpenMap, openMap } from './open-map';

interface MapProps {
  label: string;
  /** What "Show all" brings into view. */
  points(): LatLng[];
  /** A map stays where staff put it until this changes. */
  subject: string;
  /** In pixels, by something that lies over the map. */
  coveredAtTop?: number;
  className: string;
  children: ReactNode;
}

const MARGIN = 72;

function frame(map: MapLibre, points: LatLng[], coveredAtTop = 0): void {
  if (points.length === 0) return;
  const [lngs, lats] = [points.map(({ lng }) => lng), points.map(({ lat }) => lat)];
  map.fitBounds([Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)], {
    padding: { top: MARGIN + coveredAtTop, right: MARGIN, bottom: MARGIN, left: MARGIN },
    maxZoom: 14.5,
    animate: false,
  });
}

const cameraOf = (map: MapLibre): string => `${map.getCenter()} ${map.getZoom()}`;

export function MapView({ label, points, subject, coveredAtTop, className, children }: MapProps): ReactNode {
  const container = useRef<HTMLDivElement>(null);
  const [open, setOpen] = useState<OpenMap | null>(null);
  const [failed, setFailed] = useState(false);
  const map = open?.map;

  useEffect(() => {
    if (!container.current) return;
    const life = new AbortController();
    openMap(container.current, label, life.signal).then(setOpen, () => setFailed(!life.signal.aborted));
    return () => life.abort();
  }, [label]);

  const framed = useRef('');
  function showAll(): void {
    if (!map) return;
    frame(map, points(), coveredAtTop);
    framed.current = cameraOf(map);
  }

  const showSubject = useEffectEvent(showAll);
  useEffect(() => {
    showSubject();
    const resizes = map?.on('resize', () => framed.current === cameraOf(map) && showSubject());
    return () => resizes?.unsubscribe();
  }, [map, subject]);

  return (
    <div className={`relative isolate overflow-hidden rounded-card border bg-tile ${className}`}>
      {map && (
        <div className="absolute right-3 top-3 z-10 flex flex-col gap-2">
          <IconButton icon={mdiPlus} label="Zoom in" onClick={() => map.zoomIn()} />
          <IconButton icon={mdiMinus} label="Zoom out" onClick={() => map.zoomOut()} />
          <IconButton icon={mdiFitToScreenOutline} label="Show all" onClick={showAll} />
        </div>
      )}
      <MapContext value={open}>{children}</MapContext>
      {failed && (
        <div className="grid h-full place-content-center">
          <Blocked
            title="The map can’t be drawn"
            hint="Reload the page, and check that this browser has WebGL switched on."
          />
        </div>
      )}
      <div ref={container} className="isolate size-full" />
    </div>
  );
}
