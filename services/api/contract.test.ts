import { randomUUID } from 'node:crypto';

import { createFakeKeyValueStore } from '@/dev/fakes/fakeKeyValueStore';
import { createFakeServer } from '@/dev/fakes/fakeServer';
import { loadSampleProgress } from '@/dev/sampleProgress';
import { buildAttempt } from '@/dev/testing/builders';
import {
  startTestServer,
  type RunningTestServer,
  type TestServer,
} from '@/dev/testing/startTestServer';
import { buildCredentials, createAccount, createSyncDevice } from '@/dev/testing/syncDevice';
import { validateEmail, validateNewPassword } from '@/domain/account/credentials';
import type { Attempt } from '@/domain/attempts/attempt';
import type { Mark } from '@/domain/marks/mark';
import type { SyncRows } from '@/domain/sync/versions';

import { createTokenStore } from '../account/tokenStore';
import { savePracticeClip, startHazardMock } from '../hazard/saveHazardAttempt';

let realServer: RunningTestServer;
beforeAll(async () => {
  realServer = await startTestServer();
});
afterAll(() => realServer.stop());

function buildSyncAttempt(overrides: Partial<Attempt> = {}): Attempt {
  const ids = { id: randomUUID(), deviceId: randomUUID() };
  return { ...buildAttempt({ correctCount: 2 }), ...ids, updatedAt: 100, ...overrides };
}

function buildMark(overrides: Partial<Mark> = {}): Mark {
  const mark = { kind: 'bookmark', itemId: 'doors-1', isSet: true, deletedAt: null } as const;
  return { ...mark, updatedAt: 100, ...overrides };
}

async function signUp(server: TestServer, credentials = buildCredentials()) {
  const tokenStore = createTokenStore(createFakeKeyValueStore());
  const { accountApi, syncApi } = server.connect(tokenStore);
  const { token, account } = await accountApi.signUp(credentials);
  await tokenStore.saveToken({ userId: account.userId, token });

  const push = (rows: Partial<SyncRows>, cursor: string | null = null) =>
    syncApi.pushChanges(token, { attempts: [], marks: [], ...rows, cursor });
  const pull = (cursor: string | null = null) => syncApi.pullChanges(token, cursor);
  return { accountApi, tokenStore, credentials, token, account, push, pull };
}

const expectCode = (request: Promise<unknown>, code: string) =>
  expect(request).rejects.toMatchObject({ code });

