import fc from 'fast-check';

import { delayReply, deliverRequest, dropReply, dropRequest } from '@/dev/fakes/fakeNetwork';
import { createFakeServer } from '@/dev/fakes/fakeServer';
import { startTestServer, type TestServer } from '@/dev/testing/startTestServer';
import { createAccount, createSyncDevice, type SyncDevice } from '@/dev/testing/syncDevice';

const SEED = 20_270_110;
const DEVICE_COUNT = 3;
const MAX_SKEW_MS = 3 * 86_400_000;

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  action: fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom('answer', 'sync') },
    { weight: 4, arbitrary: fc.constantFrom('submit', 'toggleTick', 'signIn') },
    { weight: 3, arbitrary: fc.constantFrom('reset', 'signOut', 'relaunch', 'changeClock') },
  ),
  /** What happens to the first request of `requestKind` that a sync or a reset makes. */
  fault: fc.constantFrom('none', 'dropRequest', 'dropReply', 'answer', 'signOut'),
  requestKind: fc.constantFrom('push', 'pull'),
  itemId: fc.constantFrom('medical', 'provisional'),
  skewMs: fc.integer({ min: -MAX_SKEW_MS, max: MAX_SKEW_MS }),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const getAttemptId = (answerKey: string) => answerKey.split('/')[0] ?? '';

async function checkConvergence(server: TestServer, skewsMs: number[], steps: Step[]) {
  const credentials = await createAccount(server);
  const devices: SyncDevice[] = [];
  for (const skewMs of skewsMs) {
    const device = await createSyncDevice(server);
    device.clock.advance(skewMs);
    await device.signIn(credentials);
    devices.push(device);
  }

  const observer = await createSyncDevice(server);
  await observer.signIn(credentials);

  const givenKeys = new Set<string>();
  /** A signed-out reset may lose these, where they had not been uploaded. */
  const locallyResetKeys = new Set<string>();
  const tombstonedIds = new Set<string>();
  /** Tombstones that a signed-out reset may have deleted before they were uploaded. */
  const locallyResetIds = new Set<string>();
  const isSignedIn = (device: SyncDevice) =>
    device.getApp().session.getState().status === 'signedIn';

  async function answer(device: SyncDevice) {
    await device.answerQuestions(1);
    (await device.listAnswerKeys()).forEach((key) => givenKeys.add(key));
  }

  async function reset(device: SyncDevice) {
    if (!isSignedIn(device)) {
      (await device.listAnswerKeys()).forEach((key) => locallyResetKeys.add(key));
      (await device.listRows()).attempts.forEach(({ id }) => locallyResetIds.add(id));
    }
    await device.getApp().sync.resetProgress();
    (await device.listRows()).attempts.forEach(({ id }) => tombstonedIds.add(id));
  }

  /** A device with nothing waiting has told the learner that its progress is backed up. */
  async function checkBackup(device: SyncDevice) {
    if (!isSignedIn(device) || (await device.getApp().sync.getSummary()).pendingCount > 0) return;
    await observer.syncNow();
    const expectedKeys = (await device.listAnswerKeys()).filter(
      (key) => !tombstonedIds.has(getAttemptId(key)),
    );
    expect(await observer.listAnswerKeys()).toEqual(expect.arrayContaining(expectedKeys));
  }

  for (const step of steps) {
    const device = devices[step.deviceIndex] as SyncDevice;
    const signOut = () => device.getApp().session.signOut();
    const faults = {
      none: deliverRequest,
      dropRequest,
      dropReply,
      answer: delayReply(() => answer(device)),
      signOut: delayReply(signOut),
    };
    const actions = {
      answer: () => answer(device),
      submit: async () => (await device.openPractice()).submit(),
      toggleTick: async () =>
        device.setTick(step.itemId, !(await device.getTicks()).has(step.itemId)),
      sync: device.syncNow,
      reset: () => reset(device),
      signOut,
      signIn: () => isSignedIn(device) || device.signIn(credentials),
      relaunch: device.relaunch,
      changeClock: () => device.clock.advance(step.skewMs),
    };
    device.network.handleNext(step.requestKind, faults[step.fault]);
    await actions[step.action]();
    device.network.handleAll(deliverRequest);
    if (step.action === 'sync') await checkBackup(device);
  }

  const freshDevice = await createSyncDevice(server);
  for (const device of [...devices, ...devices, freshDevice]) {
    if (!isSignedIn(device)) await device.signIn(credentials);
    await device.syncNow();
  }

  const serverRows = await freshDevice.listRows();
  for (const device of devices) {
    expect(await device.listRows()).toEqual(serverRows);
    expect(await device.getApp().sync.getSummary()).toMatchObject({
      pendingCount: 0,
      rejectedCount: 0,
    });
  }

  const finalKeys = await freshDevice.listAnswerKeys();
  const lostKeys = [...givenKeys].filter(
    (key) =>
      !finalKeys.includes(key) &&
      !locallyResetKeys.has(key) &&
      !tombstonedIds.has(getAttemptId(key)),
  );
  const revivedIds = finalKeys
    .map(getAttemptId)
    .filter((id) => tombstonedIds.has(id) && !locallyResetIds.has(id));
  expect({ lostKeys, revivedIds }).toEqual({ lostKeys: [], revivedIds: [] });
}

function assertConvergence(getServer: () => TestServer, numRuns: number): Promise<void> {
  const skewsArbitrary = fc.array(fc.integer({ min: -MAX_SKEW_MS, max: MAX_SKEW_MS }), {
    minLength: DEVICE_COUNT,
    maxLength: DEVICE_COUNT,
  });
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: 'max' });
  return fc.assert(
    fc.asyncProperty(skewsArbitrary, stepsArbitrary, (skewsMs, steps) =>
      checkConvergence(getServer(), skewsMs, steps),
    ),
    { seed: SEED, numRuns },
  );
}

describe('three devices converge, and lose no answer except by a reset', () => {
  const TIMEOUT_MS = 300_000;

  test('through the fake server', () => assertConvergence(createFakeServer, 60), TIMEOUT_MS);

  test(
    'through the real server',
    async () => {
      const server = await startTestServer();
      await assertConvergence(() => server, 10).finally(server.stop);
    },
    TIMEOUT_MS,
  );
});
