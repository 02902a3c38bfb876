import type { Attempt } from '@/domain/attempts/attempt';
import type { Mark } from '@/domain/marks/mark';
import {
  canReplaceAttempt,
  canReplaceMark,
  getMarkKey,
  type SyncRows,
} from '@/domain/sync/versions';
import { ApiError } from '@/services/api/apiError';
import type { ApiSchemas } from '@/services/api/apiTypes';

/** Small, so that tests cross page boundaries. */
const PAGE_SIZE = 5;

type Row = Attempt | Mark;
type PushResult<Pushed> =
  | { status: 'accepted' }
  | { status: 'superseded'; current: Pushed }
  | { status: 'rejected'; message: string };

interface LogEntry {
  key: string;
  row: Row;
  /** Random, so that a cursor from a lost history matches nothing. */
  epoch: string;
}

const isAttempt = (row: Row): row is Attempt => 'id' in row;
const isMark = (row: Row): row is Mark => !isAttempt(row);

/** Stands for the server's validation: every number must be a non-negative integer. */
function isValid(value: unknown): boolean {
  if (typeof value === 'number') return Number.isInteger(value) && value >= 0;
  return typeof value !== 'object' || value === null || Object.values(value).every(isValid);
}

function splitRows(entries: LogEntry[]): SyncRows {
  const rows = entries.map(({ row }) => structuredClone(row));
  return { attempts: rows.filter(isAttempt), marks: rows.filter(isMark) };
}

/** One account's rows, as a log of every stored version. A cursor holds an index into it. */
export function createFakeSyncStore(createId: () => string) {
  const initialEpoch = createId();
  let log: LogEntry[] = [];

  const findCurrent = (key: string) => log.findLast((entry) => entry.key === key);
  const listCurrent = (index: number) =>
    log.slice(index).filter((entry) => entry === findCurrent(entry.key));
  const createCursor = (index: number) => `${index}.${log.at(-1)?.epoch ?? initialEpoch}`;

  function parseCursor(cursor: string | null): number {
    if (cursor === null) return 0;
    const [index, epoch] = cursor.split('.');
    if (!epoch) throw new ApiError('invalid_cursor', `Cursor ${cursor} is malformed`);
    if (epoch !== initialEpoch && !log.some((entry) => entry.epoch === epoch)) {
      throw new ApiError('cursor_mismatch', `Cursor ${cursor} is not in this history`);
    }
    return Number(index);
  }

  function mergeRow<Pushed extends Row>(
    key: string,
    row: Pushed,
    canReplace: (incoming: Pushed, stored: Pushed) => boolean,
  ): PushResult<Pushed> {
    if (!isValid(row)) return { status: 'rejected', message: `${key} has an invalid number` };
    const stored = findCurrent(key)?.row as Pushed | undefined;
    if (!stored || canReplace(row, stored)) {
      log.push({ key, row: structuredClone(row), epoch: createId() });
    } else if (JSON.stringify(stored) !== JSON.stringify(row)) {
      return { status: 'superseded', current: structuredClone(stored) };
    }
    return { status: 'accepted' };
  }

  return {
    listRows: () => splitRows(listCurrent(0)),

    /** Returns a function that restores the rows as they are now. */
    createBackup(): () => void {
      const backup = [...log];
      return () => {
        log = [...backup];
      };
    },

    pushChanges(request: ApiSchemas['PushRequest']): ApiSchemas['PushResponse'] {
      const index = parseCursor(request.cursor);
      const hasPulledAll = index === log.length;
      const attempts = request.attempts.map((attempt) => {
        const row =
          attempt.deletedAt === null ? attempt : { ...attempt, answers: [], clipResults: [] };
        return mergeRow(attempt.id, row, canReplaceAttempt);
      });
      const marks = request.marks.map((mark) =>
        mergeRow<Mark>(getMarkKey(mark), mark, canReplaceMark),
      );
      return { cursor: createCursor(hasPulledAll ? log.length : index), attempts, marks };
    },

    pullChanges(cursor: string | null): ApiSchemas['PullResponse'] {
      const entries = listCurrent(parseCursor(cursor));
      const nextEntry = entries[PAGE_SIZE];
      return {
        cursor: createCursor(nextEntry ? log.indexOf(nextEntry) : log.length),
        hasMore: nextEntry !== undefined,
        ...splitRows(entries.slice(0, PAGE_SIZE)),
      };
    },
  };
}

export type FakeSyncStore = ReturnType<typeof createFakeSyncStore>;
