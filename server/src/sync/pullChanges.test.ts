import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it, vi } from 'vitest';

import { buildAttempt, buildAttempts, buildMark } from '../../test/builders.ts';
import { backUpSyncRows, createSyncClient, type SyncClient } from '../../test/syncClient.ts';
import { expectError, setUpTestApi } from '../../test/testApi.ts';
import { formatCursor, parseCursor } from './cursor.ts';
import { MAX_PAGE_ROW_COUNT } from './recordStore.ts';

const api = setUpTestApi();
let client: SyncClient;

beforeEach(async () => {
  client = await createSyncClient(api);
});

describe('pull', () => {
  it('delivers an old attempt that was uploaded after the cursor was issued', async () => {
    const [monday, tuesday] = [buildAttempt({ updatedAt: 1 }), buildAttempt({ updatedAt: 2 })];
    await client.pushRows({ attempts: [tuesday] });
    const { cursor } = await client.pullAllPages();
    await client.pushRows({ attempts: [monday] });
    expect((await client.pullAllPages(cursor)).attempts).toEqual([monday]);
  });

  it('does not return rows to the up-to-date device that pushed them', async () => {
    const { cursor } = await client.pushRows({ attempts: [buildAttempt()] });
    expect((await client.pullAllPages(cursor)).attempts).toEqual([]);
  });

  it("still delivers another device's rows after a push", async () => {
    const attempt = buildAttempt();
    await client.pushRows({ attempts: [attempt] });
    const { cursor } = await client.pushRows({ cursor: null, marks: [buildMark()] });
    expect((await client.pullAllPages(cursor)).attempts).toEqual([attempt]);
  });

  it("omits other accounts' rows", async () => {
    await (await createSyncClient(api)).pushRows({ attempts: [buildAttempt()] });
    await client.pushRows({ marks: [buildMark()] });
    expect((await client.pullAllPages()).attempts).toEqual([]);
  });

  it('splits pages by row count', async () => {
    const marks = Array.from({ length: MAX_PAGE_ROW_COUNT }, (_, index) =>
      buildMark({ itemId: `step-${index}` }),
    );
    await client.pushRows({ attempts: [buildAttempt()], marks });
    expect(await client.pullAllPages()).toMatchObject({ marks, pageCount: 2 });
  });

  it('splits pages by size', async () => {
    const attempts = buildAttempts(4, 1_000);
    await client.pushRows({ attempts });
    expect(await client.pullAllPages()).toMatchObject({ attempts, pageCount: 2 });
  });

  it.each(['abc', '-1', '\0', `${'9'.repeat(30)}.1.${randomUUID()}`])(
    'refuses the malformed cursor %j',
    async (cursor) => {
      expectError(await client.requestPull(cursor), 'invalid_cursor');
    },
  );
});

describe('concurrent pushes', () => {
  it('never make a pull skip a row', async () => {
    const batchesByDevice = Array.from({ length: 4 }, () =>
      Array.from({ length: 15 }, (_, index) => buildAttempts(2, index % 3 === 0 ? 300 : 1)),
    );
    let isPushing = true;
    const pushes = Promise.all(
      batchesByDevice.map(async (batches) => {
        for (const attempts of batches) await client.pushRows({ attempts });
      }),
    ).finally(() => (isPushing = false));

    const pulledIds: string[] = [];
    let cursor: string | undefined;
    for (let isLastPull = false; !isLastPull;) {
      isLastPull = !isPushing;
      const result = await client.pullAllPages(cursor);
      pulledIds.push(...result.attempts.map(({ id }) => id));
      cursor = result.cursor;
    }
    await pushes;

    const pushedIds = batchesByDevice.flat(2).map(({ id }) => id);
    expect(pulledIds.sort()).toEqual(pushedIds.sort());
  });

  it('commit in revision order when the first one is delayed', async () => {
    const waitForBlockedQueries = (count: number) =>
      vi.waitUntil(async () => {
        const { rowCount } = await api.runQuery(
          "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
        );
        return rowCount === count;
      }, 5_000);
    const edited = buildMark({ itemId: 'first', updatedAt: 2 });
    const added = buildMark({ itemId: 'second' });
    const { cursor } = await client.pushRows({ marks: [{ ...edited, updatedAt: 1 }] });

    // This lock delays the first push after it has chosen its revision.
    const blocker = await api.stack.database.$client.connect();
    await blocker.query('BEGIN; SELECT FROM sync_records FOR UPDATE');
    const firstPush = client.pushRows({ marks: [edited] });
    await waitForBlockedQueries(1);
    const secondPush = client.pushRows({ marks: [added] });
    await waitForBlockedQueries(2);
    const pullDuringDelay = await client.pullAllPages(cursor);
    await blocker.query('COMMIT').finally(() => blocker.release());
    await Promise.all([firstPush, secondPush]);

    expect((await client.pullAllPages(pullDuringDelay.cursor)).marks).toEqual([edited, added]);
  });
});

describe('cursor mismatch', () => {
  async function losePushToRestore() {
    const { cursor: cursorBeforeBackup } = await client.pushRows({ marks: [buildMark()] });
    const restoreBackup = await backUpSyncRows(api, client.account.userId);
    const { cursor } = await client.pushRows({
      cursor: cursorBeforeBackup,
      attempts: [buildAttempt()],
    });
    await restoreBackup();
    return { cursorBeforeBackup, cursor };
  }

  it('is reported to a device whose acknowledged push was lost', async () => {
    const { cursor } = await losePushToRestore();
    expectError(await client.requestPull(cursor), 'cursor_mismatch');
  });

  it('is still reported after another device has reused the lost revision', async () => {
    const { cursor } = await losePushToRestore();
    await client.pushRows({ attempts: [buildAttempt()] });
    await client.pushRows({ attempts: [buildAttempt()] });
    expectError(await client.requestPull(cursor), 'cursor_mismatch');
  });

  it('stops a push before it writes', async () => {
    const { cursor } = await losePushToRestore();
    const response = await client.requestPush({ cursor, attempts: [buildAttempt()] });
    expectError(response, 'cursor_mismatch');
    expect((await client.pullAllPages()).attempts).toEqual([]);
  });

  it('is not reported to a device that saw nothing after the backup', async () => {
    const { cursorBeforeBackup } = await losePushToRestore();
    expect((await client.requestPull(cursorBeforeBackup)).status).toBe(200);
  });

  it("is reported for a cursor ahead of the account's revision", async () => {
    const { cursor } = await client.pushRows({ marks: [buildMark()] });
    const cursorAhead = formatCursor({ ...parseCursor(cursor), pulledRevision: 2 });
    expectError(await client.requestPull(cursorAhead), 'cursor_mismatch');
  });

  it("is reported for another account's cursor", async () => {
    await client.pushRows({ marks: [buildMark()] });
    const { cursor } = await (await createSyncClient(api)).pushRows({ marks: [buildMark()] });
    expectError(await client.requestPull(cursor), 'cursor_mismatch');
  });
});
