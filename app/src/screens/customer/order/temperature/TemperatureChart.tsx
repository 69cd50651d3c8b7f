import { formatTemperatureLimit, type Order, plotTemperatures } from '@frostlane/core';
import { colors } from '@frostlane/core/theme';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Polyline, Rect } from 'react-native-svg';
import { Text } from '../../../../components/Text';
import { t } from '../../../../i18n';
import { formatMoment } from '../moment';

const HEIGHT = 190;
const AXIS_WIDTH = 52;
const INSET = 10;

function Plot({ order, width }: { order: Order; width: number }): ReactNode {
  const box = { left: AXIS_WIDTH + INSET, right: width - INSET, top: INSET, bottom: HEIGHT - INSET };
  const { band, grid, limits, line, points } = plotTemperatures(order, box);
  const across = (levels: { y: number }[]): string =>
    levels.map(({ y }) => `M${AXIS_WIDTH} ${y}H${width}`).join('');
  const color = colors[order.tempClass];
  return (
    <>
      <Svg width={width} height={HEIGHT}>
        <Rect {...band} x={AXIS_WIDTH} width={width - AXIS_WIDTH} fill={colors[`${order.tempClass}-tint`]} />
        <Path d={across(grid)} stroke={colors.ink} strokeOpacity={0.08} />
        <Path d={across(limits)} stroke={color} strokeDasharray="4 3" />
        <Polyline points={line} fill="none" stroke={colors.slate} strokeWidth={2} strokeLinejoin="round" />
        {points.map(({ id, x, y, inRange }) =>
          inRange ? (
            <Circle key={id} cx={x} cy={y} r={5} fill={color} stroke={colors.white} strokeWidth={1.5} />
          ) : (
            <Path key={id} d={`M${x} ${y - 8}l7.5 13h-15z`} fill={colors.danger} stroke={colors.white} />
          ),
        )}
      </Svg>
      {grid.map(({ valueC, y }) => (
        <Text
          key={valueC}
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={1.1}
          className="absolute -mt-2 pr-1.5 text-right"
          style={{ top: y, width: AXIS_WIDTH }}
        >
          {formatTemperatureLimit(valueC)}
        </Text>
      ))}
    </>
  );
}

/** Every reading at its time, against the allowed band. One outside it differs in shape as well as colour. */
export function TemperatureChart({ order, now }: { order: Order; now: Date }): ReactNode {
  const [width, setWidth] = useState(0);
  const times = order.readings.map(({ at }) => formatMoment(at, now));
  const ends = [...new Set([times[0], times.at(-1)])];
  const range = t(`words.tempRange.${order.tempClass}`);
  return (
    <View accessible role="img" aria-label={t('order.temperature.chart', { range })}>
      <View style={{ height: HEIGHT }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && <Plot order={order} width={width} />}
      </View>
      <View
        className={`flex-row flex-wrap ${ends.length > 1 ? 'justify-between' : 'justify-center'}`}
        style={{ marginLeft: AXIS_WIDTH }}
      >
        {ends.map((time) => (
          <Text key={time} variant="caption" color="muted">
            {time}
          </Text>
        ))}
      </View>
    </View>
  );
}
