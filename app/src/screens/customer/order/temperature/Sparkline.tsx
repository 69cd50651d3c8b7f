import { type Order, plotTemperatures } from '@frostlane/core';
import { type ColorName, colors } from '@frostlane/core/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline, Rect } from 'react-native-svg';

const WIDTH = 56;
const HEIGHT = 28;

export function Sparkline({ order, color }: { order: Order; color: ColorName }): ReactNode {
  const { band, line, points } = plotTemperatures(order, {
    left: 4,
    right: WIDTH - 4,
    top: 2,
    bottom: HEIGHT,
  });
  const last = points.at(-1);
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Rect {...band} width={WIDTH} rx={3} fill={colors[`${order.tempClass}-tint`]} />
        <Polyline
          points={line}
          fill="none"
          stroke={colors[color]}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {last && <Circle cx={last.x} cy={last.y} r={2.5} fill={colors[color]} />}
      </Svg>
    </View>
  );
}
