import { request as createHttpRequest } from 'node:http';

import { beforeEach, describe, expect, it } from 'vitest';

import {
  buildAnswers,
  buildAttempt,
  buildAttempts,
  buildMark,
  buildTombstone,
} from '../../test/builders.ts';
import { createSyncClient, type SyncClient } from '../../test/syncClient.ts';
import { expectError, setUpTestApi } from '../../test/testApi.ts';
import { MAX_PUSH_ATTEMPT_COUNT, MAX_PUSH_BYTES } from './contract.ts';

const api = setUpTestApi();
let client: SyncClient;

beforeEach(async () => {
  client = await createSyncClient(api);
});

describe('attempt conflicts', () => {
  const base = buildAttempt({ updatedAt: 2_000 });
  const later = { ...base, updatedAt: 3_000 };
  const tied = { ...base, score: 2 };
  const submitted = { ...base, state: 'submitted', updatedAt: 1_000 } as const;
  const tombstone = buildTombstone(base, 500);

  it.each([
    ['a later version', base, later],
    ['an earlier submission over a version in progress', base, submitted],
    ['an earlier tombstone over a submission', submitted, tombstone],
    ['a repeated version', base, base],
  ])('accepts %s', async (_name, stored, incoming) => {
    await client.pushRows({ attempts: [stored] });
    const { attempts: results } = await client.pushRows({ attempts: [incoming] });
    expect(results).toEqual([{ status: 'accepted' }]);
    expect((await client.pullAllPages()).attempts).toEqual([incoming]);
  });

  it.each([
    ['an earlier version', later, base],
    ['a tie', base, tied],
    ['a later edit of a submission', submitted, { ...submitted, score: 2, updatedAt: 9_000 }],
    ['a later reopening of a submission', submitted, later],
    ['a later version of a deleted attempt', tombstone, submitted],
    ['a second tombstone', tombstone, buildTombstone(base, 9_000)],
  ])("returns the server's copy for %s", async (_name, stored, incoming) => {
    await client.pushRows({ attempts: [stored] });
    const { attempts: results } = await client.pushRows({ attempts: [incoming] });
    expect(results).toEqual([{ status: 'superseded', current: stored }]);
    expect((await client.pullAllPages()).attempts).toEqual([stored]);
  });

  it("drops a tombstone's answers", async () => {
    await client.pushRows({ attempts: [{ ...tombstone, answers: buildAnswers(3) }] });
    expect((await client.pullAllPages()).attempts).toEqual([tombstone]);
  });
});

describe('mark conflicts', () => {
  it('lets a later tick replace a tombstone', async () => {
    const tick = buildMark({ updatedAt: 2 });
    await client.pushRows({ marks: [buildMark({ updatedAt: 1, deletedAt: 1, isSet: false })] });
    await client.pushRows({ marks: [tick] });
    expect((await client.pullAllPages()).marks).toEqual([tick]);
  });

  it("returns the server's copy on a tie", async () => {
    await client.pushRows({ marks: [buildMark()] });
    const { marks: results } = await client.pushRows({ marks: [buildMark({ isSet: false })] });
    expect(results).toEqual([{ status: 'superseded', current: buildMark() }]);
  });

  it('keeps marks of different kinds for one item apart', async () => {
    const marks = [buildMark({ kind: 'bookmark' }), buildMark({ kind: 'readMark' })];
    await client.pushRows({ marks });
    expect((await client.pullAllPages()).marks).toEqual(marks);
  });
});

