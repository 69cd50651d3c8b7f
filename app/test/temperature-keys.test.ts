import { nothingTyped, press } from '../src/screens/driver/active-job/temperature/keys';

test.each([
  ['frozen', '1 8 point 5', '−18.5'],
  ['frozen', 'sign 2', '2'],
  ['frozen', '1 erase erase 2 0', '−20'],
  ['chilled', 'point 1 sign', '−0.1'],
  ['chilled', '0', '0'],
  ['chilled', '0 0 4', '4'],
  ['chilled', '3 point point 2 7', '3.2'],
  ['chilled', '1 8 5', '185'],
])('on a %s load, the keys %s give %s', (tempClass, keys, typed) => {
  expect(keys.split(' ').reduce(press, nothingTyped(tempClass))).toBe(typed);
});
