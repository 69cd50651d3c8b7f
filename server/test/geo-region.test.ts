import { geoRoutes, metresBetween, routeLengthM, toLatLng } from '@frostlane/core';
import { VectorTile } from '@mapbox/vector-tile';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import fc from 'fast-check';
import { PbfReader } from 'pbf';
import { describe, expect } from 'vitest';
import { BUNDLED_REGION, loadRegion } from '../src';
import addresses from './data/addresses.json';
import pairs from './data/routes.json';
import { test as base } from './support/fixtures';

const geo = await loadRegion(BUNDLED_REGION);
const test = base.extend({ carrierOptions: { geo } });
const point = ([lat, lng]) => ({ lat, lng });

describe('search', () => {
  test('puts the right place first for 98 % of the sample queries', () => {
    const missed = addresses.filter((wanted) => {
      const [first] = geo.search(wanted.query);
      return !first || metresBetween(first, wanted) > 30;
    });
    expect(missed.length, JSON.stringify(missed)).toBeLessThanOrEqual(addresses.length * 0.02);
  });

  test.for([
    ['av 18 de julio 1235', 'Avenida 18 de Julio 1235'],
    ['1235 18 de Julio', 'Avenida 18 de Julio 1235'],
    ['dieciocho de julio 1.235', 'Avenida 18 de Julio 1235'],
    ['AVDA. 18 DE JULIO Nº1235 apto 301, 11100 Montevideo, Uruguay', 'Avenida 18 de Julio 1235'],
    ['ituzaingo 1447', 'Ituzaingó 1447'],
    ['ituzai 1447', 'Ituzaingó 1447'],
    ['Rivdavia 2165', 'Rivadavia 2165'],
    ['Ribadabia 2165', 'Rivadavia 2165'],
    ['Rivaadvia 2165', 'Rivadavia 2165'],
    ['luis a de herrera 1290', 'Avenida Luis Alberto de Herrera 1290'],
    ['colonia 1234 esq. yi', 'Colonia 1234'],
    ['18 de julio y ejido', 'Avenida 18 de Julio & Ejido'],
    ['ejido esquina 18 de julio', 'Ejido & Avenida 18 de Julio'],
    ['Rivera & Soca', 'Avenida General Rivera & Avenida Doctor Francisco Soca'],
    ['Horacio Quiroga y Calle F', 'Horacio Quiroga & Calle F'],
    ['rivera', 'Avenida General Rivera'],
    ['pocitos', 'Pocitos'],
    ['brasilero cafe', 'Café Brasilero'],
    ['restaurante facal', 'Facal'],
    ['mc donalds', "McDonald's"],
    ['frigorifico ka', 'Frigorífico Kali'],
  ])('reads "%s" as %s', ([text, label]) => {
    expect(geo.search(text)[0]).toMatchObject({ label, approximate: false });
  });

  test.for([
    '-34.9057, -56.2047',
    ' −34,9057  −56,2047 ',
    '(-34.9057,-56.2047)',
    '-56.2047, -34.9057',
    '34.9057° S, 56.2047° W',
    `34°54'20.5"S 56°12'16.9"W`,
    'https://maps.example.com/place/@-34.9057,-56.2047,17z',
  ])('reads %s as a point', (text) => {
    expect(metresBetween(geo.search(text)[0], { lat: -34.9057, lng: -56.2047 })).toBeLessThan(2);
  });

  test('gives the nearest number on the same side, marked approximate, for one that the map lacks', () => {
    expect(geo.search('ituzaingo 1449')[0]).toMatchObject({ label: 'Ituzaingó 1447', approximate: true });
  });

  test('tells twins apart by street and neighbourhood, and picks one by either', () => {
    const twins = geo.search('tienda inglesa').filter(({ label }) => label === 'Tienda Inglesa');
    expect(twins.length).toBeGreaterThan(3);
    expect(new Set(twins.map(({ detail }) => detail)).size).toBe(twins.length);
    expect(geo.search('tienda inglesa pocitos')[0].detail).toBe('Juan Benito Blanco 966, Pocitos');
    expect(geo.search('tienda inglesa schroeder')[0].detail).toBe(
      'Doctor Alejandro Schroeder 6436, Carrasco',
    );
  });

  test.for(['', ' ,.- ', '🙂', 'zzzz qqqq 1235', '51.5074, -0.1278'])('finds nothing for "%s"', (text) => {
    expect(geo.search(text)).toEqual([]);
  });

  test('answers any text with at most eight whole places', () => {
    const word = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('colonia', 'y', 'bis', '18', '9'.repeat(30)),
    );
    fc.assert(
      fc.property(fc.array(word), (words) => {
        const { items } = geoRoutes.search.response.parse({ items: geo.search(words.join(' ')), next: null });
        expect(items.length).toBeLessThanOrEqual(8);
      }),
    );
  });
});

