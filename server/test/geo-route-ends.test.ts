import { describe, expect, test } from 'vitest';
import { loadTown } from './support/town';

describe('on a block', () => {
  const town = (tags) =>
    loadTown(
      `
      a---s-------t---b
      |               |
      d---------------c---e`,
      { ways: { astb: tags, bcda: {}, ce: {} } },
    );

  test('a route may start and end between two junctions', async () => {
    const { route, path } = await town({});
    expect([path('s', 't'), path('t', 's')]).toEqual(['st', 'ts']);
    expect(route('s', 't')).toMatchObject({ distanceKm: 0.2, durationMin: 1 });
  });

  test('a stop behind on a one-way street takes a trip round', async () => {
    const { route, path } = await town({ oneway: 'yes' });
    expect([path('t', 's'), route('t', 's').distanceKm]).toEqual(['tbcdas', 0.8]);
  });

  test('a vehicle goes on the way that it faces', async () => {
    const { path } = await town({});
    expect([path('t', 's', 265), path('t', 's', 80), path('t', 's', null)]).toEqual(['ts', 'tbcdas', 'ts']);
  });

  test('a route to where it starts is still a line', async () => {
    const route = (await town({ oneway: 'yes' })).route('s', 's');
    expect(route).toMatchObject({ distanceKm: 0, durationMin: 0, turns: [{ kind: 'arrive', point: 1 }] });
    expect(route.line).toHaveLength(2);
  });
});

test.for([{}, { 'addr:street': 'Main', 'addr:housenumber': '1' }])(
  'a corner (%j) is not served round the block for being nearer a one-way side street',
  async (tags) => {
    const { turns } = await loadTown(
      `
                                                                                  d-------------------------------c

                                                                                 x|
      s---------------------------------------------------------------------------a-------------------------------b`,
      {
        ways: { sab: { name: 'Main' }, bcd: {}, da: { name: 'Side', oneway: 'yes' } },
        nodes: { x: tags },
        scale: 0.3,
      },
    );
    expect(turns('s', 'x')).toEqual(['arrive Main']);
  },
);

test('a stop on a dual carriageway is reached on its own side', async () => {
  const carriageway = { name: 'Avenue', oneway: 'yes' };
  const { path } = await loadTown(
    `
                                x
    d---------------------------t-----------------------------c
    a-s-------------------------------------------------------b`,
    { ways: { asb: carriageway, ctd: carriageway, bc: {}, da: {} }, scale: 0.2 },
  );
  expect(path('s', 'x')).toBe('sbct');
});

test('a place is never on a motorway, though a vehicle may be', async () => {
  const { path } = await loadTown(
    `
    a------m------b-t
    c------e------d`,
    { ways: { amb: { highway: 'motorway' }, acedbt: {} } },
  );
  expect([path('m', 'd'), path('m', 'd', 90)]).toEqual(['ed', 'mbd']);
});

test('a street whose only way on leaves the map is still served', async () => {
  const { path } = await loadTown(
    `
    a---b---s---c---o
    e---f`,
    { ways: { baefb: {}, bsc: {}, co: { oneway: 'yes' } } },
  );
  expect([path('a', 's'), path('s', 'a', 90)]).toEqual(['abs', 'scsba']);
});

test('a place outside the area, or far from any road that leads there and back, gets no route', async () => {
  const { geo, points, route } = await loadTown(
    `
    a--b--c--d-------------------o
    e--f                        i-j`,
    { ways: { abcd: {}, aefb: {}, do: { oneway: 'yes' }, ij: {} } },
  );
  expect(route('a', 'i')).toEqual({ end: 'to', reason: 'no_road' });
  expect(route('o', 'a')).toEqual({ end: 'from', reason: 'no_road' });
  expect(geo.route(points.a, { lat: 1, lng: 1 })).toEqual({ end: 'to', reason: 'outside_area' });
  expect(geo.route({ lat: 1, lng: 1 }, points.a)).toEqual({ end: 'from', reason: 'outside_area' });
});
