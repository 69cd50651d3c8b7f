import { expect, test } from 'vitest';
import { namesIn, redact } from '../src/deletion/redact';

const details = ['Al', 'Al Fresco (Café)', '+59899123456', 'STP 4821', 'Пекарня', '.*', '', null];

test.for([
  ['Also, AL was late', 'Also, [removed] was late'],
  ['At al fresco cafe now', 'At [removed] now'],
  ['Call 099 123 456 or +598 99-123-456.', 'Call [removed] or [removed].'],
  ['Van stp-4821, not STP 48210', 'Van [removed], not STP 48210'],
  ['ПЕКАРНЯ закрыта', '[removed] закрыта'],
])('%s becomes %s', ([text, redacted]) => {
  expect(redact(text, details)).toBe(redacted);
});

test('details of the longest allowed length are found', () => {
  const long = Array.from({ length: 11 }, (_, index) => `${'abcdefghi'.repeat(22)}${index}`);
  expect(redact(`From ${long[10]} — on time`, long)).toBe('From [removed] — on time');
});

test('a first or last name alone is found, and initials and particles are left', () => {
  const said = 'Ines left a van. Ms Dijk, or Inés A. van Dijk';
  expect(redact(said, namesIn('Inés A. van Dijk'))).toBe('[removed] left a van. Ms [removed], or [removed]');
});
