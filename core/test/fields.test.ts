import { describe, expect, test } from 'vitest';
import {
  amountField,
  cargoInput,
  emailField,
  expiryField,
  parseOrderNumber,
  phoneField,
  plateField,
  signInCodeField,
  temperatureField,
  weightField,
} from '../src';

const problemOf = (field, typed) => field.safeParse(typed).error?.issues[0].message;

test('an e-mail address is the same in any case and spacing', () => {
  expect(emailField.parse(' Ana.Diaz@Example.COM ')).toBe('ana.diaz@example.com');
  expect(problemOf(emailField, 'a@example.com\nBcc: b@example.com')).toMatch(/e-mail address like/);
});

test('a date with a two-digit year is told so', () => {
  const expiry = expiryField('Pick a day');
  expect(problemOf(expiry, '0029-03-01')).toMatch(/year, and give it in full/);
  expect(expiry.safeParse('').error.issues).toMatchObject([{ message: 'Pick a day' }]);
});

describe('phone numbers', () => {
  test.each([
    '+598 99 123 456',
    '(+598) 99-123-456',
    '00598 99123456',
    '099 123 456',
    '\u202a+598 99\u00a0123\u2011456\u202c',
  ])('%s', (typed) => expect(phoneField.parse(typed)).toBe('+59899123456'));

  test.each(['12345', '', 'call 099 123 456'])('"%s" gets a valid example', (typed) => {
    const example = problemOf(phoneField, typed).match(/\+[\d ]+/)[0];
    expect(phoneField.safeParse(example).success).toBe(true);
  });
});

test.each(['123 456', '123456 ', '123-456'])('the code "%s" is accepted', (typed) => {
  expect(signInCodeField.parse(typed)).toBe('123456');
});

describe('numbers', () => {
  test.each([
    ['500', 500],
    [' 500 kg', 500],
    ['500KG', 500],
    ['500.5', 500.5],
    ['500,5', 500.5],
    ['0,500', 0.5],
    ['1 200', 1200],
    ['1\u202f200,5', 1200.5],
    [1.2, 1.2],
  ])('weight %s', (typed, kg) => expect(weightField.parse(typed)).toBe(kg));

  test.each(['', '0', '-5', '1e3', 'abc', '.', '1,2,3', '12 34', null])('weight "%s" is refused', (typed) => {
    expect(problemOf(weightField, typed)).toMatch(/weight/);
  });

  test.each(['1,200', '1.200'])('%s offers both readings', (typed) => {
    expect(problemOf(weightField, typed)).toContain('1200 or 1.2');
    expect(problemOf(amountField, typed)).toContain('1200 or 1.2');
  });

  test.each(['1,200.50', '1.200,50', '$1200.5', '1 200,50'])('amount %s', (typed) => {
    expect(amountField.parse(typed)).toBe('1200.50');
  });

  test('an amount is never rounded silently', () => {
    expect(problemOf(amountField, '10.0049')).toBe('Use 2 decimals at most');
  });

  test.each(['-18', '−18', '–18', '-18,0', '-18 °C', '-18ºC', '- 18 ℃'])('temperature %s', (typed) => {
    expect(temperatureField.parse(typed)).toBe(-18);
  });

  test('zero is a temperature and an empty field is not', () => {
    expect(temperatureField.parse('-0')).toBe(0);
    expect(problemOf(temperatureField, '')).toMatch(/Enter the temperature/);
    expect(problemOf(temperatureField, '-180')).toMatch(/typing slip/);
  });
});

describe('free text', () => {
  const { description } = cargoInput.shape;

  test('is counted in characters', () => {
    expect(description.parse('🧊'.repeat(300))).toHaveLength(600);
    expect(problemOf(description, 'a'.repeat(301))).toBe('Use 300 characters at most');
    expect(problemOf(description, '  \u200b ')).toBe('Say what the cargo is');
  });

  test.each(["O'Brien & Sons <b>", '=1+1', '100%_', 'مطعم النور', 'Пекарня', 'two\nlines'])(
    'keeps %s',
    (typed) => expect(description.parse(typed)).toBe(typed),
  );

  test.each(['a\u0000b', 'a\ud800b'])('refuses what cannot be stored', (typed) => {
    expect(problemOf(description, typed)).toMatch(/unprintable/);
  });
});

test.each(['10482', 'fl-10482', '#FL 10482'])('order number %s', (typed) => {
  expect(parseOrderNumber(typed)).toBe(10482);
});

test.each(['stp-4821', 'STP 4821', 'stp4821', 'S T P 48-21'])('plate %s', (typed) => {
  expect(plateField.parse(typed)).toBe('STP 4821');
});
