import type { LngLat } from '@frostlane/core';
import { memo, type ReactNode, useMemo, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { t } from '../../i18n';
import { RoundButton } from '../RoundButton';
import { cameraOn, type Insets } from './camera';
import { MapSurface } from './MapSurface';

const CREDIT_CLEARANCE = 16;

interface Props {
  /** What the camera keeps in view. It moves for each new array. */
  focus: LngLat[];
  /** A picture, which can't be panned. */
  still?: boolean;
  insets?: Insets;
  /** Room inside the insets, above and below the focus, for what floats over the map. */
  clearance?: Insets;
  children: ReactNode;
}

/** A map whose camera follows its focus until the user pans, with a button that brings it back. */
export const FramedMap = memo(function FramedMap(props: Props): ReactNode {
  const { focus, still, insets: { top = 0, bottom = 0 } = {}, clearance, children } = props;
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [panned, setPanned] = useState(false);
  const ready = width > 0 && focus.length > 0;
  const above = top + (clearance?.top ?? 0);
  const below = bottom + (clearance?.bottom ?? CREDIT_CLEARANCE);
  const camera = useMemo(
    () => (ready && !panned ? cameraOn(focus, { width, height, top: above, bottom: below }) : null),
    [ready, panned, focus, width, height, above, below],
  );

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is out of sight may report no size.
    if (layout.width > 0) setSize(layout);
  }

  return (
    <View className="flex-1 overflow-hidden bg-chip" onLayout={measure}>
      {ready && (
        <MapSurface
          camera={camera}
          interactive={!still}
          bottomInset={bottom}
          onMove={(_, byUser) => byUser && setPanned(true)}
        >
          {children}
        </MapSurface>
      )}
      {!still && (
        <View className="absolute right-4" style={{ top: top + 12 }}>
          <RoundButton
            kind="floating"
            icon={panned ? 'crosshairs' : 'crosshairs-gps'}
            label={t('map.recentre')}
            onPress={() => setPanned(false)}
          />
        </View>
      )}
    </View>
  );
});
