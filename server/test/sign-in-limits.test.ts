import { authRoutes, DAY, HOUR, MINUTE } from '@frostlane/core';
import { describe, expect } from 'vitest';
import { test } from './support/fixtures';

const phone = '+59899123456';
let strangers = 0;

async function askForCode(url, identity = { phone: `+598994${10000 + strangers++}` }, client = '') {
  const response = await fetch(url + authRoutes.start.path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...(client && { 'x-forwarded-for': client }) },
    body: JSON.stringify(identity),
  });
  return { status: response.status, ...(await response.json()) };
}

async function countSent(times, ask) {
  const answers = await Promise.all(Array.from({ length: times }, (_, index) => ask(index)));
  expect(answers.filter(({ status }) => status !== 200 && status !== 429)).toEqual([]);
  return answers.filter(({ status }) => status === 200).length;
}

test('an address gets ten codes in 15 minutes, across processes and however it is typed', async ({
  carrier,
}) => {
  const other = await carrier.addServer();
  const ask = (index) =>
    index % 2 ? askForCode(carrier.url, { phone }) : askForCode(other.url, { phone: '099 123 456' });
  expect(await countSent(16, ask)).toBe(10);
  expect(carrier.mailbox.letters.filter(({ to }) => to === phone)).toHaveLength(10);
  expect(await askForCode(carrier.url)).toMatchObject({ status: 200 });

  carrier.clock.skip(11 * MINUTE);
  expect(await ask(0)).toMatchObject({
    status: 429,
    code: 'too_many_codes',
    message: 'Too many codes were asked for. Try again in 4 minutes',
  });
  carrier.clock.skip(4 * MINUTE);
  expect(await ask(0)).toMatchObject({ status: 200 });
});

test('a refusal leaves the last code working', async ({ carrier }) => {
  for (let asked = 0; asked < 11; asked++) await askForCode(carrier.url, { phone });
  const code = carrier.mailbox.codeFor(phone);
  expect(await carrier.call(authRoutes.verify, { phone, code })).toHaveProperty('token');
});

test('an address gets fifty codes a day, and refused requests use none of them', async ({ carrier }) => {
  const sent = [];
  for (const pause of [0, HOUR, HOUR, HOUR, HOUR, HOUR, DAY - 5 * HOUR]) {
    carrier.clock.skip(pause);
    sent.push(await countSent(12, () => askForCode(carrier.url, { phone })));
  }
  expect(sent).toEqual([10, 10, 10, 10, 10, 0, 10]);
});

describe('with no proxy named', () => {
  test.override({ carrierOptions: { settings: { CODES_PER_CLIENT_HOUR: '3' } } });

  test('a client has one limit on all processes, whatever address it claims', async ({ carrier }) => {
    const urls = [carrier.url, (await carrier.addServer()).url];
    carrier.clock.skip(HOUR);
    expect(await countSent(8, (index) => askForCode(urls[index % 2], undefined, `192.0.2.${index}`))).toBe(3);
  });
});

describe('behind a named proxy', () => {
  test.override({
    carrierOptions: { settings: { CODES_PER_CLIENT_HOUR: '3', TRUSTED_PROXIES: '127.0.0.1' } },
  });

  test('each client has its own limit, and an IPv6 network is one client', async ({ carrier }) => {
    const from = (addressOf) => countSent(5, (index) => askForCode(carrier.url, undefined, addressOf(index)));
    expect(await from(() => '192.0.2.1')).toBe(3);
    expect(await from(() => '::ffff:192.0.2.1')).toBe(0);
    expect(await from(() => '::ffff:192.0.2.2')).toBe(3);
    expect(await from((index) => `2001:db8:0:1::${index}`)).toBe(3);
    expect(await from((index) => `2001:db8:0:2::${index}`)).toBe(3);
  });
});
