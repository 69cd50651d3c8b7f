import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  DAY,
  freshnessOf,
  judgeFix,
  METRES_A_DEGREE,
  metresBetween,
  MINUTE,
  pingInput,
  placeOnRoute,
  pointAlong,
  RADIANS,
  routeLengthM,
  SECOND,
  splitRoute,
  toFix,
  toLngLat,
} from '../src';
import './seed';

const NOON = Date.parse('2047-03-05T12:00:00Z');
const iso = (ms) => new Date(NOON + ms).toISOString();
const spot = (east, north = 0) => ({
  lat: -34.9 + north / METRES_A_DEGREE,
  lng: -56.2 + east / METRES_A_DEGREE / Math.cos(34.9 * RADIANS),
});

test.each([
  [-5 * SECOND, { state: 'live' }],
  [60 * SECOND, { state: 'live' }],
  [60 * SECOND + 1, { state: 'stale', minutes: 1 }],
  [179 * SECOND, { state: 'stale', minutes: 2 }],
])('a position %i ms old is %o', (age, freshness) => {
  expect(freshnessOf({ at: iso(0) }, new Date(NOON + age))).toEqual(freshness);
});

test('no position yet is waiting, not stale', () => {
  expect(freshnessOf(null, new Date(NOON))).toEqual({ state: 'waiting' });
});

test.each([
  [-1, null],
  [undefined, null],
  [720, null],
  [1e-60, 0],
  [359.7, 0],
  [90.4, 90],
])('a heading of %s is read as %s', (heading, read) => {
  const ping = { orderId: crypto.randomUUID(), ...spot(0), heading, at: iso(0) };
  expect(pingInput.parse(ping).heading).toBe(read);
});

describe('fixes', () => {
  /** One arrives every 10 s. Each is at `east` metres, `age` old, from a clock that is `wrong`. */
  function outcomes(...fixes) {
    let trail = {};
    return fixes.map(({ east = 0, age = 0, wrong = 0, ...given }, index) => {
      const time = index * 10 * SECOND;
      const now = new Date(NOON + time);
      const ping = { ...spot(east), at: iso(time + wrong - age), sentAt: iso(time + wrong), ...given };
      const verdict = judgeFix(trail, toFix(ping, now), now);
      trail = verdict.trail;
      return verdict.fault ?? 'taken';
    });
  }
  const WILD = { east: 40_000 };

  test.each([
    [{ lat: 0, lng: 0 }, 'no_fix'],
    [{ age: 10 * MINUTE }, 'too_old'],
    [{ age: 10 * MINUTE, wrong: 10 * MINUTE }, 'too_old'],
    [{ age: 10 * SECOND }, 'not_newer'],
    [{ age: 15 * SECOND }, 'not_newer'],
    [{ east: 700 }, 'jump'],
    [WILD, 'jump'],
    [{ east: 690 }, 'taken'],
  ])('%o is %s, and the next true fix is taken', (fix, outcome) => {
    expect(outcomes({}, fix, { east: 200 })).toEqual(['taken', outcome, 'taken']);
  });

  test('a wild first fix gives way to the true ones', () => {
    expect(outcomes(WILD, {}, { east: 100 }, { east: 200 })).toEqual(['taken', 'jump', 'taken', 'taken']);
  });

  test('two wild fixes do not outweigh a trail, nor do wild ones between true ones', () => {
    const taken = outcomes({}, {}, WILD, WILD, {}, WILD).map((outcome) => outcome === 'taken');
    expect(taken).toEqual([true, true, false, false, true, false]);
  });

  test.each([DAY, -DAY])('a repeat from a clock that is %i ms off is still a repeat', (wrong) => {
    const repeat = { at: iso(wrong), sentAt: iso(wrong) };
    expect(outcomes(repeat, repeat, repeat, { wrong })).toEqual(['taken', 'not_newer', 'not_newer', 'taken']);
  });

  test('a clock that is put right mid-job is trusted again before the position goes stale', () => {
    const ahead = { wrong: DAY };
    expect(outcomes(ahead, ahead, ahead, {}, {}, {}).slice(3)).toEqual(['not_newer', 'not_newer', 'taken']);
  });

  test('a fix is never dated in the future', () => {
    expect(toFix({ ...spot(0), at: iso(DAY) }, new Date(NOON)).at).toBe(NOON);
  });
});

