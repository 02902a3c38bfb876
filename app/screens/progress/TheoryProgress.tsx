import { useNavigation } from '@react-navigation/native';

import { CoverageRow } from '@/components/Charts/CoverageRow';
import { QueryStatus } from '@/components/Feedback/QueryStatus';
import { getBankIcon } from '@/components/Quiz/topicIcons';
import { useTheoryProgress } from '@/hooks/progress/useProgressReports';
import { useStartQuiz } from '@/hooks/quiz/useStartQuiz';

import { CoverageSection } from './CoverageSection';
import { EstimateCard } from './EstimateCard';
import { MockHistoryCard } from './MockHistoryCard';

export function TheoryProgress() {
  const navigation = useNavigation();
  const query = useTheoryProgress();
  const startQuiz = useStartQuiz();
  if (!query.data) return <QueryStatus query={query} />;

  const { estimate, mocks, topics } = query.data;
  return (
    <>
      <EstimateCard estimate={estimate} />
      <MockHistoryCard
        kind="theoryMock"
        mocks={mocks}
        onStart={() => navigation.navigate('TheoryMock')}
      />
      <CoverageSection
        title="By topic"
        note="“Latest” counts your last answer to each question. “All time” counts every answer."
        moduleId={1}
        lockedTitle="Track every topic"
      >
        {topics.map(({ bank, coverage, lifetimePercentage }) => (
          <CoverageRow
            key={bank.id}
            icon={getBankIcon(bank.id)}
            title={bank.title}
            coverage={coverage}
            lifetimePercentage={lifetimePercentage}
            onPress={() => startQuiz({ kind: 'topic', refId: bank.id })}
          />
        ))}
      </CoverageSection>
    </>
  );
}
