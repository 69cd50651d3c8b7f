import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { expect, test } from 'vitest';
import { BUNDLED_REGION, loadRegion, StartupError } from '../src';
import { drawTown, loadTown, saveMap } from './support/town';

const bundled = await readFile(BUNDLED_REGION);

test.for([
  ['empty', Buffer.alloc(0)],
  ['a web page', Buffer.from('<!doctype html><title>Not found</title>')],
  ['cut short', bundled.subarray(0, 300_000)],
  ['damaged at its start', Buffer.from(bundled).fill(7, 4, 20)],
  ['damaged inside', Buffer.from(bundled).fill(7, 2000, 2100)],
  ['without roads', drawTown('a---b', { ways: { ab: { highway: 'footway' } } }).bytes],
])('a file that is %s stops start-up with its name', async ([, bytes]) => {
  const file = await saveMap(bytes);
  const error = await loadRegion(file).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(StartupError);
  expect(error.message).toContain(file);
});

test('a missing file stops start-up with its name', async () => {
  await expect(loadRegion('nowhere.osm.pbf')).rejects.toThrow('nowhere.osm.pbf: there is no such file');
});

test('the area is named after its largest town, or else its file', async () => {
  const nodes = {
    a: { place: 'village', name: 'Small', population: '300' },
    b: { place: 'town', name: 'Large', population: '9000' },
  };
  expect((await loadTown('a---b', { ways: { ab: {} }, nodes })).geo.area.name).toBe('Large');
  expect((await loadTown('a---b', { ways: { ab: {} } })).geo.area.name).toBe('Testville');
});

test('lists, ranges and suffixes of house numbers each lead to their door', async () => {
  const door = (numbers) => ({ 'addr:street': 'Große Straße', 'addr:housenumber': numbers });
  const { geo } = await loadTown('a--1--2--3--4--b', {
    ways: { ab: { name: 'Große Straße', 'name:da': 'Storegade' } },
    nodes: { 1: door('2,4;6 BIS'), 2: door('6'), 3: door('10-14'), 4: door('21b') },
  });
  const first = (number) => geo.search(`grosse str. ${number}`)[0];
  expect(['4', '6', '6bis', '12', '21 B'].map(first)).toMatchObject(
    ['4', '6', '6 BIS', '10-14', '21b'].map((number) => ({
      label: `Große Straße ${number}`,
      approximate: false,
    })),
  );
  expect(geo.search('storegade 4')[0].label).toBe('Große Straße 4');
  expect(first('25')).toMatchObject({ label: 'Große Straße 21b', approximate: true });
});

test('a real street at its nearest number beats a look-alike that has the number', async () => {
  const { geo } = await loadTown('a--1--b--2--c', {
    ways: { ab: { name: 'Colonia' }, bc: { name: 'Polonia' } },
    nodes: {
      1: { 'addr:street': 'Colonia', 'addr:housenumber': '10' },
      2: { 'addr:street': 'Polonia', 'addr:housenumber': '900' },
    },
  });
  expect(geo.search('colonia 900').map(({ label }) => label)).toEqual(['Colonia 10', 'Polonia 900']);
});

test('a park made of several ways is found, and drawn with its hole', async () => {
  const { geo } = await loadTown(
    `
    s-----------t
    a           b
        e   f
        h   g
    d           c`,
    {
      ways: { st: {}, abc: null, adc: null, efghe: null },
      relations: [
        {
          outer: ['abc', 'adc'],
          inner: 'efghe',
          tags: { type: 'multipolygon', leisure: 'park', name: 'Пекарня' },
        },
      ],
    },
  );
  expect(geo.search('пекар')).toMatchObject([{ label: 'Пекарня' }]);
  const park = new VectorTile(
    new PbfReader(gunzipSync(geo.tile({ z: 14, x: 8192, y: 8192 }))),
  ).layers.ground.feature(0);
  expect([park.properties.class, park.loadGeometry().length]).toEqual(['green', 2]);
});