test('a pin is named after the business, door or street at it, and stays where it was dropped', () => {
  const atCafe = { lat: -34.90567, lng: -56.2047 };
  expect(geo.reverse(atCafe)).toEqual({
    ...atCafe,
    label: 'Café Brasilero',
    detail: 'Ituzaingó 1447, Ciudad Vieja',
    approximate: false,
  });
  expect(geo.reverse(geo.search('Rivadavia 2165')[0])).toMatchObject({
    label: 'Rivadavia 2165',
    approximate: false,
  });
  expect(geo.reverse({ lat: -34.93, lng: -56.1 })).toMatchObject({
    label: '-34.93000, -56.10000',
    approximate: true,
  });
});

describe('routes', () => {
  test('95 % are between the shortest and a tenth over the quickest reference', () => {
    const strays = pairs.filter(({ from, to, shortestKm, quickestKm }) => {
      const { distanceKm } = geo.route(point(from), point(to));
      return !(distanceKm >= 0.98 * shortestKm && distanceKm <= 1.1 * quickestKm);
    });
    expect(strays.length, JSON.stringify(strays)).toBeLessThanOrEqual(pairs.length * 0.05);
  });

  test('the line, distance, time and turns of each agree', () => {
    for (const { from, to } of pairs) {
      const { line, turns, distanceKm, durationMin } = geo.route(point(from), point(to));
      expect(metresBetween(toLatLng(line[0]), point(from))).toBeLessThan(300);
      expect(metresBetween(toLatLng(line.at(-1)), point(to))).toBeLessThan(300);
      expect(Math.abs(routeLengthM({ line }) - distanceKm * 1000)).toBeLessThan(51);
      expect((distanceKm / durationMin) * 60).toSatisfy((kmh) => kmh > 12 && kmh < 45);
      const points = turns.map((turn) => turn.point);
      expect(points).toEqual([...new Set(points)].sort((a, b) => a - b));
      expect(turns.at(-1)).toMatchObject({ kind: 'arrive', point: line.length - 1 });
    }
  });
});

test('the API searches, routes from a heading, and says why a place has no route', async ({ carrier }) => {
  const { call } = await carrier.customer();
  const find = async (q) =>
    (await call(geoRoutes.search, { q })).items.map(({ lat, lng }) => `${lat},${lng}`)[0];
  const [from, to] = [await find('frigorifico kali'), await find('tienda inglesa schroeder')];
  expect((await call(geoRoutes.route, { from, to })).distanceKm).toSatisfy((km) => km >= 12 && km <= 13);

  const onAvenue = await find('18 de julio 1235');
  for (const [heading, eastward] of [
    [90, 1],
    [270, -1],
  ]) {
    const { line } = await call(geoRoutes.route, { from: onAvenue, to, heading });
    expect(Math.sign(line[1][0] - line[0][0])).toBe(eastward);
  }

  const refusal = (route, args) => call(route, args).catch(({ fields }) => fields);
  expect(await refusal(geoRoutes.route, { from: '51.5,0', to })).toEqual({
    from: expect.stringContaining('outside Montevideo'),
  });
  expect(await refusal(geoRoutes.route, { from, to: '-34.93,-56.1' })).toEqual({
    to: expect.stringContaining('No road'),
  });
  expect(await refusal(geoRoutes.reverse, { at: '51.5,0' })).toEqual({
    at: expect.stringContaining('outside Montevideo'),
  });
});

test('anyone may fetch the map, whose tiles come from where its style did', async ({ carrier }) => {
  const style = await (await fetch(`${carrier.url}/map/style.json`)).json();
  const {
    tiles: [template],
    attribution,
  } = style.sources.region;
  expect(validateStyleMin(style)).toEqual([]);
  expect(attribution).toContain('OpenStreetMap');
  expect(new URL(template).origin).toBe(carrier.url);

  const fetchTile = (address) => fetch(template.replace('{z}/{x}/{y}', address));
  const centre = await fetchTile('14/5634/9889');
  const { layers } = new VectorTile(new PbfReader(await centre.arrayBuffer()));
  expect(Object.keys(layers)).toEqual(expect.arrayContaining(['ground', 'streets', 'avenues', 'districts']));
  expect(centre.headers.get('cache-control')).toMatch(/public, max-age/);
  const others = await Promise.all(['14/0/0', '15/0/0', '2/4/0', 'a/b/c'].map(fetchTile));
  expect(others.map(({ status }) => status)).toEqual([204, 400, 400, 400]);
});
