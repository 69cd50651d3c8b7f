import { dispatchRoutes, paymentRoutes, subtractMoney } from '@frostlane/core';
import { BARE_MAPS, expect, test } from '../support/fixtures';
import { offersOnly, openOrder, rowOf } from '../support/orders';

test.use(BARE_MAPS);

test('a short wallet is topped up for one order, another goes on invoice, and the invoice is settled', async ({
  carrier,
  openPhone,
}) => {
  const [customer, driver] = [await carrier.customer({ wallet: '10.00' }), await carrier.driver()];
  const invoiced = await carrier.book(customer, { paymentMethod: 'wallet', reference: 'PO-77' });
  const retried = await carrier.book(customer, { paymentMethod: 'wallet' });
  const price = retried.priceQuote;
  const short = `Your wallet is $${subtractMoney(price, '10.00')} short`;
  const phone = await openPhone(customer, { permissions: ['clipboard-read', 'clipboard-write'] });

  await openOrder(phone, invoiced);
  await offersOnly(phone, ['retry', 'changeMethod', 'cancel']);
  await phone.tap('Change method');
  await phone.tap(/^Invoice/);
  await phone.look('order-change-method');
  await phone.tap('Pay by invoice');
  await phone.sees('Invoiced after delivery');
  await offersOnly(phone, ['pay', 'cancel']);
  await phone.tap('Pay from wallet');
  await phone.tap('Pay now');
  await phone.sees(`${short}. Top it up and try again`);
  await phone.tap('Not now');
  await phone.tap('Back');

  await rowOf(phone, retried).click();
  await phone.sees(short);
  await phone.tap('Retry');
  await phone.sees(`${short}. Top it up and try again`);
  await phone.look('order-refused');

  await phone.tap('Top up');
  const { transferReference, topUpInstructions } = await customer.call(paymentRoutes.wallet);
  await phone.sees(topUpInstructions);
  await phone.tap('Copy the reference');
  await phone.sees('Reference copied');
  expect(await phone.evaluate(() => navigator.clipboard.readText())).toBe(transferReference);
  await carrier.credit(customer, '1200.00');
  await phone.sees('$1,210.00');
  await phone.sees('+$1,200.00');

  await carrier.drive(driver, invoiced);
  await phone.sees(`$${subtractMoney('200.00', price)} of $200.00 credit left`);
  await expect(rowOf(phone, invoiced)).toContainText('PO-77');
  await phone.look('wallet');
  await rowOf(phone, invoiced).click();
  await phone.sees('Invoice open');
  await phone.tap(`Pay $${price}`);
  await phone.tap('Pay now');
  await phone.sees('Paid from wallet');
  await offersOnly(phone, ['rate', 'bookAgain', 'share']);
  await phone.tap('Back');
  await phone.sees('$200.00 of $200.00 credit left');
  await phone.text('+$10.00').scrollIntoViewIfNeeded();
  await phone.look('wallet-history');
  await phone.tap('Back');

  await phone.sees('Your wallet now covers this order');
  await phone.seesNo(/short/);
  await phone.tap('Retry');
  await phone.sees('Wallet, on hold');
  expect(await customer.call(paymentRoutes.wallet)).toMatchObject({ held: price });
  expect((await driver.call(dispatchRoutes.offers)).items).toMatchObject([{ id: retried.id }]);
});
