import { freshnessOf, SECOND } from '@frostlane/core';
import { colors } from '@frostlane/core/theme';
import { mdiTruck } from '@mdi/js';
import type { Map as MapLibre, MapMouseEvent } from 'maplibre-gl';
import { use, useEffect, useEffectEvent } from 'react';
import { serverNow } from '../live/clock';
import { latestPosition, type Tracked } from '../live/positions';
import { MapContext } from './open-map';

const SIZE = 24;
const REDRAW_MS = SECOND / 2;

function paintSign(state: 'live' | 'stale'): HTMLCanvasElement {
  const sign = document.createElement('canvas');
  sign.width = sign.height = Math.ceil(SIZE * devicePixelRatio);
  const pen = sign.getContext('2d') as CanvasRenderingContext2D;
  const ink = state === 'live' ? colors.ink : colors.muted;
  pen.scale(devicePixelRatio, devicePixelRatio);
  pen.arc(SIZE / 2, SIZE / 2, SIZE / 2 - 1, 0, 2 * Math.PI);
  Object.assign(pen, {
    fillStyle: state === 'live' ? colors.brand : colors.chip,
    strokeStyle: ink,
    lineWidth: 2,
  });
  pen.setLineDash(state === 'live' ? [] : [4, 3]);
  pen.fill();
  pen.stroke();
  pen.transform(0.55, 0, 0, 0.55, 5.4, 5.4);
  pen.fillStyle = ink;
  pen.fill(new Path2D(mdiTruck));
  return sign;
}

const SIGNS = { live: paintSign('live'), stale: paintSign('stale') };

function paintCrowd(sheet: HTMLCanvasElement, map: MapLibre, vehicles: Tracked[]): void {
  const { clientWidth, clientHeight } = map.getContainer();
  // Setting the size also wipes it.
  Object.assign(sheet, { width: clientWidth * devicePixelRatio, height: clientHeight * devicePixelRatio });
  const pen = sheet.getContext('2d');
  const toCorner = (centre: number): number => Math.round((centre - SIZE / 2) * devicePixelRatio);
  for (const position of vehicles.map(latestPosition)) {
    const { state } = freshnessOf(position, serverNow());
    if (!position || state === 'waiting') continue;
    const { x, y } = map.project(position);
    pen?.drawImage(SIGNS[state], toCorner(x), toCorner(y));
  }
}

/** Many vehicles on one canvas. As elements each would be a layer of its own, which slows every frame. */
export function Crowd({
  vehicles,
  onChoose,
}: {
  vehicles: Tracked[];
  onChoose(orderId: string): void;
}): null {
  const map = use(MapContext)?.map;
  const paint = useEffectEvent((sheet: HTMLCanvasElement) => map && paintCrowd(sheet, map, vehicles));
  const point = useEffectEvent(({ type, point, target, originalEvent }: MapMouseEvent) => {
    if (originalEvent.target !== target.getCanvas()) return;
    const topmost = vehicles
      .map(latestPosition)
      .findLast((position) => position && target.project(position).dist(point) <= SIZE / 2);
    target.getCanvas().style.cursor = topmost ? 'pointer' : '';
    if (topmost && type === 'click') onChoose(topmost.orderId);
  });

  useEffect(() => {
    if (!map) return;
    const sheet = document.createElement('canvas');
    sheet.className = 'pointer-events-none absolute inset-0 size-full';
    map.getCanvas().after(sheet);
    const repaint = (): void => paint(sheet);
    repaint();
    const timer = setInterval(repaint, REDRAW_MS);
    const listeners = [
      map.on('move', repaint),
      map.on('click', (event) => point(event)),
      map.on('mousemove', (event) => point(event)),
    ];
    return () => {
      clearInterval(timer);
      for (const listener of listeners) listener.unsubscribe();
      sheet.remove();
    };
  }, [map]);
  return null;
}
