import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { sendMessage } from '../src/messaging/send';
import { smsGateway } from '../src/messaging/sms';

const message = { to: '+59899123456', text: 'Your load is at −12.0 °C\n"Пекарня"' };

async function openGateway(answer) {
  const received = [];
  const server = createServer(async (request, response) => {
    received.push({ method: request.method, headers: request.headers, body: await json(request) });
    answer(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}/send`, received };
}

test('a text is posted as JSON with the token', async () => {
  const { url, received } = await openGateway((response) => response.writeHead(202).end());
  await smsGateway(url, 'gateway-token').send(message);
  expect(received).toMatchObject([
    {
      method: 'POST',
      headers: { authorization: 'Bearer gateway-token', 'content-type': 'application/json' },
      body: message,
    },
  ]);
});

test('a refusal fails with its status', async () => {
  const { url } = await openGateway((response) => response.writeHead(402).end('No credit'));
  await expect(smsGateway(url).send(message)).rejects.toThrow('The SMS gateway answered 402');
});

test('a gateway that never answers times out', async () => {
  const { url } = await openGateway(() => {});
  await expect(smsGateway(url, undefined, 50).send(message)).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('a redirect is not followed', async () => {
  const { url, received } = await openGateway((response) =>
    response.writeHead(307, { location: '/moved' }).end(),
  );
  await expect(smsGateway(url).send(message)).rejects.toThrow();
  expect(received).toHaveLength(1);
});

test('a failure to send does not quote the address', async () => {
  const mailer = { send: async ({ to }) => Promise.reject(new Error(`550 <${to}> is unknown`)) };
  await expect(sendMessage({ mailer }, 'buyer@example.com', { subject: '', text: '' })).rejects.toThrow(
    '550 <the recipient> is unknown',
  );
});
