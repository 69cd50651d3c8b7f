import { type Area, between, toLngLat } from '@frostlane/core';
import { colors } from '@frostlane/core/theme';
import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { LayerName } from './layers';
import { LAST_ZOOM } from './tiles';

const PAINT = { land: '#EDF0F5', green: '#D7EBDA', water: '#CFE2F5', sand: '#F4F0E1', kerb: '#D3D9E5' };
const CREDIT =
  '<a href="https://www.openstreetmap.org/copyright" target="_blank">© OpenStreetMap contributors</a>';

type Width = number | ExpressionSpecification;

/** From the widths in pixels at zooms 10, 13, 15 and 18. */
const widening = (far: Width, city: Width, near: Width, close: Width): ExpressionSpecification => [
  'interpolate',
  ['exponential', 1.4],
  ['zoom'],
  10,
  far,
  13,
  city,
  15,
  near,
  18,
  close,
];

const byClass = (secondary: number, tertiary: number, other: number): ExpressionSpecification => [
  'match',
  ['get', 'class'],
  'secondary',
  secondary,
  'tertiary',
  tertiary,
  other,
];

const line = (id: string, layer: LayerName, color: string, width: Width): LayerSpecification => ({
  id,
  type: 'line',
  source: 'region',
  'source-layer': layer,
  layout: { 'line-cap': 'round', 'line-join': 'round' },
  paint: { 'line-color': color, 'line-width': width },
});

const names = (
  layer: LayerName,
  shown: Pick<SymbolLayerSpecification, 'minzoom' | 'maxzoom' | 'filter'>,
  layout: SymbolLayerSpecification['layout'] = { 'symbol-placement': 'line', 'symbol-spacing': 400 },
): LayerSpecification => ({
  id: `${layer}-names`,
  type: 'symbol',
  source: 'region',
  'source-layer': layer,
  ...shown,
  layout: {
    'text-field': ['get', 'name'],
    'text-font': ['Poppins'],
    'text-size': 11,
    'text-padding': 8,
    ...layout,
  },
  paint: { 'text-color': colors.muted, 'text-halo-color': colors.white, 'text-halo-width': 1.2 },
});

const LAYERS: LayerSpecification[] = [
  { id: 'land', type: 'background', paint: { 'background-color': PAINT.land } },
  {
    id: 'ground',
    type: 'fill',
    source: 'region',
    'source-layer': 'ground',
    layout: { 'fill-sort-key': ['match', ['get', 'class'], 'water', 1, 0] },
    paint: {
      'fill-color': ['match', ['get', 'class'], 'water', PAINT.water, 'sand', PAINT.sand, PAINT.green],
    },
  },
  line('streams', 'streams', PAINT.water, widening(0.5, 1.5, 3, 8)),
  line('lanes', 'lanes', colors.white, widening(0, 0.5, 2, 9)),
  line(
    'streets',
    'streets',
    colors.white,
    widening(byClass(1.2, 0.8, 0.4), byClass(4, 3, 2), byClass(10, 8, 6), byClass(34, 30, 24)),
  ),
  line('avenue-kerbs', 'avenues', PAINT.kerb, widening(3.4, 9, 15, 45)),
  line('avenues', 'avenues', colors.white, widening(2.2, 7, 13, 42)),
  names('lanes', { minzoom: 16.5 }),
  names('streets', { minzoom: 15 }),
  names('avenues', { minzoom: 14 }),
  names(
    'districts',
    { minzoom: 12.5, maxzoom: 15.5, filter: ['>=', ['get', 'spread'], ['step', ['zoom'], 1, 14, 0]] },
    {
      'text-transform': 'uppercase',
      'text-size': 9.5,
      'text-letter-spacing': 0.12,
      'text-max-width': 8,
      'text-padding': 28,
    },
  ),
];

/** It names no glyphs, so labels are drawn in the Poppins that the page has loaded. */
export const mapStyle = ({ name, southWest, northEast }: Area, tileUrl: string): StyleSpecification => ({
  version: 8,
  name,
  center: toLngLat(between(southWest, northEast, 0.5)),
  zoom: 11,
  sources: {
    region: {
      type: 'vector',
      tiles: [tileUrl],
      maxzoom: LAST_ZOOM,
      bounds: [...toLngLat(southWest), ...toLngLat(northEast)],
      attribution: CREDIT,
    },
  },
  layers: LAYERS,
});
