import { describe, expect, test } from 'vitest';
import { loadTown } from './support/town';

describe('a direct road beside a way round', () => {
  const town = (direct, middle) =>
    loadTown(
      `
      s---a---m---b---t
          |       |
          c-------d`,
      { ways: { sa: {}, amb: direct, bt: {}, acdb: {} }, nodes: { m: middle } },
    );
  const [DIRECT, ROUND, DIRECT_BACK, ROUND_BACK] = ['sambt', 'sacdbt', 'tbmas', 'tbdcas'];

  test.for([
    [{}, DIRECT, DIRECT_BACK],
    [{ oneway: 'yes' }, DIRECT, ROUND_BACK],
    [{ oneway: '-1' }, ROUND, DIRECT_BACK],
    [{ oneway: 'reversible' }, ROUND, ROUND_BACK],
    [{ highway: 'motorway' }, DIRECT, ROUND_BACK],
    [{ 'hgv:forward': 'no' }, ROUND, DIRECT_BACK],
  ])('%j is driven only the ways that it runs', async ([tags, there, back]) => {
    const { path } = await town(tags);
    expect([path('s', 't'), path('t', 's')]).toEqual([there, back]);
  });

  test.for([
    { access: 'private' },
    { motor_vehicle: 'no' },
    { hgv: 'no' },
    { access: 'yes', goods: 'no' },
    { access: 'bus' },
    { highway: 'footway' },
    { highway: 'pedestrian' },
    { highway: 'construction' },
    { maxweight: '7,5' },
    { maxweight: '3500 kg' },
    { maxheight: '3.2' },
    { maxheight: `11'6"` },
    { maxwidth: '2 m' },
    { maxlength: '8' },
    { maxspeed: '5' },
  ])('%j is avoided', async (tags) => {
    expect((await town(tags)).path('s', 't')).toBe(ROUND);
  });

  test.for([
    { access: 'no', hgv: 'designated' },
    { access: 'permissive' },
    { maxweight: '40' },
    { maxheight: 'default' },
    { maxheight: `14'0"` },
  ])('%j is used', async (tags) => {
    expect((await town(tags)).path('s', 't')).toBe(DIRECT);
  });

  test.for([
    { access: 'destination' },
    { hgv: 'delivery' },
    { highway: 'pedestrian', motor_vehicle: 'delivery' },
    { maxweight: '3.5', 'maxweight:conditional': 'none @ destination' },
  ])('%j leads to a stop on it, but is no way through', async (tags) => {
    const { path } = await town(tags);
    expect([path('s', 'm'), path('s', 't')]).toEqual(['sam', ROUND]);
  });

  test.for([
    [{ barrier: 'bollard' }, ROUND],
    [{ barrier: 'gate', access: 'private' }, ROUND],
    [{ barrier: 'gate', locked: 'yes' }, ROUND],
    [{ barrier: 'height_restrictor', maxheight: '2.1' }, ROUND],
    [{ barrier: 'gate' }, DIRECT],
    [{ barrier: 'toll_booth' }, DIRECT],
    [{ barrier: 'bollard', hgv: 'yes' }, DIRECT],
  ])('with %j on it, the route is %s', async ([tags, expected]) => {
    expect((await town({}, tags)).path('s', 't')).toBe(expected);
  });

  test('both sides of a barrier can be reached', async () => {
    const { path } = await town({}, { barrier: 'bollard' });
    expect([path('s', 'm'), path('t', 'm')]).toEqual(['sam', 'tbm']);
  });
});

test('a main road beats a side street that is a little shorter', async () => {
  const drawing = `
    s-a-------------------------------------------------b-t
          c-----------------------------------------d`;
  const town = (highway) => loadTown(drawing, { ways: { sabt: {}, acdb: { highway } } });
  expect((await town('primary')).path('s', 't')).toBe('sacdbt');
  expect((await town('residential')).path('s', 't')).toBe('sabt');
});

test('one turn beats a zigzag that is a little shorter', async () => {
  const { path } = await loadTown(
    `
    s-a-------b
       c--d   |
           e--f
              t`,
    { ways: { sabft: {}, ac: {}, cd: {}, de: {}, ef: {} } },
  );
  expect(path('s', 't')).toBe('sabft');
});

describe('turn restrictions', () => {
  const town = (...signs) =>
    loadTown(
      `
            n-----p
            t     |
      s-----a-----b
            u     |
            v-----w`,
      {
        ways: { sa: {}, atn: {}, ab: {}, auv: {}, npbwv: {} },
        relations: signs.map(({ to, ...tags }) => ({
          from: 'sa',
          via: 'a',
          to,
          tags: { type: 'restriction', ...tags },
        })),
      },
    );

  test('a banned turn is made by going round, and binds nobody else', async () => {
    const { path } = await town({ restriction: 'no_left_turn', to: 'atn' });
    expect([path('s', 'n'), path('s', 'u'), path('b', 't'), path('t', 's')]).toEqual([
      'sabpn',
      'sau',
      'bat',
      'tas',
    ]);
  });

  test('"straight on only" bans both turns', async () => {
    const { path } = await town({ restriction: 'only_straight_on', to: 'ab' });
    expect([path('s', 'n'), path('s', 'v')]).toEqual(['sabpn', 'sabwv']);
  });

  test.for([
    [{ 'restriction:hgv': 'no_left_turn', to: 'atn' }, 'sabpn'],
    [{ restriction: 'no_left_turn', except: 'psv;bicycle', to: 'atn' }, 'sabpn'],
    [{ restriction: 'no_left_turn', except: 'psv; hgv', to: 'atn' }, 'satn'],
    [{ 'restriction:bus': 'no_left_turn', to: 'atn' }, 'satn'],
    [{ restriction: 'no_right_turn', to: 'missing' }, 'satn'],
  ])('under %j the route is %s', async ([sign, expected]) => {
    expect((await town(sign)).path('s', 'n')).toBe(expected);
  });

  test('"straight on only" still binds where the road ahead is off the map', async () => {
    const { path } = await town({ restriction: 'only_straight_on', to: 'missing' });
    expect(path('s', 'n')).toBe('atn');
  });

  test('a ban through another way binds only those who come from its start', async () => {
    const oneway = { oneway: 'yes' };
    const { path } = await loadTown(
      `
              x
      e-s-----a-----c
      f-t-----b-----d
              y`,
      {
        ways: { fesa: oneway, acdb: oneway, btf: oneway, xa: {}, ab: {}, by: {} },
        relations: [
          { from: 'fesa', via: 'ab', to: 'btf', tags: { type: 'restriction', restriction: 'no_u_turn' } },
        ],
      },
    );
    expect([path('s', 't'), path('s', 'y'), path('x', 't')]).toEqual(['sacdbt', 'saby', 'xabt']);
  });
});

test('a way is cut where the file lacks one of its nodes', async () => {
  const { path } = await loadTown(
    `
    s---a   b---t
    c-----------d`,
    { ways: { saZbt: {}, scdt: {} } },
  );
  expect(path('a', 'b')).toBe('ascdtb');
});
