import { render, screen } from '@testing-library/react-native';
import { Text } from '../src/components/Text';

test.each([
  'Cargo too warm: 9.0~°C',
  'Frozen is −18~°C or colder, and chilled is 0~to~5~°C.',
  'Load 11,500.5~kg · 16~pallets',
  'Drop-off · 2.6~km · 7~min, then 900~m',
  'Location last updated 3~min ago',
  'Frozen surcharge, 15~%',
  'Licence ends 19~Jan~2027',
  'Erased within 30~days',
  'Enter a phone number like +598~94~231~234',
  'Dock 3 main gate, 2 small vans',
])('a figure is drawn with no-break spaces, and nothing else is: %s', (marked) => {
  render(<Text>{marked.replaceAll('~', ' ')}</Text>);
  expect(screen.toJSON().children).toEqual([marked.replaceAll('~', '\u00a0')]);
});

test('a text in several parts is bound too', () => {
  const left = '1.9 km to go';
  render(<Text>Live · {left}</Text>);
  expect(screen.toJSON().children.join('')).toBe('Live · 1.9\u00a0km to go');
});
