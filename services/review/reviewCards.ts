import { rebuildStaleCards, selectReviewCards } from '@/database/progress/reviewCardCache';
import type { ReviewCards } from '@/domain/review/reviewCard';

import type { AppStorage } from '../storage/appStorage';

/** Small enough that one batch of a heavy learner's cards takes less than a frame. */
export const REBUILD_BATCH_SIZE = 100;

/** Brings the cached cards up to date with the stored answers, and returns them. */
export async function loadReviewCards({ progressDatabase }: AppStorage): Promise<ReviewCards> {
  // A full disk must not stop the learner reading. Cards that stay stale are tried again next time.
  const rebuildBatch = () => rebuildStaleCards(progressDatabase, REBUILD_BATCH_SIZE).catch(() => 0);

  while ((await rebuildBatch()) === REBUILD_BATCH_SIZE) await yieldToEventLoop();
  return selectReviewCards(progressDatabase);
}

/** Lets touches, rendering and other queries run between the batches of a long rebuild. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
