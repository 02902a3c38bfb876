import { describe, expect, it, vi } from 'vitest';

import { runMaintenanceQuery } from '../dev/localDatabase.ts';
import { buildAttempt, buildCredentials } from '../test/builders.ts';
import { createPurchaseClient } from '../test/purchaseClient.ts';
import { createSyncClient } from '../test/syncClient.ts';
import { expectError, setUpTestApi } from '../test/testApi.ts';
import { endpoints } from './createOpenApiDocument.ts';
import { MAX_BODY_BYTES } from './http/validation.ts';

describe('bad input', () => {
  const api = setUpTestApi();
  const jsonPaths = endpoints
    .filter(({ request, path }) => request?.body && !path.startsWith('/webhooks'))
    .map(({ path }) => path);

  describe.each(jsonPaths)('to %s', (path) => {
    it.each([
      ['malformed JSON', '{"email":', 'malformed_json'],
      ['an array', '[]', 'invalid_request'],
      ['no body', undefined, 'invalid_request'],
    ] as const)('refuses %s', async (_name, body, expectedCode) => {
      expectError(await api.post(path, body, (await api.signUp()).token), expectedCode);
    });
  });

  it('refuses an oversized body', async () => {
    const response = await api.post('/auth/sign-in', { email: 'a'.repeat(MAX_BODY_BYTES) });
    expectError(response, 'payload_too_large');
  });

  it('refuses an unsupported charset', async () => {
    const response = await api.post('/auth/sign-in', '{}').type('application/json; charset=latin1');
    expectError(response, 'unsupported_media_type');
  });

  it('refuses a corrupt compressed body', async () => {
    const response = await api.post('/auth/sign-in', '{}').set('Content-Encoding', 'gzip');
    expectError(response, 'invalid_request');
  });

  it('answers an unknown path with JSON', async () => {
    expectError(await api.get('/missing/%E0%A4%A'), 'not_found');
  });

  it.each(endpoints)('documents the reply of $method $path to an empty request', async (route) => {
    const { status } = await fetch(api.stack.url + route.path, { method: route.method });
    expect(Object.keys(route.responses)).toContain(String(status));
  });
});

describe('logs', () => {
  const api = setUpTestApi();

  it('hold no credential, even when a query fails', async () => {
    const { token, credentials } = await api.signUp();
    const device = createPurchaseClient(api, token);
    const { reference } = await device.buyModule1();
    await device.getEntitlement();
    await api.runQuery('ALTER TABLE accounts RENAME TO renamed_accounts');
    expectError(await api.post('/auth/sign-in', credentials), 'internal_error');

    const log = api.logLines.join('');
    expect(log).toContain('Request failed');
    for (const secret of [token, reference, credentials.email, credentials.password]) {
      expect(log).not.toContain(secret);
    }
  });
});

describe('a database outage', () => {
  const api = setUpTestApi();

  async function setConnectionsAllowed(isAllowed: boolean): Promise<void> {
    const { name } = api.stack.temporaryDatabase;
    await runMaintenanceQuery(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`);
  }

  const terminateConnections = (condition = 'true') =>
    runMaintenanceQuery(
      `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
       WHERE datname = $1 AND backend_type = 'client backend' AND ${condition}`,
      [api.stack.temporaryDatabase.name],
    );

  it('gives 503 replies and then recovers', async () => {
    const client = await createSyncClient(api);
    await setConnectionsAllowed(false);
    await terminateConnections();
    const responses = await Promise.all([
      api.get('/health'),
      api.get('/entitlement', client.token),
      api.post('/auth/sign-in', buildCredentials()),
      client.requestPush({ attempts: [buildAttempt()] }),
    ]);
    await setConnectionsAllowed(true);

    for (const response of responses) expectError(response, 'database_unavailable');
    await client.requestPush({ attempts: [buildAttempt()] }).expect(200);
  });

  it('in the middle of a push writes nothing', async () => {
    const client = await createSyncClient(api);
    // Blocks the push after it has written its rows, at the insert of its checkpoint.
    const blocker = await api.stack.database.$client.connect();
    await blocker.query('BEGIN; LOCK sync_checkpoints IN EXCLUSIVE MODE');
    const [response] = await Promise.all([
      client.requestPush({ attempts: [buildAttempt()] }),
      vi.waitUntil(
        async () => (await terminateConnections("wait_event_type = 'Lock'")).rowCount,
        5_000,
      ),
    ]);
    await blocker.query('COMMIT').finally(() => blocker.release());

    expectError(response, 'database_unavailable');
    const query = 'SELECT FROM sync_records WHERE account_id = $1';
    expect((await api.runQuery(query, [client.account.userId])).rowCount).toBe(0);
  });
});
