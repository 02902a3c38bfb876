import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { ActionButton } from '@/components/Buttons/ActionButton';
import { Screen } from '@/components/Layout/Screen';
import { ScreenFooter } from '@/components/Layout/ScreenFooter';
import { ScreenHeader } from '@/components/Layout/ScreenHeader';
import { useContent } from '@/context/StorageContext';
import { getQuestionMissingModule } from '@/domain/access/access';
import { getGroupTitle } from '@/domain/content/contentIndex';
import { useAccess } from '@/hooks/data/useAccess';
import { useContentQuery } from '@/hooks/data/useContentQuery';
import { useHaptics } from '@/hooks/useHaptics';

import { PendingScreen } from '../errors/PendingScreen';
import { LockedScreen } from '../purchases/LockedScreen';
import { QuestionPage } from '../quiz/QuestionPage';

/** One question outside any attempt. The answer is not stored, so no score or attempt changes. */
export function SearchQuestionScreen({ route, navigation }: ScreenProps<'SearchQuestion'>) {
  const { questionId } = route.params;
  const content = useContent();
  const access = useAccess();
  const playHaptic = useHaptics();
  const [chosenIndexes, setChosenIndexes] = useState<Record<string, number>>({});
  const query = useContentQuery(['question', questionId], async (repository) => {
    const [question] = await repository.getQuestions([questionId]);
    if (!question) return null;
    const scenarios = await repository.getScenarios(question.caseId ? [question.caseId] : []);
    return { question, scenario: scenarios[question.caseId ?? ''] };
  });
  if (!query.data) return <PendingScreen query={query} />;

  const { question, scenario } = query.data;
  const missingModuleId = getQuestionMissingModule(question, access, content);
  if (missingModuleId) return <LockedScreen title="Question" moduleId={missingModuleId} />;

  // Held by id, because a link to another question reuses this screen.
  const chosenIndex = chosenIndexes[questionId] ?? null;

  function chooseOption(optionIndex: number) {
    playHaptic(optionIndex === question.correctIndex ? 'success' : 'error');
    setChosenIndexes((previous) => ({ [questionId]: optionIndex, ...previous }));
  }

  return (
    <Screen>
      <ScreenHeader title="Question" />
      <QuestionPage
        question={question}
        scenario={scenario}
        label={`${getGroupTitle(content, question)} · Not scored`}
        answer={{ chosenIndex, flagged: false }}
        isMarked={chosenIndex !== null}
        onChoose={chooseOption}
      />
      {chosenIndex !== null && (
        <ScreenFooter primary={<ActionButton label="Done" onPress={navigation.goBack} />} />
      )}
    </Screen>
  );
}
