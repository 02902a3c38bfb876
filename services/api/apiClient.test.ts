import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createApiClient } from './apiClient';
import { createAccountApi } from '../account/accountApi';
import { createSyncApi } from '../sync/syncApi';

const tokenStore = { getToken: () => 'stored-token', reportRefusal: jest.fn() };
let server: Server;

async function connect(listener: RequestListener, timeoutMs?: number) {
  server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const api = createApiClient({ getBaseUrl: async () => url, tokenStore, timeoutMs });
  return { api, ...createAccountApi(api), ...createSyncApi(api) };
}

function replyWith(status: number, body: string | object): RequestListener {
  const isHtml = typeof body === 'string';
  return (_request, response) =>
    response
      .writeHead(status, { 'content-type': isHtml ? 'text/html' : 'application/json' })
      .end(isHtml ? body : JSON.stringify(body));
}

const echoAuthorization: RequestListener = (request, response) =>
  replyWith(200, { status: request.headers.authorization })(request, response);

afterEach(() => {
  server.closeAllConnections();
  server.close();
  tokenStore.reportRefusal.mockClear();
});

test('adds the stored token', async () => {
  const { api } = await connect(echoAuthorization);
  const reply = await api.request('get', '/health', { replyField: 'status' });
  expect(reply.status).toBe('Bearer stored-token');
});

test("prefers a request's own token to the stored one", async () => {
  const { api } = await connect(echoAuthorization);
  const reply = await api.request('get', '/health', { replyField: 'status', token: 'own-token' });
  expect(reply.status).toBe('Bearer own-token');
});

test('reports a request that hangs as offline', async () => {
  const client = await connect(() => undefined, 50);
  await expect(client.pullChanges('token', null)).rejects.toMatchObject({ code: 'offline' });
});

test('reports a closed connection as offline', async () => {
  const client = await connect((request) => request.socket.destroy());
  await expect(client.pullChanges('token', null)).rejects.toMatchObject({ code: 'offline' });
});

describe.each([
  ['a Wi-Fi login page', 200, '<h1>Accept the terms</h1>'],
  ['a Wi-Fi login reply in JSON', 200, { captive: true }],
  ["a proxy's 401", 401, '<h1>Log in</h1>'],
  ["a proxy's 502", 502, { error: 'Bad gateway' }],
])('%s', (_name, status, body) => {
  test('counts as offline where data is expected, and revokes nothing', async () => {
    const client = await connect(replyWith(status, body));
    await expect(client.pullChanges('token', null)).rejects.toMatchObject({ code: 'offline' });
    expect(tokenStore.reportRefusal).not.toHaveBeenCalled();
  });

  test('does not pass for a deleted account', async () => {
    const client = await connect(replyWith(status, body));
    await expect(client.deleteAccount('token')).rejects.toMatchObject({ code: 'offline' });
  });
});

test("passes on the server's code and retry time", async () => {
  const error = { code: 'rate_limited', message: 'Too many requests', retryAfterSeconds: 90 };
  const client = await connect(replyWith(429, { error }));
  await expect(client.requestPasswordReset('a@example.com')).rejects.toMatchObject(error);
});
