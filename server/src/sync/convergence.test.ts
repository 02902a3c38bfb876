import fc from 'fast-check';
import { expect, it } from 'vitest';

import { buildAttempt, buildMark, buildTombstone } from '../../test/builders.ts';
import { createModelDevice } from '../../test/modelDevice.ts';
import { backUpSyncRows, createSyncClient } from '../../test/syncClient.ts';
import { setUpTestApi } from '../../test/testApi.ts';
import type { Attempt, Mark } from './recordSchemas.ts';
import { isAttempt } from './syncRecord.ts';

const api = setUpTestApi();

const DEVICE_COUNT = 3;
const ACTIONS = [
  'startAttempt',
  'submitAttempt',
  'setMark',
  'clearMark',
  'resetProgress',
  'push',
  'push',
  'pushAndDropReply',
  'pull',
  'pull',
  'backUp',
  'restoreBackup',
] as const;

const stepArbitrary = fc.record({
  action: fc.constantFrom(...ACTIONS),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  // Unordered and often equal, as from skewed clocks.
  time: fc.nat(10),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function listLiveAttempts(rows: (Attempt | Mark)[]): Attempt[] {
  return rows.filter(isAttempt).filter(({ deletedAt }) => deletedAt === null);
}

async function runScenario(steps: Step[]): Promise<void> {
  const client = await createSyncClient(api);
  const devices = Array.from({ length: DEVICE_COUNT }, () => createModelDevice(client));
  const liveIds = new Set<string>();
  let restoreBackup = await backUpSyncRows(api, client.account.userId);

  for (const { action, deviceIndex, time } of steps) {
    const device = devices[deviceIndex]!;
    const refId = `bank-of-device-${deviceIndex}`;
    const liveAttempts = listLiveAttempts(device.listRows());
    const handlers: Record<Step['action'], () => unknown> = {
      startAttempt() {
        const attempt = buildAttempt({ updatedAt: time, refId });
        device.writeRow(attempt);
        liveIds.add(attempt.id);
      },
      submitAttempt() {
        const attempt = liveAttempts.find(
          (row) => row.refId === refId && row.state === 'inProgress',
        );
        if (attempt) device.writeRow({ ...attempt, state: 'submitted', updatedAt: time });
      },
      setMark: () => device.writeRow(buildMark({ isSet: true, updatedAt: time })),
      clearMark: () => device.writeRow(buildMark({ isSet: false, updatedAt: time })),
      resetProgress() {
        for (const attempt of liveAttempts) {
          device.writeRow(buildTombstone(attempt, time));
          liveIds.delete(attempt.id);
        }
      },
      push: () => device.pushChanges(),
      pushAndDropReply: () => device.pushChanges(true),
      pull: () => device.pullPage(),
      backUp: async () => (restoreBackup = await backUpSyncRows(api, client.account.userId)),
      restoreBackup: () => restoreBackup(),
    };
    await handlers[action]();
  }

  for (const device of [...devices, ...devices]) {
    await device.pullPage();
    await device.pushChanges();
  }

  const rows = devices[0]!.listRows();
  for (const device of devices) expect(device.listRows()).toEqual(rows);
  expect(new Set(listLiveAttempts(rows).map(({ id }) => id))).toEqual(liveIds);
}

it('converges across skewed clocks, dropped replies and restores, losing only what was reset', () =>
  fc.assert(fc.asyncProperty(fc.array(stepArbitrary, { minLength: 30 }), runScenario), {
    seed: 20270104,
    numRuns: 25,
  }));
