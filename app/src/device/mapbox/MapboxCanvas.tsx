import { type LngLat, toLatLng, toLngLat } from '@frostlane/core';
import { Camera as MapboxCamera, type CameraStop, MapView } from '@rnmapbox/maps';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, MapCanvasProps } from '../../services/map';
import { useStyle } from './use-style';

const toStop = ({ center, zoom }: Camera): CameraStop => ({
  centerCoordinate: toLngLat(center),
  zoomLevel: zoom,
});

function MovingCamera({ camera, moveMs }: Pick<MapCanvasProps, 'camera' | 'moveMs'>): ReactNode {
  const control = useRef<MapboxCamera>(null);
  const [first] = useState(camera ? toStop(camera) : undefined);
  useEffect(() => {
    if (camera)
      control.current?.setCamera({ ...toStop(camera), animationMode: 'easeTo', animationDuration: moveMs });
  }, [camera, moveMs]);
  return <MapboxCamera ref={control} defaultSettings={first} />;
}

export function MapboxCanvas(props: MapCanvasProps & { hasToken: boolean }): ReactNode {
  const { hasToken, camera, moveMs, interactive, online, bottomInset, onMove, children } = props;
  return (
    <MapView
      {...useStyle(hasToken, online)}
      style={StyleSheet.absoluteFill}
      projection="mercator"
      // Android's default surface ignores rounded corners and screen transitions.
      surfaceView={false}
      requestDisallowInterceptTouchEvent={interactive}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoEnabled
      logoPosition={{ left: 8, bottom: bottomInset + 24 }}
      attributionEnabled
      attributionPosition={{ right: 8, bottom: bottomInset + 4 }}
      onCameraChanged={({ properties, gestures }) =>
        onMove?.(toLatLng(properties.center as LngLat), gestures.isGestureActive)
      }
    >
      <MovingCamera camera={camera} moveMs={moveMs} />
      {children}
    </MapView>
  );
}
