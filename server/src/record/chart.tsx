/** @jsxRuntime automatic */
import { formatTemperatureLimit, judgeTemperature, TEMP_RANGES, words } from '@frostlane/core';
import { colors } from '@frostlane/core/theme';
import type { ReactElement } from 'react';
import type { RecordProps } from './props';

const WIDTH = 688;
const HEIGHT = 140;
const PLOT = { left: 40, right: WIDTH - 1, top: 6, bottom: HEIGHT - 18 };
const INSET = 12;
const STEPS_C = [1, 2, 5, 10, 20];
const MOST_STEPS = 6;

/** Round temperatures that enclose the values, with some room at each end. */
function gridAround(values: number[]): { low: number; high: number; lines: number[] } {
  const [least, most] = [Math.min(...values) - 1, Math.max(...values) + 1];
  const step = STEPS_C.find((size) => (most - least) / size <= MOST_STEPS) ?? 25;
  const [low, high] = [Math.floor(least / step) * step, Math.ceil(most / step) * step];
  return { low, high, lines: Array.from({ length: (high - low) / step + 1 }, (_, i) => low + i * step) };
}

export function TemperatureChart({
  order: { readings, tempClass },
  times,
}: RecordProps): ReactElement | null {
  const [first, last] = [readings[0], readings.at(-1)];
  if (!first || !last) return null;

  const { minC, maxC } = TEMP_RANGES[tempClass];
  const values = [...readings.map(({ valueC }) => valueC), minC, maxC].filter(Number.isFinite);
  const { low, high, lines } = gridAround(values);
  const spanMs = Date.parse(last.at) - Date.parse(first.at);
  const x = (at: string): number => {
    const share = (Date.parse(at) - Date.parse(first.at)) / (spanMs || 1);
    return PLOT.left + INSET + share * (PLOT.right - PLOT.left - 2 * INSET);
  };
  const y = (valueC: number): number =>
    PLOT.top + ((high - valueC) / (high - low)) * (PLOT.bottom - PLOT.top);

  return (
    <svg
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      role="img"
      aria-label={`The readings against the allowed band, ${words.tempRange[tempClass]}`}
      fontSize={9.5}
      fill={colors.muted}
    >
      <path
        d={`M${PLOT.left} ${y(maxC)}H${PLOT.right}V${y(Math.max(minC, low))}H${PLOT.left}z`}
        fill={colors[`${tempClass}-tint`]}
      />
      {lines.map((valueC) => (
        <g key={valueC} transform={`translate(0 ${y(valueC)})`}>
          <line x1={PLOT.left} x2={PLOT.right} stroke={colors.ink} strokeOpacity={0.08} />
          <text x={PLOT.left - 6} y={3} textAnchor="end">
            {formatTemperatureLimit(valueC)}
          </text>
        </g>
      ))}
      {[minC, maxC].filter(Number.isFinite).map((limit) => (
        <path
          key={limit}
          d={`M${PLOT.left} ${y(limit)}H${PLOT.right}`}
          stroke={colors[tempClass]}
          strokeDasharray="4 3"
        />
      ))}
      <polyline
        points={readings.map(({ at, valueC }) => `${x(at)},${y(valueC)}`).join(' ')}
        fill="none"
        stroke={colors.slate}
        strokeLinejoin="round"
      />
      {readings.map(({ id, at, valueC }) =>
        judgeTemperature(tempClass, valueC) === 'in_range' ? (
          <circle key={id} cx={x(at)} cy={y(valueC)} r={2.8} fill={colors[tempClass]} />
        ) : (
          <path key={id} d={`M${x(at)} ${y(valueC) - 5}l5 8.5h-10z`} fill={colors.danger} />
        ),
      )}
      <text x={PLOT.left} y={HEIGHT - 3}>
        {times.short(first.at)}
      </text>
      {spanMs > 0 && (
        <text x={PLOT.right} y={HEIGHT - 3} textAnchor="end">
          {times.short(last.at)}
        </text>
      )}
    </svg>
  );
}
