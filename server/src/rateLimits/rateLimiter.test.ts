import { describe, expect, it } from 'vitest';

import { buildCredentials } from '../../test/builders.ts';
import { expectError, setUpTestApi } from '../../test/testApi.ts';
import { createRateLimiter } from './rateLimiter.ts';
import { DEFAULT_RATE_LIMITS } from './rateLimits.ts';

describe('sign-in limit per email address', () => {
  const api = setUpTestApi();

  async function failSignIns(count: number) {
    const { credentials } = await api.signUp();
    const body = { ...credentials, password: 'wrong' };
    await Promise.all(Array.from({ length: count }, () => api.post('/auth/sign-in', body)));
    return credentials;
  }

  it('refuses the correct password after ten failures, and gives the wait', async () => {
    const response = await api.post('/auth/sign-in', await failSignIns(10));
    expectError(response, 'rate_limited');
    expect(Number(response.get('Retry-After'))).toBeGreaterThan(0);
  });

  it('starts again after a successful sign-in', async () => {
    const credentials = await failSignIns(9);
    await api.post('/auth/sign-in', credentials).expect(200);
    expect((await api.post('/auth/sign-in', credentials)).status).toBe(200);
  });

  it('does not affect another learner on the same network', async () => {
    await failSignIns(11);
    expect((await api.post('/auth/sign-in', await failSignIns(0))).status).toBe(200);
  });

  it('holds on another server instance', async () => {
    const { email } = await failSignIns(10);
    const otherLimiter = createRateLimiter(api.stack.database, DEFAULT_RATE_LIMITS);
    await expect(otherLimiter.countRequest('signInPerEmail', email)).rejects.toMatchObject({
      code: 'rate_limited',
    });
  });
});

describe('limit per IP address', () => {
  const api = setUpTestApi({ authenticationPerAddress: { requestCount: 1, windowSeconds: 900 } });

  it('ignores X-Forwarded-For when no proxy is trusted', async () => {
    await api.signUp();
    const request = api.post('/auth/sign-up', buildCredentials());
    expectError(await request.set('X-Forwarded-For', '192.0.2.1'), 'rate_limited');
  });
});
