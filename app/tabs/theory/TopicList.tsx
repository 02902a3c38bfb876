import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { getBankIcon } from '@/components/Quiz/topicIcons';
import { formatCount } from '@/domain/text/formatting';
import { useAccess, useAccessGate } from '@/hooks/data/useAccess';
import { useStartQuiz } from '@/hooks/quiz/useStartQuiz';
import type { TheoryOverview } from '@/services/overviews/theoryOverview';

export function TopicList({ topics }: Pick<TheoryOverview, 'topics'>) {
  const isTrial = !useAccess().ownedModules.includes(1);
  const { isLocked } = useAccessGate();
  const startQuiz = useStartQuiz();
  // During the trial, the bank that can be opened comes first.
  const orderedTopics = [...topics].sort((first, second) =>
    isTrial ? Number(second.bank.freeTrial) - Number(first.bank.freeTrial) : 0,
  );

  return (
    <RowGroup>
      {orderedTopics.map(({ bank, percentage, seenCount }) => {
        const request = { kind: 'topic', refId: bank.id } as const;
        const size =
          seenCount > 0
            ? `${seenCount} of ${bank.questionCount} seen`
            : formatCount(bank.questionCount, 'question');
        return (
          <ListRow
            key={bank.id}
            icon={getBankIcon(bank.id)}
            title={bank.title}
            subtitle={isTrial && bank.freeTrial ? `Free · ${size}` : size}
            percentage={percentage}
            isLocked={isLocked(request)}
            onPress={() => startQuiz(request)}
          />
        );
      })}
    </RowGroup>
  );
}
