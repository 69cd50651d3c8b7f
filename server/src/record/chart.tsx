import { formatTemperatureLimit, plotTemperatures, words } from '@frostlane/core';
import { colors } from '@frostlane/core/theme';
import type { ReactElement } from 'react';
import type { RecordProps } from './props';

const WIDTH = 688;
const HEIGHT = 140;
const PLOT = { left: 40, right: WIDTH - 1, top: 6, bottom: HEIGHT - 18 };
const INSET = 12;

export function TemperatureChart({
  order: { readings, tempClass },
  times,
}: RecordProps): ReactElement | null {
  const [first, last] = [readings[0], readings.at(-1)];
  if (!first || !last) return null;

  const box = { ...PLOT, left: PLOT.left + INSET, right: PLOT.right - INSET };
  const { band, grid, limits, line, points } = plotTemperatures({ readings, tempClass }, box);
  const spread = first.at !== last.at;

  return (
    <svg
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      role="img"
      aria-label={`The readings against the allowed band, ${words.tempRange[tempClass]}`}
      fontSize={9.5}
      fill={colors.muted}
    >
      <rect {...band} x={PLOT.left} width={PLOT.right - PLOT.left} fill={colors[`${tempClass}-tint`]} />
      {grid.map(({ valueC, y }) => (
        <g key={valueC} transform={`translate(0 ${y})`}>
          <line x1={PLOT.left} x2={PLOT.right} stroke={colors.ink} strokeOpacity={0.08} />
          <text x={PLOT.left - 6} y={3} textAnchor="end">
            {formatTemperatureLimit(valueC)}
          </text>
        </g>
      ))}
      {limits.map(({ valueC, y }) => (
        <path
          key={valueC}
          d={`M${PLOT.left} ${y}H${PLOT.right}`}
          stroke={colors[tempClass]}
          strokeDasharray="4 3"
        />
      ))}
      <polyline points={line} fill="none" stroke={colors.slate} strokeLinejoin="round" />
      {points.map(({ id, x, y, inRange }) =>
        inRange ? (
          <circle key={id} cx={x} cy={y} r={2.8} fill={colors[tempClass]} />
        ) : (
          <path key={id} d={`M${x} ${y - 5}l5 8.5h-10z`} fill={colors.danger} />
        ),
      )}
      <text x={spread ? PLOT.left : points[0]?.x} y={HEIGHT - 3} textAnchor={spread ? 'start' : 'middle'}>
        {times.short(first.at)}
      </text>
      {spread && (
        <text x={PLOT.right} y={HEIGHT - 3} textAnchor="end">
          {times.short(last.at)}
        </text>
      )}
    </svg>
  );
}