describe('invalid rows', () => {
  const [answer] = buildAnswers(1);
  const clipResult = { clipId: 'clip-1', score: 4, maxScore: 5, watchedAt: 1 };

  it.each([
    ['id', { id: 'not-a-uuid' }],
    ['kind', { kind: 'quiz' }],
    ['refId', { refId: 'a\0b' }],
    ['refId', { refId: '\ud800' }],
    ['score', { score: -1 }],
    ['updatedAt', { updatedAt: 1e300 }],
    ['activeMs', { activeMs: 1.5 }],
    ['answers', { answers: buildAnswers(1_001) }],
    ['answers.1.chosenIndex', { answers: [answer, { ...answer, chosenIndex: 4 }, answer] }],
    ['answers.0.questionId', { answers: Array.from({ length: 300_000 }, () => ({})) }],
    [
      'clipResults.0.clickTimesMs',
      { clipResults: [{ ...clipResult, clickTimesMs: Array(201).fill(1) }] },
    ],
  ])('reports an invalid %s and stores the other rows', async (path, overrides) => {
    const valid = buildAttempt();
    const invalid = { ...buildAttempt(), ...overrides };
    const { attempts: results } = await client.pushRows({ attempts: [invalid, valid] });
    expect(results.map(({ status }) => status)).toEqual(['rejected', 'accepted']);
    expect(results[0]).toHaveProperty('message', expect.stringContaining(`${path}:`));
    expect((await client.pullAllPages()).attempts).toEqual([valid]);
  });

  it('rejects a row that is not an object, and a repeated key', async () => {
    const { marks: results } = await client.pushRows({ marks: [null, buildMark(), buildMark()] });
    expect(results.map(({ status }) => status)).toEqual(['rejected', 'accepted', 'rejected']);
  });
});

describe('limits', () => {
  it('stores an attempt that is at every limit', async () => {
    const clipResult = { clipId: 'c'.repeat(128), score: null, maxScore: 5, watchedAt: null };
    const attempt = buildAttempt({
      answers: buildAnswers(1_000),
      clipResults: Array.from({ length: 50 }, () => ({
        ...clipResult,
        clickTimesMs: Array<number>(200).fill(3_600_000),
      })),
    });
    await client.pushRows({ attempts: [attempt] });
    expect((await client.pullAllPages()).attempts).toEqual([attempt]);
  });

  it('refuses too many rows and stores none', async () => {
    const attempts = buildAttempts(MAX_PUSH_ATTEMPT_COUNT + 1, 0);
    expectError(await client.requestPush({ attempts }), 'invalid_request');
    expect((await client.pullAllPages()).attempts).toEqual([]);
  });

  it('refuses an oversized body', async () => {
    const response = await client.requestPush({ marks: ['x'.repeat(MAX_PUSH_BYTES)] });
    expectError(response, 'payload_too_large');
  });

  it('keeps serving when uploads stall and are then dropped', async () => {
    const headers = {
      authorization: `Bearer ${client.token}`,
      'content-type': 'application/json',
      'content-length': MAX_PUSH_BYTES,
    };
    const stalledUploads = Array.from({ length: 20 }, () => {
      const upload = createHttpRequest(`${api.stack.url}/sync/push`, { method: 'POST', headers });
      upload.on('error', () => undefined).write('{');
      return upload;
    });
    await client.pushRows({ marks: [buildMark()] });
    await client.pullAllPages();
    for (const upload of stalledUploads) upload.destroy();

    expect((await client.requestPush({ attempts: buildAttempts(10, 100) })).status).toBe(200);
  });
});

describe('account isolation', () => {
  it("neither reads nor changes another account's row with the same id", async () => {
    const attempt = buildAttempt({ state: 'submitted' });
    await client.pushRows({ attempts: [attempt] });
    const other = await createSyncClient(api);

    const response = await other.pushRows({ attempts: [{ ...attempt, updatedAt: 0, score: 0 }] });
    await other.pushRows({ attempts: [buildTombstone(attempt, 1)] });

    expect(response.attempts).toEqual([{ status: 'accepted' }]);
    expect((await client.pullAllPages()).attempts).toEqual([attempt]);
  });

  it('requires a token', async () => {
    const response = await api.post('/sync/push', { cursor: null, attempts: [], marks: [] });
    expectError(response, 'unauthorized');
  });
});
