import { Notice } from '@/components/Feedback/Notice';
import type { QuestionFilter } from '@/domain/practice/customPractice';
import { formatCount } from '@/domain/text/formatting';

const EMPTY_MESSAGES: Record<QuestionFilter, string> = {
  any: 'There are no questions to practise.',
  unseen: "You've seen every question here. Try Wrong or Any.",
  wrong: 'No wrong answers to go over in these topics. Try Unseen or Any.',
  bookmarked: 'No bookmarks in these topics. Tap the bookmark above a question to keep it here.',
};

export interface MatchSummaryProps {
  filter: QuestionFilter;
  matchCount: number;
  hasSelection: boolean;
  /** Whether selecting more topics would find a match. */
  hasMatchesElsewhere: boolean;
}

export function MatchSummary(props: MatchSummaryProps) {
  if (props.matchCount === 0) {
    return <Notice tone="warning" message={getEmptyMessage(props)} isAnnounced />;
  }
  const message = formatCount(props.matchCount, 'question matches', 'questions match');
  return <Notice icon="check-circle" message={message} isAnnounced />;
}

function getEmptyMessage({ filter, hasSelection, hasMatchesElsewhere }: MatchSummaryProps) {
  if (!hasSelection) return 'Choose at least one topic.';
  if (hasMatchesElsewhere) return 'None in the topics you chose. Add a topic that has some.';
  return EMPTY_MESSAGES[filter];
}
