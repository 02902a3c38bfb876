import { SectionHeader } from '@/components/Layout/SectionHeader';
import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { getBankIcon } from '@/components/Quiz/topicIcons';
import { useAccessGate } from '@/hooks/data/useAccess';
import { useStartQuiz } from '@/hooks/quiz/useStartQuiz';
import type { HomeOverview } from '@/services/overviews/homeOverview';

export function WeakTopics({ weakTopics }: Pick<HomeOverview, 'weakTopics'>) {
  const { isLocked } = useAccessGate();
  const startQuiz = useStartQuiz();
  if (weakTopics.length === 0) return null;

  return (
    <>
      <SectionHeader title="Weak topics" />
      <RowGroup>
        {weakTopics.map(({ bank, percentage }) => {
          const request = { kind: 'topic', refId: bank.id } as const;
          return (
            <ListRow
              key={bank.id}
              icon={getBankIcon(bank.id)}
              title={bank.title}
              percentage={percentage}
              isLocked={isLocked(request)}
              onPress={() => startQuiz(request)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
