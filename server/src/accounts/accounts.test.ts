import { describe, expect, it } from 'vitest';

import { buildAttempt, buildCredentials } from '../../test/builders.ts';
import { createSyncClient } from '../../test/syncClient.ts';
import { expectError, setUpTestApi } from '../../test/testApi.ts';
import { sessionSchema } from './contract.ts';

const api = setUpTestApi();

describe('sign-up', () => {
  it('returns a token that authenticates', async () => {
    const { token } = await api.signUp();
    expect((await api.get('/sync/pull', token)).status).toBe(200);
  });

  it('trims the email address and stores it in lower case', async () => {
    const { account } = await api.signUp({ email: ' Amira@Example.COM ', password: 'long enough' });
    expect(account.email).toBe('amira@example.com');
  });

  it('refuses a taken address in another letter case', async () => {
    const { credentials } = await api.signUp();
    const body = { ...credentials, email: credentials.email.toUpperCase() };
    expectError(await api.post('/auth/sign-up', body), 'email_taken');
  });

  it('creates one account from concurrent requests', async () => {
    const credentials = buildCredentials();
    const responses = await Promise.all([1, 2].map(() => api.post('/auth/sign-up', credentials)));
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it.each([
    ['7 characters', 'a'.repeat(7), 400],
    ['8 characters', 'a'.repeat(8), 201],
    ['72 astral characters', '🚌'.repeat(72), 201],
    ['4 astral characters', '🚌'.repeat(4), 400],
    ['73 characters', 'a'.repeat(73), 400],
    ['a NUL character', 'password\0', 400],
  ])('checks a password of %s', async (_name, password, expectedStatus) => {
    const response = await api.post('/auth/sign-up', { ...buildCredentials(), password });
    expect(response.status).toBe(expectedStatus);
  });

  it.each(['', 'no-domain', 'a\0@example.com', 'a@example.com\r\nBcc: b@example.com', 7])(
    'refuses the email address %j',
    async (email) => {
      const response = await api.post('/auth/sign-up', { ...buildCredentials(), email });
      expectError(response, 'invalid_request');
    },
  );

  it('stores only hashes of the password and the token', async () => {
    const { token, account } = await api.signUp();
    const { rows } = await api.runQuery(
      'SELECT * FROM accounts JOIN sessions ON account_id = id WHERE id = $1',
      [account.userId],
    );
    expect(rows[0]).toHaveProperty('password_hash', expect.stringMatching(/^\$argon2id\$/));
    expect(JSON.stringify(rows)).not.toContain(token);
  });
});

describe('sign-in', () => {
  it('returns the account for the correct password', async () => {
    const { credentials, account } = await api.signUp();
    const response = await api.post('/auth/sign-in', credentials);
    expect(sessionSchema.parse(response.body).account).toEqual(account);
  });

  it('accepts another Unicode encoding of the password', async () => {
    const { credentials } = await api.signUp({ ...buildCredentials(), password: 'caf\u00e9 bus' });
    const response = await api.post('/auth/sign-in', {
      ...credentials,
      password: 'cafe\u0301 bus',
    });
    expect(response.status).toBe(200);
  });

  it('gives a wrong password and an unknown address the same reply', async () => {
    const { credentials } = await api.signUp();
    const wrongPassword = await api.post('/auth/sign-in', { ...credentials, password: 'wrong' });
    const unknownAddress = await api.post('/auth/sign-in', buildCredentials());
    expectError(wrongPassword, 'invalid_credentials');
    expect(unknownAddress.body).toEqual(wrongPassword.body);
  });
});

describe('sign-out', () => {
  it('revokes the token', async () => {
    const { token } = await api.signUp();
    await api.post('/auth/sign-out', undefined, token).expect(204);
    expectError(await api.get('/sync/pull', token), 'unauthorized');
  });

  it("leaves another device's token valid", async () => {
    const { token, credentials } = await api.signUp();
    const other = sessionSchema.parse((await api.post('/auth/sign-in', credentials)).body);
    await api.post('/auth/sign-out', undefined, token).expect(204);
    expect((await api.get('/sync/pull', other.token)).status).toBe(200);
  });
});

describe('account deletion', () => {
  it.each(['sessions', 'sync_records', 'sync_checkpoints', 'password_reset_codes'])(
    "removes the account's rows from %s",
    async (table) => {
      const { token, account, pushRows } = await createSyncClient(api);
      await pushRows({ attempts: [buildAttempt()] });
      await api.post('/auth/password-reset/request', { email: account.email }).expect(204);
      await api.deleteAccount(token).expect(204);
      const query = `SELECT FROM ${table} WHERE account_id = $1`;
      expect((await api.runQuery(query, [account.userId])).rowCount).toBe(0);
    },
  );

  it('frees the email address', async () => {
    const { token, credentials } = await api.signUp();
    await api.deleteAccount(token).expect(204);
    expect((await api.post('/auth/sign-up', credentials)).status).toBe(201);
  });

  it('requires a valid token', async () => {
    expectError(await api.deleteAccount('unknown'), 'unauthorized');
  });
});
