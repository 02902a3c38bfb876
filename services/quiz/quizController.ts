import type { AttemptRepository } from '@/database/progress/attemptRepository';
import { createEmitter } from '@/domain/async/createEmitter';
import { chooseOption, moveToQuestion, toggleFlag } from '@/domain/attempts/answering';
import type { Attempt } from '@/domain/attempts/attempt';
import { abandonAttempt, submitAttempt } from '@/domain/attempts/finishing';
import type { Question } from '@/domain/content/question';

import type { Clock } from '../clock';

/** A longer gap between two actions means that the learner put the phone down. */
const MAX_ACTIVE_GAP_MS = 10 * 60_000;

export type SaveErrorCause = 'writeFailed' | 'attemptReset';

interface QuizControllerOptions {
  initialAttempt: Attempt;
  attempts: AttemptRepository;
  clock: Clock;
  onSaveError(cause: SaveErrorCause): void;
}

/**
 * Runs one attempt. Each action shows at once and is saved straight after; if the save fails, the
 * attempt goes back to what is stored.
 */
export function createQuizController(options: QuizControllerOptions) {
  const { attempts, clock, onSaveError } = options;
  const changes = createEmitter();
  let attempt = options.initialAttempt;
  let savedAttempt = attempt;
  let lastActionAt = clock.getNow();

  function publish(nextAttempt: Attempt): void {
    attempt = nextAttempt;
    changes.emit();
  }

  /** Returns the time since the previous action, and starts a new interval. */
  function takeActiveMs(): number {
    const elapsedMs = clock.getNow() - lastActionAt;
    lastActionAt += elapsedMs;
    return Math.min(Math.max(elapsedMs, 0), MAX_ACTIVE_GAP_MS);
  }

  async function handleSaveError(): Promise<void> {
    const storedAttempt = await attempts.getAttempt(attempt.id).catch(() => savedAttempt);
    // The attempt is gone where another device has reset progress. One that has finished refuses
    // a late action, which is not a failure of storage.
    if (!storedAttempt) onSaveError('attemptReset');
    else if (storedAttempt.state === 'inProgress') onSaveError('writeFailed');
    publish(storedAttempt ?? abandonAttempt(savedAttempt, clock.getNow()));
  }

  async function applyChange(changed: Attempt): Promise<void> {
    if (changed === attempt || attempt.state !== 'inProgress') return;

    const answerIndex = changed.answers === attempt.answers ? null : attempt.currentIndex;
    const timed = { ...changed, activeMs: changed.activeMs + takeActiveMs() };
    publish(timed);
    try {
      await attempts.saveQuizProgress(timed, answerIndex, clock.getNow());
      savedAttempt = timed;
    } catch {
      await handleSaveError();
    }
  }

  async function finish(transform: typeof submitAttempt): Promise<void> {
    const activeMs = attempt.activeMs + takeActiveMs();
    try {
      publish(
        await attempts.updateRunning(attempt.id, clock.getNow(), (stored, now) =>
          transform({ ...stored, activeMs }, now),
        ),
      );
    } catch {
      await handleSaveError();
    }
  }

  return {
    getAttempt: () => attempt,
    subscribe: changes.subscribe,
    chooseOption: (question: Question, optionIndex: number) =>
      applyChange(chooseOption(attempt, question, optionIndex, clock.getNow())),
    toggleFlag: () => applyChange(toggleFlag(attempt)),
    moveTo: (index: number) => applyChange(moveToQuestion(attempt, index)),
    moveBy: (offset: number) => applyChange(moveToQuestion(attempt, attempt.currentIndex + offset)),
    submit: () => finish(submitAttempt),
    abandon: () => finish(abandonAttempt),
  };
}