describe('a place on a route', () => {
  const routeThrough = (corners, turns = []) => ({
    distanceKm: 2,
    durationMin: 10,
    line: corners.map(([east, north]) => toLngLat(spot(east, north))),
    turns,
  });
  const corner = routeThrough(
    [
      [0, 0],
      [1000, 0],
      [1000, 0],
      [1000, 1000],
    ],
    [
      { kind: 'left', street: 'Rivera', point: 1 },
      { kind: 'arrive', street: null, point: 3 },
    ],
  );
  const thereAndBack = routeThrough([
    [0, 0],
    [1000, 0],
    [1000, 10],
    [0, 10],
  ]);
  const near = (metres) => expect.closeTo(metres, 0);

  test('gives what is left, the next turn and the point on the line', () => {
    const place = placeOnRoute(corner, spot(400, 20));
    expect(place).toMatchObject({
      travelledM: near(400),
      leftM: near(1600),
      leftMin: expect.closeTo(8),
      offRoute: false,
      nextTurn: { kind: 'left', street: 'Rivera', inM: near(600) },
      point: { heading: near(90) },
    });
    expect(metresBetween(place.point, spot(400))).toBeLessThan(0.5);
  });

  test('ends at the stop, and knows when the line is left', () => {
    expect(placeOnRoute(corner, spot(1000, 1020))).toMatchObject({
      leftM: 0,
      nextTurn: { kind: 'arrive', inM: 0 },
    });
    expect(placeOnRoute(corner, spot(400, 80)).offRoute).toBe(true);
  });

  test('keeps to its own side of a road that the route takes both ways', () => {
    expect(placeOnRoute(thereAndBack, spot(300, 8), 200).travelledM).toEqual(near(300));
    expect(placeOnRoute(thereAndBack, spot(290, 8), 300).travelledM).toEqual(near(290));
    expect(placeOnRoute(thereAndBack, spot(300, 2), 1600).travelledM).toEqual(near(1710));
    expect(placeOnRoute(thereAndBack, { ...spot(300, 2), heading: 270 }).travelledM).toEqual(near(1710));
  });

  test('on a tangled route, no near stretch is overlooked', () => {
    const anywhere = fc.tuple(fc.integer({ min: 0, max: 1500 }), fc.integer({ min: 0, max: 1500 }));
    const stride = fc.tuple(fc.integer({ min: -150, max: 150 }), fc.integer({ min: -150, max: 150 }));
    const strides = fc.array(stride, { minLength: 20, maxLength: 80, size: 'max' });
    fc.assert(
      fc.property(
        anywhere,
        strides,
        fc.nat(80),
        stride,
        fc.nat(9000),
        (start, moves, nth, off, previousM) => {
          const corners = [start];
          for (const [east, north] of moves)
            corners.push([corners.at(-1)[0] + east, corners.at(-1)[1] + north]);
          const [east, north] = corners[nth % corners.length];
          const vehicle = spot(east + off[0], north + off[1]);
          const alone = moves.map((_, from) =>
            placeOnRoute(routeThrough(corners.slice(from, from + 2)), vehicle),
          );
          const nearestM = Math.min(...alone.map(({ point }) => metresBetween(point, vehicle)));

          const { offRoute, point } = placeOnRoute(routeThrough(corners), vehicle, previousM);
          expect(offRoute).toBe(alone.every((place) => place.offRoute));
          // The last place may count for up to 25 m.
          expect(metresBetween(point, vehicle)).toBeLessThan(nearestM + 25.5);
        },
      ),
      { numRuns: 300 },
    );
  });

  test('a route of no length has nothing left', () => {
    expect(placeOnRoute(routeThrough([[0, 0]]), spot(5))).toMatchObject({ leftM: 0, leftMin: 0 });
  });

  test('any point along a route is placed where it is, and cuts the line there', () => {
    const anywhere = fc.integer({ min: -100, max: 2200 });
    fc.assert(
      fc.property(fc.constantFrom(corner, thereAndBack), anywhere, (route, metres) => {
        const held = Math.max(0, Math.min(routeLengthM(route), metres));
        expect(placeOnRoute(route, pointAlong(route, metres)).travelledM).toEqual(near(held));
        const { travelled, remaining } = splitRoute(route, metres);
        expect(routeLengthM({ line: travelled })).toEqual(near(held));
        expect(routeLengthM({ line: remaining })).toEqual(near(routeLengthM(route) - held));
        expect(Math.min(travelled.length, remaining.length)).toBeGreaterThan(1);
      }),
    );
  });
});
