import { randomUUID } from 'node:crypto';

import supertest from 'supertest';
import { beforeAll, expect, it } from 'vitest';

import { createTemporaryDatabase } from '../dev/localDatabase.ts';
import { createProductionVariables, spawnServer } from '../test/spawnServer.ts';
import { expectError } from '../test/testApi.ts';

const NODE_ARGUMENTS = ['--import', 'tsx', 'src/main.ts'];

let variables: NodeJS.ProcessEnv;
let api: ReturnType<typeof supertest>;

beforeAll(async () => {
  const database = await createTemporaryDatabase();
  variables = createProductionVariables(database.url);
  const server = spawnServer(NODE_ARGUMENTS, variables);
  api = supertest(await server.waitForUrl());
  return () => server.terminate().then(database.drop);
});

it('answers 503 to prices and checkout without a provider', async () => {
  expectError(await api.get('/prices'), 'payments_unavailable');
  const response = await api.post('/checkout').send({ module: 1, deviceId: randomUUID() });
  expectError(response, 'payments_unavailable');
});

it('serves no development route', async () => {
  expectError(await api.post('/dev/provider/events'), 'not_found');
  expectError(await api.get('/dev/mail'), 'not_found');
});

it('does not allow cross-origin requests', async () => {
  const response = await api.get('/health').set('Origin', 'https://example.com').expect(200);
  expect(response.get('Access-Control-Allow-Origin')).toBeUndefined();
});

it('exits with status 0 on SIGTERM', async () => {
  const server = spawnServer(NODE_ARGUMENTS, variables);
  await supertest(await server.waitForUrl())
    .get('/health')
    .expect(200);
  expect((await server.terminate()).exitCode).toBe(0);
});

it('exits with status 1 and names an invalid variable', async () => {
  const server = spawnServer(NODE_ARGUMENTS, { ...variables, SMTP_URL: '' });
  expect(await server.waitForExit()).toEqual({
    exitCode: 1,
    stderr: 'Invalid configuration: SMTP_URL must be an smtp(s):// URL.\n',
  });
});
