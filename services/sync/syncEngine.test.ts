import { millisecondsInDay } from 'date-fns/constants';

import { replaceAttempts } from '@/database/progress/attemptRows';
import { delayReply, deliverRequest, dropReply, dropRequest } from '@/dev/fakes/fakeNetwork';
import { createFakeServer, type FakeServer } from '@/dev/fakes/fakeServer';
import { loadSampleProgress } from '@/dev/sampleProgress';
import { buildAttempt } from '@/dev/testing/builders';
import { createAccount, createSyncDevice, type SyncDevice } from '@/dev/testing/syncDevice';
import { unlockModules } from '@/dev/unlockModules';

let server: FakeServer;
let phone: SyncDevice;
let tablet: SyncDevice;

beforeEach(async () => {
  server = createFakeServer();
  const credentials = await createAccount(server);
  phone = await createSyncDevice(server);
  tablet = await createSyncDevice(server);
  await phone.signIn(credentials);
  await tablet.signIn(credentials);
});

async function syncInOrder(...devices: SyncDevice[]) {
  for (const device of devices) await device.syncNow();
}

function getServerStore() {
  const state = phone.getApp().session.getState();
  return server.getSyncStore(state.status === 'signedOut' ? '' : state.account.userId);
}

const getSummary = (device: SyncDevice) => device.getApp().sync.getSummary();
const loadHistory = (device: SyncDevice, answerCount: number) =>
  loadSampleProgress(device.getApp().storage, device.services, answerCount);

test('copies a long history to another device in several batches and pages', async () => {
  await loadHistory(phone, 3000);
  await phone.setTick('medical');
  await syncInOrder(phone, tablet);

  expect(await tablet.listRows()).toEqual(await phone.listRows());
  expect(phone.network.requestKinds).toEqual(['pull', 'push', 'push']);
  expect(
    await tablet.getApp().storage.statistics.getTopicTotals(phone.getApp().storage.content.banks),
  ).toEqual(
    await phone.getApp().storage.statistics.getTopicTotals(phone.getApp().storage.content.banks),
  );
});

test('records the time of a sync, with nothing left waiting', async () => {
  await phone.answerQuestions(2);
  expect(await getSummary(phone)).toMatchObject({ lastSyncedAt: null, pendingCount: 1 });
  await phone.syncNow();
  expect(await getSummary(phone)).toMatchObject({
    lastSyncedAt: phone.clock.getNow(),
    pendingCount: 0,
  });
});

test('calls made during a sync share one more', async () => {
  const laterSyncs: Promise<void>[] = [];
  const syncTwice = async () => laterSyncs.push(phone.syncNow(), phone.syncNow());
  phone.network.handleNext('pull', delayReply(syncTwice));
  await phone.syncNow();
  await Promise.all(laterSyncs);
  expect(phone.network.requestKinds).toEqual(['pull', 'pull']);
});

test.each([
  ['request', dropRequest],
  ['reply', dropReply],
])('a dropped %s marks nothing as synced, and the retry stores it once', async (_name, handler) => {
  await phone.answerQuestions(2);
  phone.network.handleNext('push', handler);
  await phone.syncNow();
  expect(phone.getApp().sync.getActivity()).toEqual({ isSyncing: false, failure: 'offline' });
  expect(await getSummary(phone)).toMatchObject({ lastSyncedAt: null, pendingCount: 1 });

  await phone.syncNow();
  expect(getServerStore().listRows()).toEqual(await phone.listRows());
});

test("Monday's offline work, uploaded on Wednesday, reaches a device that synced on Tuesday", async () => {
  await phone.answerQuestions(3);
  tablet.clock.advance(millisecondsInDay);
  await tablet.setTick('medical');
  await tablet.syncNow();
  phone.clock.advance(2 * millisecondsInDay);
  await syncInOrder(phone, tablet);
  expect(await tablet.listAnswerKeys()).toHaveLength(3);
});

test('a row edited during a slow push arrives, once, after the app is killed', async () => {
  await phone.answerQuestions(1);
  phone.network.handleNext(
    'push',
    delayReply(async () => {
      await phone.answerQuestions(1);
      phone.network.handleAll(dropRequest);
    }),
  );
  await phone.syncNow();
  await phone.relaunch();
  phone.network.handleAll(deliverRequest);
  await syncInOrder(phone, tablet);

  expect((await tablet.listRows()).attempts).toHaveLength(1);
  expect(await tablet.listAnswerKeys()).toHaveLength(2);
});

