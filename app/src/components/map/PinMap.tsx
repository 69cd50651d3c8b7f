import { between, type LatLng, type Leg, toLatLng } from '@frostlane/core';
import debounce from 'lodash.debounce';
import { type ReactNode, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import type { Camera } from '../../services/map';
import { MapSurface } from './MapSurface';
import { StopSign } from './StopPin';
import { useArea } from './use-area';

const ZOOMS = { door: 16, city: 11 };
const REST_MS = 250;

interface Props {
  end: Leg['to'];
  /** The map goes to each new object. Without one it starts in the middle of the area served. */
  center?: LatLng | null;
  onMove?(): void;
  /** Called with the point under the pin: at the start, for each new `center`, and when a drag has come to rest. */
  onSettle(point: LatLng): void;
}

/** The user moves the map under a fixed pin. It fills its parent. */
export function PinMap({ end, center, onMove, onSettle }: Props): ReactNode {
  const area = useArea();
  const wholeCity = useMemo((): Camera | null => {
    const [southWest, northEast] = area.map(toLatLng);
    return southWest && northEast ? { center: between(southWest, northEast, 0.5), zoom: ZOOMS.city } : null;
  }, [area]);
  const camera = useMemo(() => center && { center, zoom: ZOOMS.door }, [center]) ?? wholeCity;
  const [moving, setMoving] = useState(false);
  const [draggedTo, setDraggedTo] = useState<LatLng>();
  const [rest] = useState(() => debounce(setDraggedTo, REST_MS));
  const touched = useRef(false);

  const settle = useEffectEvent((point: LatLng | undefined) => {
    rest.cancel();
    setMoving(false);
    if (point) onSettle({ lat: point.lat, lng: point.lng });
  });
  useEffect(() => settle(camera?.center), [camera]);
  useEffect(() => settle(draggedTo), [draggedTo]);

  function follow(point: LatLng, byUser: boolean): void {
    // The map coasts on after the finger has left it, and on Android a double tap does not count as a gesture.
    if (!byUser && !moving && !touched.current) return;
    if (!moving) onMove?.();
    setMoving(true);
    rest(point);
  }

  return (
    <View
      className="flex-1 items-center justify-center overflow-hidden bg-chip"
      onTouchStart={() => (touched.current = true)}
    >
      {camera && <MapSurface camera={camera} interactive bottomInset={0} onMove={follow} />}
      <View className="pointer-events-none size-2 items-center rounded-full bg-ink/40">
        <View className={`absolute w-14 items-center ${moving ? 'bottom-3' : 'bottom-1'}`}>
          <StopSign end={end} />
          <View className="-mt-2.5 h-5 w-[3px] rounded-full bg-ink" />
        </View>
      </View>
    </View>
  );
}
