import { delayReply } from '@/dev/fakes/fakeNetwork';
import { createFakeServer, type FakeServer } from '@/dev/fakes/fakeServer';
import { createAccount, createSyncDevice, type SyncDevice } from '@/dev/testing/syncDevice';

import type { Credentials } from './accountApi';
import { ApiError } from '../api/apiError';

const DECLINE = { mergesDeviceData: false };

let server: FakeServer;
let device: SyncDevice;
let firstAccount: Credentials;
let secondAccount: Credentials;

beforeEach(async () => {
  server = createFakeServer();
  firstAccount = await createAccount(server);
  secondAccount = await createAccount(server);
  device = await createSyncDevice(server);
});

const getSession = () => device.getApp().session;
const getStatus = () => getSession().getState().status;

/** Returns a new device that holds whatever the server has for `credentials`. */
async function downloadAccount(credentials: Credentials): Promise<SyncDevice> {
  const otherDevice = await createSyncDevice(server);
  await otherDevice.signIn(credentials);
  await otherDevice.syncNow();
  return otherDevice;
}

async function countAccountAnswers(credentials: Credentials): Promise<number> {
  await device.syncNow();
  return (await (await downloadAccount(credentials)).listAnswerKeys()).length;
}

test('a first sign-in adds local progress without asking', async () => {
  await device.answerQuestions(2);
  expect(await device.signIn(firstAccount)).toBe(false);
  expect(await countAccountAnswers(firstAccount)).toBe(2);
});

test('a token left in the keychain by an earlier install is ignored', async () => {
  await device.services.tokenStore.saveToken({ userId: 'earlier-user', token: 'earlier-token' });
  await device.relaunch();
  expect(getStatus()).toBe('signedOut');
  expect(device.services.tokenStore.getToken()).toBeNull();
});

test('signs in for this run when the token cannot be saved', async () => {
  jest.spyOn(device.services.secureStore, 'setItem').mockRejectedValue(new Error('Keystore'));
  await device.answerQuestions(1);
  await device.signIn(firstAccount);
  expect(await countAccountAnswers(firstAccount)).toBe(1);
});

test('only a sign-in to the account whose token was refused is a renewal', async () => {
  const listener = jest.fn();
  getSession().subscribe((event) => event.type === 'signedIn' && listener(event.isRenewal));
  const { tokenStore } = device.services;
  for (const credentials of [firstAccount, firstAccount, secondAccount]) {
    await device.signIn(credentials);
    tokenStore.reportRefusal(tokenStore.getToken() ?? '');
  }
  expect(listener.mock.calls).toEqual([[false], [true], [false]]);
});

