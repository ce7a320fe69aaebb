import { once } from 'node:events';
import { createServer, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { createGatewayPushSender, createGatewaySmsSender } from './gatewaySenders';
import { createActivationNotification } from '../../../domain/notification';
import { createMeeting, PHONE } from '../../../tests/support/fixtures';

let server: Server;

async function startGateway(writeResponse: (response: ServerResponse) => void) {
  const requests: object[] = [];
  server = createServer(async (request, response) => {
    requests.push({
      method: request.method,
      authorization: request.headers.authorization,
      body: await json(request),
    });
    writeResponse(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
  return { requests, gateway: { url, secret: 'gateway-secret' } };
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('posts an SMS as JSON with the bearer secret', async () => {
  const { requests, gateway } = await startGateway((response) => response.writeHead(202).end());

  await createGatewaySmsSender(gateway).send(PHONE, 'Café "7"');

  expect(requests).toEqual([
    {
      method: 'POST',
      authorization: 'Bearer gateway-secret',
      body: { phone: PHONE, text: 'Café "7"' },
    },
  ]);
});

test('posts a push with its token and payload', async () => {
  const { requests, gateway } = await startGateway((response) => response.end());
  const payload = createActivationNotification(createMeeting());

  await createGatewayPushSender(gateway).send('apns:abc', payload);

  expect(requests).toMatchObject([{ body: { token: 'apns:abc', payload } }]);
});

test('reports an error status without the response body', async () => {
  const { gateway } = await startGateway((response) => response.writeHead(500).end(PHONE));

  await expect(createGatewaySmsSender(gateway).send(PHONE, 'Hi')).rejects.toThrow(
    /^SMS gateway responded with status 500$/,
  );
});

test('does not follow a redirect', async () => {
  const { gateway } = await startGateway((response) =>
    response.writeHead(307, { Location: '/other' }).end(),
  );

  await expect(createGatewaySmsSender(gateway).send(PHONE, 'Hi')).rejects.toThrow('status 307');
});

test('rejects after the timeout', async () => {
  const { gateway } = await startGateway(() => undefined);

  await expect(
    createGatewaySmsSender({ ...gateway, timeoutMs: 50 }).send(PHONE, 'Hi'),
  ).rejects.toThrow('SMS gateway did not respond within 50 ms');
});

test('reports a dropped connection', async () => {
  const { gateway } = await startGateway((response) => response.destroy());

  await expect(createGatewaySmsSender(gateway).send(PHONE, 'Hi')).rejects.toThrow(
    'SMS gateway is unreachable',
  );
});
