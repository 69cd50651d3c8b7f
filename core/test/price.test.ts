import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney, priceTrip } from '../src';

test('a chilled trip costs the base plus the distance', () => {
  expect(priceTrip({ base: '18.00', perKm: '1.40' }, 12, 'chilled').price).toBe('34.80');
});

test('the frozen surcharge is 15 % of base plus distance, rounded half up', () => {
  expect(priceTrip({ base: '32.00', perKm: '2.10' }, 1, 'frozen')).toMatchObject({
    frozenSurcharge: '5.12',
    price: '39.22',
  });
});

test('the price equals a calculation in whole cents', () => {
  const money = (cents) => `${cents / 100n}.${String(cents % 100n).padStart(2, '0')}`;
  const upTo = (max) => fc.bigInt({ min: 0n, max });
  fc.assert(
    fc.property(
      upTo(10_000_000n),
      upTo(100_000n),
      upTo(20_000n),
      fc.boolean(),
      (base, perKm, tenths, frozen) => {
        const fare = base + (perKm * tenths + 5n) / 10n;
        const total = fare + (frozen ? (fare * 15n + 50n) / 100n : 0n);
        const tariff = { base: money(base), perKm: money(perKm) };
        expect(priceTrip(tariff, Number(tenths) / 10, frozen ? 'frozen' : 'chilled').price).toBe(
          money(total),
        );
      },
    ),
    { numRuns: 2000 },
  );
});

test.each([
  ['24.86', 'USD', '$24.86'],
  ['1234567.80', 'EUR', '€1,234,567.80'],
  ['-5.00', 'USD', '−$5.00'],
])('%s %s reads %s', (amount, currency, text) => expect(formatMoney(amount, currency)).toBe(text));