describe('with two answers synced and a third waiting', () => {
  beforeEach(async () => {
    await device.signIn(firstAccount);
    await device.answerQuestions(2);
    await device.syncNow();
    await device.answerQuestions(1);
  });

  test('stays signed in after a relaunch', async () => {
    await device.relaunch();
    expect(await countAccountAnswers(firstAccount)).toBe(3);
  });

  test('signing out keeps progress and revokes the token', async () => {
    const token = device.services.tokenStore.getToken() ?? '';
    await getSession().signOut();
    await device.relaunch();
    expect(getStatus()).toBe('signedOut');
    expect(await device.listAnswerKeys()).toHaveLength(3);
    await expect(device.services.syncApi.pullChanges(token, null)).rejects.toThrow('revoked');
  });

  test('signs out while offline', async () => {
    const offlineError = new ApiError('offline', 'No connection');
    jest.spyOn(device.services.accountApi, 'signOut').mockRejectedValue(offlineError);
    await getSession().signOut();
    expect(getStatus()).toBe('signedOut');
  });

  test('signing back in asks nothing, and uploads what was waiting', async () => {
    await getSession().signOut();
    expect(await device.signIn(firstAccount)).toBe(false);
    expect(await countAccountAnswers(firstAccount)).toBe(3);
  });

  test("declining what was done since sign-out keeps the account's own waiting answer", async () => {
    await getSession().signOut();
    await device.setTick('medical');
    expect(await device.signIn(firstAccount, DECLINE)).toBe(true);
    expect(await countAccountAnswers(firstAccount)).toBe(3);
    expect(await device.getTicks()).toEqual(new Set());
  });

  test('asks about a purchase made since sign-out', async () => {
    await getSession().signOut();
    getSession().registerUnlinkedDataCheck(async () => true);
    expect(await device.signIn(firstAccount)).toBe(true);
  });

  test.each([
    [true, 3],
    [false, 0],
  ])('another account, with consent %s, receives %i answers', async (mergesDeviceData, count) => {
    const listener = jest.fn();
    await getSession().signOut();
    getSession().subscribe(listener);
    expect(await device.signIn(secondAccount, { mergesDeviceData })).toBe(true);
    expect(await countAccountAnswers(secondAccount)).toBe(count);
    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ mergesDeviceData }));
  });

  test("one account's reset does not clear the next account's ticks", async () => {
    const otherDevice = await downloadAccount(secondAccount);
    await otherDevice.setTick('medical');
    await otherDevice.syncNow();
    device.clock.advance(1000);
    await device.setTick('medical');
    await device.getApp().sync.resetProgress();
    await getSession().signOut();
    await device.signIn(secondAccount);
    await device.syncNow();
    expect(await device.getTicks()).toEqual(new Set(['medical']));
  });

  test.each(['pull', 'push'] as const)(
    'changing account during a %s moves nothing between the accounts',
    async (kind) => {
      const otherDevice = await downloadAccount(firstAccount);
      await otherDevice.answerQuestions(4);
      await otherDevice.syncNow();
      const changeAccount = async () => {
        await getSession().signOut();
        await device.signIn(secondAccount, DECLINE);
        await device.setTick('medical');
      };
      device.network.handleNext(kind, delayReply(changeAccount));
      await device.syncNow();

      expect(await countAccountAnswers(secondAccount)).toBe(0);
      expect(await (await downloadAccount(firstAccount)).getTicks()).toEqual(new Set());
    },
  );

  test('deleting the account signs out and keeps local progress', async () => {
    await getSession().deleteAccount();
    expect(getStatus()).toBe('signedOut');
    expect(await device.listAnswerKeys()).toHaveLength(3);
    await expect(device.signIn(firstAccount)).rejects.toThrow('wrong');
  });

  test("a late refusal of an earlier session's token changes nothing", () => {
    device.services.tokenStore.reportRefusal('earlier-token');
    expect(getStatus()).toBe('signedIn');
  });

  async function revokeToken() {
    await device.services.accountApi.signOut(device.services.tokenStore.getToken() ?? '');
    await device.syncNow();
  }

  async function failTokenRead() {
    const { secureStore } = device.services;
    const getItem = jest.spyOn(secureStore, 'getItem').mockRejectedValue(new Error('Keystore'));
    await device.relaunch();
    getItem.mockRestore();
  }

  describe.each([
    ['a 401', revokeToken],
    ['a failed token read', failTokenRead],
  ])('after %s', (_name, loseToken) => {
    beforeEach(loseToken);

    test('sync stops and progress stays', async () => {
      const requestCount = device.network.requestKinds.length;
      await device.syncNow();
      expect(getStatus()).toBe('expired');
      expect(device.network.requestKinds).toHaveLength(requestCount);
      expect(await device.listAnswerKeys()).toHaveLength(3);
    });

    test('the same account resumes without being asked', async () => {
      expect(await device.signIn(firstAccount)).toBe(false);
      expect(await countAccountAnswers(firstAccount)).toBe(3);
    });

    test('another account receives nothing without consent', async () => {
      expect(await device.signIn(secondAccount, DECLINE)).toBe(true);
      expect(await countAccountAnswers(secondAccount)).toBe(0);
    });
  });

  test('a reset made while the token was unreadable is refilled from the account', async () => {
    await failTokenRead();
    await device.getApp().sync.resetProgress();
    await device.relaunch();
    await device.syncNow();
    expect(await device.listAnswerKeys()).toHaveLength(2);
  });
});
