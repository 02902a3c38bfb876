import { describe, expect, it } from 'vitest';

import { startMailCatcher } from '../../dev/mailCatcher.ts';
import { buildCredentials } from '../../test/builders.ts';
import { expectError, setUpTestApi, type TestApi } from '../../test/testApi.ts';
import { sessionSchema } from '../accounts/contract.ts';

const NEW_PASSWORD = 'a new password';

async function startReset(api: TestApi) {
  const session = await api.signUp();
  const { email } = session.account;
  const requestCode = () => api.post('/auth/password-reset/request', { email });
  const confirmCode = (code: string) =>
    api.post('/auth/password-reset/confirm', { email, code, password: NEW_PASSWORD });
  const getLatestCode = async () => String((await api.listMessages(email))[0]?.code);

  await requestCode().expect(204);
  const code = await getLatestCode();
  const wrongCode = code === '000000' ? '000001' : '000000';
  return { ...session, email, code, wrongCode, requestCode, confirmCode, getLatestCode };
}

describe('password reset', () => {
  const api = setUpTestApi();

  it('replaces the password', async () => {
    const { email, code, credentials, confirmCode } = await startReset(api);
    await confirmCode(code).expect(200);
    await api.post('/auth/sign-in', { email, password: NEW_PASSWORD }).expect(200);
    expectError(await api.post('/auth/sign-in', credentials), 'invalid_credentials');
  });

  it('revokes every token except the one that it returns', async () => {
    const { token, code, confirmCode } = await startReset(api);
    const session = sessionSchema.parse((await confirmCode(code)).body);
    await api.get('/sync/pull', session.token).expect(200);
    expectError(await api.get('/sync/pull', token), 'unauthorized');
  });

  it('answers 204 and sends nothing for an unknown address', async () => {
    const { email } = buildCredentials();
    await api.post('/auth/password-reset/request', { email }).expect(204);
    expect(await api.listMessages(email)).toEqual([]);
  });

  it('accepts a code once among concurrent requests', async () => {
    const { code, confirmCode } = await startReset(api);
    const responses = await Promise.all([confirmCode(code), confirmCode(code)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries answers the correct code with %i', async (tryCount, expectedStatus) => {
    const { code, wrongCode, confirmCode } = await startReset(api);
    await Promise.all(Array.from({ length: tryCount }, () => confirmCode(wrongCode).expect(400)));
    expect((await confirmCode(code)).status).toBe(expectedStatus);
  });

  it.each([
    [14, 200],
    [15, 400],
  ])('after %i minutes answers the correct code with %i', async (minutes, expectedStatus) => {
    const { code, account, confirmCode } = await startReset(api);
    await api.runQuery(
      `UPDATE password_reset_codes SET expires_at = expires_at - make_interval(mins => $1)
       WHERE account_id = $2`,
      [minutes, account.userId],
    );
    expect((await confirmCode(code)).status).toBe(expectedStatus);
  });

  it('replaces the code on a resend', async () => {
    const { code, requestCode, confirmCode, getLatestCode } = await startReset(api);
    await requestCode().expect(204);
    expectError(await confirmCode(code), 'invalid_reset_code');
    await confirmCode(await getLatestCode()).expect(200);
  });

  it("refuses another account's code", async () => {
    const [first, second] = await Promise.all([startReset(api), startReset(api)]);
    expectError(await first.confirmCode(second.code), 'invalid_reset_code');
  });

  it('refuses a sixth request in an hour', async () => {
    const { requestCode } = await startReset(api);
    await Promise.all(Array.from({ length: 4 }, () => requestCode().expect(204)));
    expectError(await requestCode(), 'rate_limited');
  });

  it('lifts a sign-in lockout', async () => {
    const { email, code, confirmCode } = await startReset(api);
    const signIn = () => api.post('/auth/sign-in', { email, password: NEW_PASSWORD });
    await Promise.all(Array.from({ length: 11 }, signIn));
    await confirmCode(code).expect(200);
    expect((await signIn()).status).toBe(200);
  });
});

describe('password reset during an SMTP outage', () => {
  const api = setUpTestApi();

  it('answers 503 for any address, keeps the earlier code, and recovers', async () => {
    const { code, requestCode, confirmCode } = await startReset(api);
    await api.stack.mailCatcher.close();

    for (let retryCount = 0; retryCount < 6; retryCount += 1) {
      expectError(await requestCode(), 'mail_unavailable');
    }
    const unknownAddress = await api.post('/auth/password-reset/request', buildCredentials());
    expectError(unknownAddress, 'mail_unavailable');
    await confirmCode(code).expect(200);

    const mailCatcher = await startMailCatcher(() => undefined, api.stack.mailCatcher.port);
    await requestCode().expect(204).then(mailCatcher.close);
  });
});