describe.each<[string, () => TestServer]>([
  ['the fake server', createFakeServer],
  ['the real client and server', () => realServer],
])('%s', (_name, getServer) => {
  let server: TestServer;
  let client: Awaited<ReturnType<typeof signUp>>;
  beforeEach(async () => {
    server = getServer();
    client = await signUp(server);
  });

  test('signs in whatever the case and spacing of the email', async () => {
    const email = ` ${client.credentials.email.toUpperCase()} `;
    const session = await client.accountApi.signIn({ ...client.credentials, email });
    expect(session.account).toEqual(client.account);
  });

  test('refuses a wrong password and an unknown email alike', async () => {
    const { signIn } = client.accountApi;
    await expectCode(signIn({ ...client.credentials, password: 'wrong' }), 'invalid_credentials');
    await expectCode(signIn(buildCredentials()), 'invalid_credentials');
  });

  test('refuses a second account for one email', () =>
    expectCode(client.accountApi.signUp(client.credentials), 'email_taken'));

  test('refuses a signed-out token, and reports it to the token store', async () => {
    const onRefusal = jest.fn();
    client.tokenStore.subscribeToRefusal(onRefusal);
    await client.accountApi.signOut(client.token);
    await expectCode(client.pull(), 'unauthorized');
    expect(onRefusal).toHaveBeenCalledTimes(1);
  });

  test('accepts a reset request for an unknown email', () =>
    expect(client.accountApi.requestPasswordReset('nobody@example.com')).resolves.toBeFalsy());

  test('a reset code sets the password once, and revokes earlier tokens', async () => {
    const { accountApi, credentials } = client;
    await accountApi.requestPasswordReset(credentials.email);
    const code = (await server.getResetCode(credentials.email)) ?? '';
    const newCredentials = { ...credentials, password: 'single decker' };
    await accountApi.confirmPasswordReset({ ...newCredentials, code });

    expect((await accountApi.signIn(newCredentials)).account).toEqual(client.account);
    await expectCode(client.pull(), 'unauthorized');
    await expectCode(
      accountApi.confirmPasswordReset({ ...credentials, code }),
      'invalid_reset_code',
    );
  });

  test('deleting an account frees its email and removes its rows', async () => {
    await client.push({ marks: [buildMark()] });
    await client.accountApi.deleteAccount(client.token);
    const newClient = await signUp(server, client.credentials);
    expect((await newClient.pull()).marks).toEqual([]);
  });

  test('pulls what was pushed, for that account only', async () => {
    const rows = { attempts: [buildSyncAttempt()], marks: [buildMark()] };
    await client.push(rows);
    expect(await client.pull()).toMatchObject({ ...rows, hasMore: false });
    expect(await (await signUp(server)).pull()).toMatchObject({ attempts: [], marks: [] });
  });

  test('accepts a repeated push', async () => {
    const attempts = [buildSyncAttempt()];
    await client.push({ attempts });
    expect((await client.push({ attempts })).attempts).toEqual([{ status: 'accepted' }]);
  });

  test("a push's cursor skips its own rows, but not another device's", async () => {
    const { cursor } = await client.push({ marks: [buildMark()] }, (await client.pull()).cursor);
    expect(await client.pull(cursor)).toMatchObject({ marks: [], cursor });

    const otherMark = buildMark({ itemId: 'other' });
    await client.push({ marks: [otherMark] });
    const reply = await client.push({ marks: [buildMark({ itemId: 'own' })] }, cursor);
    expect((await client.pull(reply.cursor)).marks).toContainEqual(otherMark);
  });

  test.each<[string, Partial<Attempt>, Partial<Attempt>, string]>([
    ['a later edit', {}, { updatedAt: 101 }, 'accepted'],
    ['an earlier edit', {}, { updatedAt: 99 }, 'superseded'],
    ['a tie', {}, { currentIndex: 1 }, 'superseded'],
    ['an earlier submission', {}, { state: 'submitted', updatedAt: 1 }, 'accepted'],
    ['an edit of a submission', { state: 'submitted' }, { updatedAt: 101 }, 'superseded'],
    ['an earlier tombstone', { state: 'submitted' }, { deletedAt: 1, updatedAt: 1 }, 'accepted'],
    ['an edit of a tombstone', { deletedAt: 1 }, { deletedAt: null, updatedAt: 101 }, 'superseded'],
  ])('judges %s of an attempt', async (_case, storedFields, changes, status) => {
    const stored = buildSyncAttempt(storedFields);
    await client.push({ attempts: [stored] });
    const reply = await client.push({ attempts: [{ ...stored, ...changes }] });
    expect(reply.attempts[0]?.status).toBe(status);
  });

  test("empties an attempt's tombstone", async () => {
    await client.push({ attempts: [buildSyncAttempt({ deletedAt: 100 })] });
    expect((await client.pull()).attempts[0]?.answers).toEqual([]);
  });

  test("replaces a mark's tombstone with a later mark only", async () => {
    const tombstone = buildMark({ deletedAt: 100 });
    await client.push({ marks: [tombstone] });
    const earlier = await client.push({ marks: [buildMark({ updatedAt: 99 })] });
    const later = await client.push({ marks: [buildMark({ updatedAt: 101 })] });
    expect(earlier.marks).toEqual([{ status: 'superseded', current: tombstone }]);
    expect(later.marks).toEqual([{ status: 'accepted' }]);
  });

  test('rejects an invalid row and stores the rest', async () => {
    const attempts = [buildSyncAttempt({ activeMs: 0.5 }), buildSyncAttempt()];
    const reply = await client.push({ attempts });
    expect(reply.attempts.map(({ status }) => status)).toEqual(['rejected', 'accepted']);
  });

  test("refuses a malformed cursor, and another account's", async () => {
    const { cursor } = await (await signUp(server)).push({ marks: [buildMark()] });
    await expectCode(client.pull('nonsense'), 'invalid_cursor');
    await expectCode(client.push({}, cursor), 'cursor_mismatch');
  });
});

describe("the forms' rules agree with the real server", () => {
  const isAccepted = (overrides: object) =>
    signUp(realServer, { ...buildCredentials(), ...overrides }).then(
      () => true,
      () => false,
    );

  test.each([
    "o'neil+bus@example.co.uk",
    'a@b',
    'a..b@example.com',
    'a b@example.com',
    'é@example.com',
  ])('on the email %s', async (email) =>
    expect(validateEmail(email) === undefined).toBe(await isAccepted({ email })),
  );

  test.each([7, 8, 72, 73])('on a password of %i emoji', async (length) => {
    const password = '🚌'.repeat(length);
    expect(validateNewPassword(password) === undefined).toBe(await isAccepted({ password }));
  });
});

test('the real server stores the quizzes, clips and marks that the app writes', async () => {
  const credentials = await createAccount(realServer);
  const source = await createSyncDevice(realServer);
  const target = await createSyncDevice(realServer);
  const { storage } = source.getApp();
  const clip = await storage.contentRepository.getClip(storage.content.clips[0]?.id ?? '');
  if (!clip) throw new Error('The built content has no clip');

  await loadSampleProgress(storage, source.services, 500);
  await savePracticeClip({ clip, clickTimesMs: [1200.4, 11_200.75] }, storage, source.services);
  await startHazardMock(storage, source.services);
  await source.setTick('medical');
  for (const device of [source, target]) {
    await device.signIn(credentials);
    await device.syncNow();
  }
  expect(await target.listRows()).toEqual(await source.listRows());
});
