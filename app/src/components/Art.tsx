import type { VehicleType } from '@frostlane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { largeTruck } from '../assets/art/large-truck';
import { mediumTruck } from '../assets/art/medium-truck';
import { smallVan } from '../assets/art/small-van';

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

const VEHICLES: Record<VehicleType, string> = {
  small_van: smallVan,
  medium_truck: mediumTruck,
  large_truck: largeTruck,
};

export function VehicleArt({ type, width }: { type: VehicleType; width: number }): ReactNode {
  return <Art svg={VEHICLES[type]} width={width} height={width / 2} />;
}
