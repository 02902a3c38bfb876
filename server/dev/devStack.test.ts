import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createPurchaseClient } from '../test/purchaseClient.ts';
import { spawnServer } from '../test/spawnServer.ts';
import { setUpTestApi } from '../test/testApi.ts';
import { runMaintenanceQuery } from './localDatabase.ts';
import { TEST_LOGIN } from './testLogin.ts';

describe('dev stack', () => {
  const api = setUpTestApi();

  it('seeds the test login', async () => {
    expect((await api.post('/auth/sign-in', TEST_LOGIN)).status).toBe(200);
  });

  it("allows the browser preview's preflight", async () => {
    const response = await supertest(api.stack.url)
      .options('/entitlement')
      .set({ Origin: 'http://localhost:8081', 'Access-Control-Request-Headers': 'x-device-id' });
    expect(response.get('Access-Control-Allow-Headers')).toBe('x-device-id');
  });

  it("builds the checkout URL from the request's Host header", async () => {
    const response = await createPurchaseClient(api).requestCheckout().set('Host', 'laptop:4000');
    expect(response.body).toHaveProperty('url', expect.stringMatching(/^http:\/\/laptop:4000\//));
  });

  it.each([
    ['paid', 'paid'],
    ['failed', 'failed'],
    ['cancelled', 'failed'],
    ['pending', 'pending'],
  ])('turns the checkout outcome %s into the status %s', async (outcome, expectedStatus) => {
    const device = createPurchaseClient(api);
    const { url } = await device.startCheckout();
    const response = await fetch(url, { method: 'POST', body: new URLSearchParams({ outcome }) });
    expect(response.url).toBe(`${api.stack.url}/checkout/return?outcome=${outcome}`);
    expect((await device.getEntitlement()).status).toBe(expectedStatus);
  });

  it('settles a pending order on request', async () => {
    const device = createPurchaseClient(api);
    const { paymentId } = await device.startCheckout(2);
    await api.post('/dev/provider/events', { paymentId, type: 'payment.paid' }).expect(204);
    expect((await device.getEntitlement()).module2).toBe(true);
  });

  it('escapes the description on the checkout page', async () => {
    const url = new URL((await createPurchaseClient(api).startCheckout()).url);
    url.searchParams.set('description', '<b>');
    expect(await (await fetch(url)).text()).toContain('<h1>&lt;b&gt;</h1>');
  });
});

describe('entry points', () => {
  it('drops the test database on SIGTERM', async () => {
    const applicationName = `test_server_${process.pid}`;
    const server = spawnServer(['--import', 'tsx', 'dev/startTestServer.ts'], {
      PGAPPNAME: applicationName,
    });
    await supertest(await server.waitForUrl()).get('/health');
    const { rows } = await runMaintenanceQuery(
      "SELECT datname FROM pg_stat_activity WHERE application_name = $1 AND datname <> 'postgres'",
      [applicationName],
    );
    const [{ datname: name }] = rows as [{ datname: string }];

    await server.terminate();

    const result = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [name]);
    expect(result.rowCount).toBe(0);
  });

  it('prints one line and exits when PostgreSQL is unreachable', async () => {
    const emptyDirectory = await mkdtemp(join(tmpdir(), 'nearside-'));
    onTestFinished(() => rm(emptyDirectory, { recursive: true }));
    const server = spawnServer(['--import', 'tsx', 'dev/startDevServer.ts'], {
      DATABASE_URL: `postgresql://learner@localhost/nearside?host=${emptyDirectory}`,
    });
    const { exitCode, stderr } = await server.waitForExit();
    expect(stderr).toMatch(/^Cannot reach PostgreSQL.*\n$/);
    expect(exitCode).toBe(1);
  });
});
