import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  boundsOfDay,
  dayIn,
  fitSignature,
  HOUR,
  jobsOverlap,
  MINUTE,
  readingDue,
  signaturePath,
  signatureSchema,
} from '../src';

const minute = (count) => new Date(count * MINUTE);

test.each([
  ['assigned', [], 5, null],
  ['at_pickup', [], 10, 'loading'],
  ['at_pickup', [5], 10, 'loading'],
  ['at_pickup', [10], 15, null],
  ['in_transit', [], 20, 'loading'],
  ['in_transit', [15], 44, null],
  ['in_transit', [15], 45, 'interval'],
  ['in_transit', [45, 15], 50, null],
  ['at_dropoff', [15, 55], 60, 'delivery'],
  ['at_dropoff', [15, 61], 62, null],
  ['at_dropoff', [15, 61], 91, 'interval'],
  ['delivered', [], 200, null],
])('%s with readings at minutes %j, at minute %d, asks for: %s', (status, readAt, now, occasion) => {
  const events = Object.entries({ assigned: 0, at_pickup: 10, in_transit: 20, at_dropoff: 60 })
    .filter(([, at]) => at <= now)
    .map(([reached, at]) => ({ status: reached, at: minute(at).toISOString() }));
  const readings = readAt.map((at) => ({ at: minute(at).toISOString() }));
  expect(readingDue({ status, events, readings }, minute(now))).toBe(occasion);
});

test('a job that runs late keeps its driver for longer', () => {
  const underWay = { scheduledAt: minute(0), startedAt: minute(0), durationMin: 40 };
  const next = { scheduledAt: minute(120), startedAt: null, durationMin: 10 };
  expect([50, 51].map((now) => jobsOverlap(underWay, next, minute(now)))).toEqual([false, true]);
});

test.each([
  ['America/Montevideo', '2027-03-01', '2027-03-01T03:00:00Z', 24],
  ['Europe/Helsinki', '2027-03-28', '2027-03-27T22:00:00Z', 23],
  ['Europe/Helsinki', '2027-10-31', '2027-10-30T21:00:00Z', 25],
  ['America/Santiago', '2024-09-08', '2024-09-08T04:00:00Z', 23],
])('in %s, %s starts at %s and lasts %d hours', (zone, day, startsAt, hours) => {
  const { start, end } = boundsOfDay(zone, day);
  expect([start, (end - start) / HOUR]).toEqual([new Date(startsAt), hours]);
  const onThatDay = [start - 1, +start, end - 1, +end].map((at) => dayIn(zone, new Date(at)) === day);
  expect(onThatDay).toEqual([false, true, true, false]);
});

test('a signature keeps its shape and its dots', () => {
  const drawn = [
    [
      [0, 0],
      [150.2, 75],
      [400, -9],
    ],
    [],
    [[30, 30]],
  ];
  expect(signaturePath(fitSignature(drawn, { width: 300, height: 100 }))).toBe('M0 0L300 150L600 0M60 60h0');
});

test('whatever is drawn on the pad makes a signature that the server takes', () => {
  const coordinate = fc.double({ min: -100, max: 900, noNaN: true });
  const stroke = fc
    .tuple(fc.nat(400), coordinate, coordinate)
    .map(([length, x, y]) => Array(length).fill([x, y]));
  fc.assert(
    fc.property(fc.array(stroke, { maxLength: 150, size: 'max' }), (drawn) => {
      expect(
        signatureSchema.safeParse(fitSignature(drawn, { width: 288, height: 160 })).error,
      ).toBeUndefined();
    }),
    { numRuns: 40 },
  );
});
