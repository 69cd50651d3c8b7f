import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PinMap } from '../src/components/map/PinMap';

jest.mock('../src/components/map/MapSurface', () => ({ MapSurface: 'MapSurface' }));
jest.mock('../src/components/map/StopPin', () => ({ StopSign: 'StopSign' }));
jest.mock('../src/components/map/use-area', () => ({ useArea: () => [] }));
jest.useFakeTimers();

test('the pin follows a double tap, which Android’s map does not report as the user’s', () => {
  const [start, tapped] = [
    { lat: -34.9, lng: -56.2 },
    { lat: -34.8, lng: -56.1 },
  ];
  const onSettle = jest.fn();
  render(<PinMap end="pickup" center={start} onSettle={onSettle} />);
  const map = screen.UNSAFE_getByType('MapSurface');
  function moveTo(point) {
    fireEvent(map, 'move', point, false);
    act(() => jest.advanceTimersByTime(300));
  }

  moveTo({ lat: 0, lng: 0 });
  fireEvent(map, 'touchStart');
  moveTo(tapped);
  expect(onSettle.mock.calls).toEqual([[start], [tapped]]);
});
