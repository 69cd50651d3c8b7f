import { expect, test } from 'vitest';
import { MINUTE, plotTemperatures } from '../src';

const BOX = { left: 0, right: 100, top: 0, bottom: 100 };

function plot(tempClass, byMinute) {
  const readings = Object.entries(byMinute).map(([minute, valueC]) => ({
    id: minute,
    valueC,
    at: new Date(minute * MINUTE).toISOString(),
  }));
  return plotTemperatures({ tempClass, readings }, BOX);
}

test('readings are spaced by their times, and a lone one is centred', () => {
  expect(plot('chilled', { 0: 2, 10: 3, 40: 4 }).points.map(({ x }) => x)).toEqual([0, 25, 100]);
  expect(plot('chilled', { 5: 2 }).points[0].x).toBe(50);
});

test.for([
  ['chilled', [0, 5, -0.1, 5.1, 60], [true, true, false, false, false]],
  ['frozen', [-18, -60, -17.9], [true, true, false]],
])('a %s reading is drawn in the band only if it is in range', ([tempClass, values, expected]) => {
  const { band, points } = plot(tempClass, values);
  expect(points.map(({ inRange }) => inRange)).toEqual(expected);
  expect(points.map(({ y }) => y >= band.y && y - band.y <= band.height)).toEqual(expected);
  expect(points.every(({ y }) => y > BOX.top && y < BOX.bottom)).toBe(true);
});
