import { Camera, LineLayer, MapView, MarkerView, ShapeSource, StyleURL } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Text, View } from 'react-native';
import { mapboxMap } from '../src/device/mapbox';

const { RNMBXModule } = NativeModules;
// Both platforms send these two, and the library's mock leaves them out.
Object.assign(RNMBXModule.EventTypes, { CameraChanged: 'CameraChanged', MapLoadingError: 'MapLoadingError' });

const CAMERA = { center: { lat: -34.9, lng: -56.2 }, zoom: 14 };
const LINE = [
  [-56.2, -34.9],
  [-56.1, -34.8],
];

const propsOf = (type) => screen.UNSAFE_getByType(type).props;
const tell = (event, ...details) => act(() => propsOf(MapView)[event](...details));
const isPlain = () =>
  !propsOf(MapView).styleURL && JSON.parse(propsOf(MapView).styleJSON).layers.length === 1;

function draw(token, props = {}) {
  const { Canvas, Line, Marker } = mapboxMap(token);
  const map = (changes) => (
    <Canvas camera={CAMERA} moveMs={500} interactive online bottomInset={24} {...props} {...changes}>
      <Line id="route" line={LINE} color="black" width={5} />
      <Marker at={CAMERA.center} onTop>
        <Text>Van</Text>
      </Marker>
    </Canvas>
  );
  render(map());
  // Mapbox draws nothing until it has a size.
  fireEvent(screen.UNSAFE_getByType(View), 'layout', {
    nativeEvent: { layout: { width: 390, height: 370 } },
  });
  return (changes) => screen.rerender(map(changes));
}

beforeEach(() => jest.useFakeTimers().clearAllMocks());

test('it draws the line and the marker, with Mapbox’s marks on and its telemetry off', () => {
  draw('pk.sample');
  expect(RNMBXModule.setAccessToken).toHaveBeenCalledWith('pk.sample');
  expect(RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
  expect(propsOf(MapView)).toMatchObject({
    styleURL: StyleURL.Light,
    logoEnabled: true,
    attributionEnabled: true,
  });
  expect(propsOf(MapView).attributionPosition.bottom).toBeGreaterThan(24);
  expect(propsOf(Camera.type).defaultSettings).toEqual({ centerCoordinate: [-56.2, -34.9], zoomLevel: 14 });
  expect(propsOf(ShapeSource).shape.features[0].geometry.coordinates).toEqual(LINE);
  expect(propsOf(LineLayer)).toMatchObject({
    sourceID: 'route',
    style: { lineColor: 'black', lineWidth: 5 },
  });
  expect(propsOf(MarkerView)).toMatchObject({ coordinate: [-56.2, -34.9], allowOverlap: true });
});

test.each([undefined, ''])('with the token %p it draws on the plain style', (token) => {
  draw(token);
  expect(RNMBXModule.setAccessToken).toHaveBeenCalledWith(expect.stringMatching(/\S/));
  expect(isPlain()).toBe(true);
  expect(screen.getByText('Van')).toBeTruthy();
});

test.each([
  ['fails', () => tell('onMapLoadingError')],
  ['never comes', () => act(() => jest.advanceTimersByTime(8000))],
])('a style that %s gives way to the plain one, until the connection is back', (_, happen) => {
  const change = draw('pk.sample', { online: false });
  happen();
  tell('onDidFinishLoadingStyle');
  expect(isPlain()).toBe(true);
  expect(propsOf(ShapeSource).shape.features).toHaveLength(1);
  expect(screen.getByText('Van')).toBeTruthy();

  change({ online: true });
  expect(isPlain()).toBe(false);
});

test('a tile that fails leaves the style alone', () => {
  draw('pk.sample');
  tell('onDidFinishLoadingStyle');
  tell('onMapLoadingError');
  act(() => jest.advanceTimersByTime(60_000));
  expect(isPlain()).toBe(false);
});

test('it tells a pan from a move of its own', () => {
  const onMove = jest.fn();
  draw('pk.sample', { onMove });
  for (const isGestureActive of [false, true]) {
    tell('onCameraChanged', { properties: { center: [-56.1, -34.8] }, gestures: { isGestureActive } });
    expect(onMove).toHaveBeenLastCalledWith({ lat: -34.8, lng: -56.1 }, isGestureActive);
  }
});
