import { millisecondsInHour } from 'date-fns/constants';

import { deliverRequest, dropRequest } from '@/dev/fakes/fakeNetwork';
import { createFakeServer } from '@/dev/fakes/fakeServer';
import { createAccount, createSyncDevice, type SyncDevice } from '@/dev/testing/syncDevice';

import {
  FIRST_RETRY_DELAY_MS,
  MAX_RETRY_DELAY_MS,
  startSyncScheduler,
  WRITE_DELAY_MS,
} from './syncScheduler';
import type { Credentials } from '../account/accountApi';

let device: SyncDevice;
let credentials: Credentials;
let stopScheduler: () => void;

async function startScheduler() {
  const { sync, session, storage } = device.getApp();
  const { connectivity } = device;
  stopScheduler = startSyncScheduler({
    sync,
    session,
    connectivity,
    database: storage.progressDatabase,
  });
  await jest.advanceTimersByTimeAsync(0);
}

const takeRequestKinds = () => device.network.requestKinds.splice(0);

beforeEach(async () => {
  jest.useFakeTimers();
  const server = createFakeServer();
  credentials = await createAccount(server);
  device = await createSyncDevice(server);
});

afterEach(() => {
  stopScheduler();
  jest.useRealTimers();
});

test('makes no request while signed out', async () => {
  await startScheduler();
  await device.answerQuestions(1);
  device.connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(millisecondsInHour);
  expect(takeRequestKinds()).toEqual([]);
});

test('syncs at sign-in', async () => {
  await startScheduler();
  await device.setTick('medical');
  await device.signIn(credentials);
  await jest.advanceTimersByTimeAsync(0);
  expect(takeRequestKinds()).toEqual(['pull', 'push']);
});

test('syncs at launch', async () => {
  await device.signIn(credentials);
  await device.relaunch();
  await startScheduler();
  expect(takeRequestKinds()).toEqual(['pull']);
});

describe('signed in', () => {
  beforeEach(async () => {
    await device.signIn(credentials);
    await startScheduler();
    takeRequestKinds();
  });

  test('uploads a run of answers together', async () => {
    await device.answerQuestions(5);
    await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS);
    expect(takeRequestKinds()).toEqual(['pull', 'push']);
  });

  test("a sync's own writes do not start another", async () => {
    await device.answerQuestions(1);
    await jest.advanceTimersByTimeAsync(millisecondsInHour);
    expect(takeRequestKinds()).toEqual(['pull', 'push']);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('syncs on reconnect', async () => {
    device.connectivity.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(takeRequestKinds()).toEqual(['pull']);
  });

  test('recovers when the flag says offline but the server answers', async () => {
    device.connectivity.setOnline(false);
    device.network.handleAll(dropRequest);
    await device.answerQuestions(1);
    await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS);
    device.network.handleAll(deliverRequest);
    await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);
    expect(await device.getApp().sync.getSummary()).toMatchObject({ pendingCount: 0 });
  });

  test('retries less and less often, down to a fixed interval', async () => {
    device.network.handleAll(dropRequest);
    await device.syncNow();
    await jest.advanceTimersByTimeAsync(millisecondsInHour);
    takeRequestKinds();
    await jest.advanceTimersByTimeAsync(millisecondsInHour);
    expect(takeRequestKinds()).toHaveLength(millisecondsInHour / MAX_RETRY_DELAY_MS);
  });

  test('stops retrying at sign-out', async () => {
    device.network.handleAll(dropRequest);
    await device.syncNow();
    await device.getApp().session.signOut();
    takeRequestKinds();
    await jest.advanceTimersByTimeAsync(millisecondsInHour);
    expect(takeRequestKinds()).toEqual([]);
  });
});
