import type { Reading } from './api/order-shapes';
import type { TempClass } from './kinds';
import { judgeTemperature, TEMP_RANGES } from './rules/temperature';

const STEPS_C = [1, 2, 5, 10, 20];
const MOST_STEPS = 6;

interface Level {
  valueC: number;
  y: number;
}

interface TemperaturePlot {
  /** The allowed range. Frozen has no lower limit, so its band reaches the bottom. */
  band: { y: number; height: number };
  limits: Level[];
  grid: Level[];
  points: (Reading & { x: number; y: number; inRange: boolean })[];
  /** The points, as an SVG polyline takes them. */
  line: string;
}

/** Round temperatures that enclose the values, with some room at each end. */
function gridAround(values: number[]): { low: number; high: number; lines: number[] } {
  const [least, most] = [Math.min(...values) - 1, Math.max(...values) + 1];
  const step = STEPS_C.find((size) => (most - least) / size <= MOST_STEPS) ?? 25;
  const [low, high] = [Math.floor(least / step) * step, Math.ceil(most / step) * step];
  return { low, high, lines: Array.from({ length: (high - low) / step + 1 }, (_, i) => low + i * step) };
}

/** Places readings in a box, by time and temperature, for the app's chart and the delivery record's. */
export function plotTemperatures(
  { readings, tempClass }: { readings: Reading[]; tempClass: TempClass },
  { left, right, top, bottom }: Record<'left' | 'right' | 'top' | 'bottom', number>,
): TemperaturePlot {
  const { minC, maxC } = TEMP_RANGES[tempClass];
  const limits = [minC, maxC].filter(Number.isFinite);
  const { low, high, lines } = gridAround([...readings.map(({ valueC }) => valueC), ...limits]);
  const times = readings.map(({ at }) => Date.parse(at));
  const [start, end] = [Math.min(...times), Math.max(...times)];

  const x = (at: string): number =>
    left + (end > start ? (Date.parse(at) - start) / (end - start) : 0.5) * (right - left);
  const y = (valueC: number): number => top + ((high - valueC) / (high - low)) * (bottom - top);
  const level = (valueC: number): Level => ({ valueC, y: y(valueC) });
  const points = readings.map((reading) => ({
    ...reading,
    x: x(reading.at),
    y: y(reading.valueC),
    inRange: judgeTemperature(tempClass, reading.valueC) === 'in_range',
  }));

  return {
    band: { y: y(maxC), height: y(Math.max(minC, low)) - y(maxC) },
    limits: limits.map(level),
    grid: lines.map(level),
    points,
    line: points.map((point) => `${point.x},${point.y}`).join(' '),
  };
}