test('saves every answer given while a large pull is being applied', async () => {
  await loadHistory(phone, 2000);
  await phone.syncNow();
  await Promise.all([tablet.syncNow(), tablet.answerQuestions(20)]);
  const downloadedCount = (await phone.listAnswerKeys()).length;
  expect(await tablet.listAnswerKeys()).toHaveLength(downloadedCount + 20);
});

test('an untick wins over the tick it was based on, though its clock is behind', async () => {
  phone.clock.advance(millisecondsInDay);
  await phone.setTick('medical');
  await syncInOrder(phone, tablet);
  await tablet.setTick('medical', false);
  await syncInOrder(tablet, phone);
  expect(await phone.getTicks()).toEqual(new Set());
});

test('takes the winning version when a push is superseded', async () => {
  await phone.setTick('medical');
  tablet.clock.advance(1000);
  await tablet.setTick('medical', false);
  phone.network.handleNext('pull', delayReply(tablet.syncNow));
  await phone.syncNow();
  expect(await phone.getTicks()).toEqual(new Set());
});

test('keeps a rejected row, syncs the rest, and does not send it again', async () => {
  const invalidAttempt = { ...buildAttempt({ correctCount: 1 }), activeMs: -1 };
  await phone
    .getApp()
    .storage.progressDatabase.write((transaction) =>
      replaceAttempts(transaction, [invalidAttempt], { isPending: true }),
    );
  await phone.setTick('medical');
  await syncInOrder(phone, phone, tablet);

  expect(await getSummary(phone)).toMatchObject({ pendingCount: 0, rejectedCount: 1 });
  expect(phone.network.requestKinds).toEqual(['pull', 'push', 'pull']);
  expect(await tablet.getTicks()).toEqual(new Set(['medical']));
});

test('devices resend what a restored backup lost, and converge', async () => {
  await phone.answerQuestions(1);
  await syncInOrder(phone, tablet);
  const restoreBackup = getServerStore().createBackup();
  await phone.answerQuestions(2);
  await phone.syncNow();
  restoreBackup();
  await tablet.answerQuestions(4);
  await syncInOrder(tablet, phone, tablet);

  expect(await tablet.listAnswerKeys()).toHaveLength(7);
  expect(await phone.listRows()).toEqual(await tablet.listRows());
});

test('reports a full disk, and downloads the same page once there is space', async () => {
  await phone.answerQuestions(2);
  await phone.syncNow();
  const { progress } = tablet.databases;
  await progress.execute(
    `CREATE TRIGGER full_disk BEFORE INSERT ON answers BEGIN SELECT RAISE(ABORT, 'full'); END`,
  );
  await tablet.syncNow();
  expect(tablet.getApp().sync.getActivity().failure).toBe('storage');

  await progress.execute('DROP TRIGGER full_disk');
  await tablet.syncNow();
  expect(await tablet.listAnswerKeys()).toHaveLength(2);
});

describe('resetting progress', () => {
  beforeEach(async () => {
    await phone.answerQuestions(3);
    await phone.setTick('medical');
    await syncInOrder(phone, tablet);
  });

  test('clears what was synced on a device that was offline, and keeps its new work', async () => {
    await tablet.answerQuestions(2);
    await phone.getApp().sync.resetProgress();
    await syncInOrder(phone, tablet, phone);

    for (const device of [phone, tablet]) {
      expect(await device.listAnswerKeys()).toHaveLength(2);
      expect(await device.getTicks()).toEqual(new Set());
    }
  });

  test('also clears rows that this device had not yet downloaded', async () => {
    await tablet.answerQuestions(2);
    await tablet.syncNow();
    await phone.getApp().sync.resetProgress();
    await syncInOrder(phone, tablet);
    expect(await tablet.listAnswerKeys()).toEqual([]);
  });

  test('offline, clears this device at once and the others later', async () => {
    phone.network.handleAll(dropRequest);
    await phone.getApp().sync.resetProgress();
    expect(await phone.listAnswerKeys()).toEqual([]);

    phone.network.handleAll(deliverRequest);
    await syncInOrder(phone, tablet);
    expect(await tablet.listAnswerKeys()).toEqual([]);
  });

  test('keeps purchases', async () => {
    const { storage, sync } = phone.getApp();
    await unlockModules(storage, [1]);
    await sync.resetProgress();
    expect(await storage.entitlements.getOwnedModules()).toEqual([1]);
  });

  test('signed out, clears this device only', async () => {
    await phone.getApp().session.signOut();
    await phone.getApp().sync.resetProgress();
    await tablet.syncNow();
    expect(await phone.listRows()).toEqual({ attempts: [], marks: [] });
    expect(await tablet.listAnswerKeys()).toHaveLength(3);
  });
});
