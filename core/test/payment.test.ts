import { expect, test } from 'vitest';
import {
  describePayment,
  describePaymentToStaff,
  describePriceLines,
  paymentActions,
  priceTrip,
} from '../src';

test.for([
  ['wallet', 'unpaid', 'requested', 'Wallet payment refused', ['retry', 'change_method']],
  ['wallet', 'authorized', 'requested', 'Wallet, on hold', []],
  ['wallet', 'unpaid', 'cancelled', 'Nothing charged', []],
  ['wallet', 'unpaid', 'delivered', 'Payment due', ['settle']],
  ['wallet', 'paid', 'delivered', 'Paid from wallet', []],
  ['cash', 'unpaid', 'requested', 'Pay the driver at delivery', ['switch_to_wallet']],
  ['cash', 'unpaid', 'unassigned', 'Pay the driver at delivery', ['switch_to_wallet']],
  ['cash', 'unpaid', 'assigned', 'Pay the driver at delivery', []],
  ['cash', 'unpaid', 'delivered', 'Cash not received', ['settle']],
  ['cash', 'paid', 'delivered', 'Paid in cash', []],
  ['cash', 'refunded', 'delivered', 'Refunded to wallet', []],
  ['invoice', 'unpaid', 'requested', 'Invoiced after delivery', ['switch_to_wallet']],
  ['invoice', 'unpaid', 'in_transit', 'Invoiced after delivery', []],
  ['invoice', 'unpaid', 'delivered', 'Invoice open', ['settle']],
  ['invoice', 'unpaid', 'cancelled', 'Nothing charged', []],
  ['invoice', 'paid', 'delivered', 'Invoice paid', []],
])('%s, %s and %s reads “%s”', ([paymentMethod, paymentStatus, status, text, actions]) => {
  const order = { paymentMethod, paymentStatus, status };
  expect([describePayment(order), paymentActions(order)]).toEqual([text, actions]);
});

test('staff are not asked to pay the driver', () => {
  const order = { paymentMethod: 'cash', paymentStatus: 'unpaid' };
  expect(describePaymentToStaff({ ...order, status: 'in_transit' })).toBe('Cash at delivery');
  expect(describePaymentToStaff({ ...order, status: 'delivered' })).toBe('Cash not received');
});

test('the surcharge has a line only for frozen cargo', () => {
  const linesFor = (tempClass) =>
    describePriceLines(priceTrip({ base: '18.00', perKm: '1.40' }, 4.9, tempClass), {
      distanceKm: 4.9,
      currency: 'USD',
    });
  const fare = [
    { label: 'Base fare', amount: '18.00' },
    { label: '4.9 km × $1.40', amount: '6.86' },
  ];
  expect(linesFor('chilled')).toEqual(fare);
  expect(linesFor('frozen')).toEqual([...fare, { label: 'Frozen surcharge, 15 %', amount: '3.73' }]);
});
