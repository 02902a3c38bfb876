import { useState } from 'react';

import { AppText } from '@/components/AppText';
import { ActionButton } from '@/components/Buttons/ActionButton';
import { Notice } from '@/components/Feedback/Notice';
import { AnswerFilterChips } from '@/components/Quiz/AnswerFilterChips';
import { AnswerGrid } from '@/components/Quiz/AnswerGrid';
import { Sheet } from '@/components/Sheets/Sheet';
import type { Attempt } from '@/domain/attempts/attempt';
import { countAnswers, filterAnswers, type AnswerFilter } from '@/domain/attempts/results';
import { formatCount } from '@/domain/text/formatting';

export interface ReviewSheetProps {
  attempt: Attempt;
  onSelect(index: number): void;
  onSubmit(): void;
  onClose(): void;
}

export function ReviewSheet({ attempt, onSelect, onSubmit, onClose }: ReviewSheetProps) {
  const [filter, setFilter] = useState<AnswerFilter>('all');
  const [isWarningShown, setIsWarningShown] = useState(false);
  const answers = filterAnswers(attempt.answers, filter);
  const unansweredCount = countAnswers(attempt.answers, 'unanswered');

  function selectQuestion(index: number) {
    onClose();
    onSelect(index);
  }

  function submit() {
    onClose();
    onSubmit();
  }

  function warnOfUnanswered() {
    setFilter('unanswered');
    setIsWarningShown(true);
  }

  // The safe button takes the position of "Submit test", so that a double tap submits nothing.
  const footer = isWarningShown ? (
    <>
      <Notice
        tone="warning"
        icon="alert-triangle"
        message={`${formatCount(unansweredCount, 'question')} unanswered. Each will count as wrong.`}
        isAnnounced
      />
      <ActionButton label="Submit anyway" variant="secondary" onPress={submit} />
      <ActionButton label="Keep going" onPress={onClose} />
    </>
  ) : (
    <ActionButton label="Submit test" onPress={unansweredCount > 0 ? warnOfUnanswered : submit} />
  );

  return (
    <Sheet title="Review answers" footer={footer} onClose={onClose}>
      <AnswerFilterChips
        answers={attempt.answers}
        filters={['all', 'unanswered', 'flagged']}
        selectedFilter={filter}
        onSelect={setFilter}
      />
      {answers.length > 0 ? (
        <AnswerGrid
          answers={answers}
          currentIndex={attempt.currentIndex}
          onSelect={selectQuestion}
        />
      ) : (
        <AppText color="textMuted">
          {filter === 'flagged'
            ? 'Nothing is flagged. Tap Flag on a question to come back to it.'
            : "You've answered every question."}
        </AppText>
      )}
    </Sheet>
  );
}
