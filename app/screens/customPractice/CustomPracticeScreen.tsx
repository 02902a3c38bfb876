import { useState } from 'react';

import { ActionButton } from '@/components/Buttons/ActionButton';
import { SegmentedControl } from '@/components/Form/SegmentedControl';
import { Screen } from '@/components/Layout/Screen';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { ScreenFooter } from '@/components/Layout/ScreenFooter';
import { ScreenHeader } from '@/components/Layout/ScreenHeader';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { useServices } from '@/context/ServicesContext';
import {
  drawPracticeQuestionIds,
  PRACTICE_LENGTHS,
  type QuestionFilter,
} from '@/domain/practice/customPractice';
import { formatCount } from '@/domain/text/formatting';
import { useProgressQuery } from '@/hooks/data/useProgressQuery';
import { useStartQuiz } from '@/hooks/quiz/useStartQuiz';
import { loadPracticeGroups } from '@/services/overviews/practiceGroups';

import { GroupPicker } from './GroupPicker';
import { MatchSummary } from './MatchSummary';
import { PendingScreen } from '../errors/PendingScreen';

const FILTER_OPTIONS: { value: QuestionFilter; label: string }[] = [
  { value: 'any', label: 'Any' },
  { value: 'unseen', label: 'Unseen' },
  { value: 'wrong', label: 'Wrong' },
  { value: 'bookmarked', label: 'Bookmarked' },
];
const LENGTH_OPTIONS = PRACTICE_LENGTHS.map((value) => ({ value, label: String(value) }));

export function CustomPracticeScreen() {
  const query = useProgressQuery(['practiceGroups'], loadPracticeGroups);
  const { getRandom } = useServices();
  const startQuiz = useStartQuiz();
  const [filter, setFilter] = useState<QuestionFilter>('any');
  const [length, setLength] = useState<(typeof PRACTICE_LENGTHS)[number]>(20);
  // Exclusions are stored, so that a topic which a purchase unlocks arrives selected.
  const [excludedGroupIds, setExcludedGroupIds] = useState<string[]>([]);
  const groups = query.data;
  if (!groups) return <PendingScreen query={query} />;

  const selectedGroups = groups.filter(({ id }) => !excludedGroupIds.includes(id));
  const questions = selectedGroups.flatMap((group) => group.questionsByFilter[filter]);
  const questionCount = Math.min(length, questions.length);

  function startPractice() {
    const questionIds = drawPracticeQuestionIds(questions, length, getRandom);
    startQuiz({ kind: 'customPractice', questionIds });
  }

  return (
    <Screen>
      <ScreenHeader title="Custom practice" />
      <ScreenBody>
        <SectionHeader title="How many?" />
        <SegmentedControl
          label="Number of questions"
          options={LENGTH_OPTIONS}
          selectedValue={length}
          onSelect={setLength}
        />
        <SectionHeader title="Which questions?" />
        <SegmentedControl
          label="Which questions"
          options={FILTER_OPTIONS}
          selectedValue={filter}
          onSelect={setFilter}
        />
        <MatchSummary
          filter={filter}
          matchCount={questions.length}
          hasSelection={selectedGroups.length > 0}
          hasMatchesElsewhere={groups.some((group) => group.questionsByFilter[filter].length > 0)}
        />
        <GroupPicker
          groups={groups}
          filter={filter}
          excludedIds={excludedGroupIds}
          onChange={setExcludedGroupIds}
        />
      </ScreenBody>
      <ScreenFooter
        primary={
          <ActionButton
            label={
              questionCount > 0
                ? `Start ${formatCount(questionCount, 'question')}`
                : 'No questions to start'
            }
            disabled={questionCount === 0}
            onPress={startPractice}
          />
        }
      />
    </Screen>
  );
}
