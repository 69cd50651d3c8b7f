import type { VehicleType } from '@frostlane/core';
import { VEHICLE_ART } from '@frostlane/core/art';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

export function Art({
  svg,
  width,
  height = width,
}: {
  svg: string;
  width: number;
  height?: number;
}): ReactNode {
  return (
    <View aria-hidden>
      <SvgXml xml={svg} width={width} height={height} />
    </View>
  );
}

export function VehicleArt({ type, width }: { type: VehicleType; width: number }): ReactNode {
  return <Art svg={VEHICLE_ART[type]} width={width} height={width / 2} />;
}
