import { ApiError } from '../http/apiError.ts';

const CURSOR_PATTERN = /^(\d{1,15})\.(\d{1,15})\.([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

/** A state of an account's history. A restored backup cannot reproduce a lost random `epoch`. */
export interface Checkpoint {
  revision: number;
  epoch: string;
}

export interface Cursor {
  /** The device has every row up to this revision. */
  pulledRevision: number;
  /** The newest state that the device has seen, through a pull or an acknowledged push. */
  checkpoint: Checkpoint;
}

export const INITIAL_CHECKPOINT: Checkpoint = {
  revision: 0,
  epoch: '00000000-0000-0000-0000-000000000000',
};

export function formatCursor({ pulledRevision, checkpoint }: Cursor): string {
  return `${pulledRevision}.${checkpoint.revision}.${checkpoint.epoch}`;
}

export function parseCursor(text: string | null | undefined): Cursor {
  if (!text) return { pulledRevision: 0, checkpoint: INITIAL_CHECKPOINT };
  const [, pulledRevision, revision, epoch] = CURSOR_PATTERN.exec(text) ?? [];
  if (epoch === undefined) {
    throw new ApiError('invalid_cursor', 'The cursor is not one that this server issued.');
  }
  return {
    pulledRevision: Number(pulledRevision),
    checkpoint: { revision: Number(revision), epoch },
  };
}
