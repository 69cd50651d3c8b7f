import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOnline } from '../../features/connection';
import { useDevice } from '../../features/session';
import { t } from '../../i18n';
import type { MapCanvasProps } from '../../services/map';
import { Text } from '../Text';
import { useReducedMotion } from '../use-reduced-motion';

const MOVE_MS = 500;

/** The phone's map with the credit that its data asks for. It covers its parent. */
export function MapSurface(props: Omit<MapCanvasProps, 'moveMs' | 'online'>): ReactNode {
  const { Canvas } = useDevice().map;
  return (
    <>
      <Canvas moveMs={useReducedMotion() ? 0 : MOVE_MS} online={useOnline()} {...props} />
      <View
        className="pointer-events-none absolute left-2 rounded bg-white/80 px-1"
        style={{ bottom: props.bottomInset + 4 }}
      >
        <Text variant="caption" color="slate" maxFontSizeMultiplier={1.3} style={{ fontSize: 10 }}>
          {t('map.credit')}
        </Text>
      </View>
    </>
  );
}
