import { useNavigation } from '@react-navigation/native';

import { CoverageRow } from '@/components/Charts/CoverageRow';
import { QueryStatus } from '@/components/Feedback/QueryStatus';
import { CASE_SUBJECT_ICONS } from '@/components/Quiz/topicIcons';
import { CASE_SUBJECT_TITLES } from '@/domain/content/catalogue';
import { useCaseProgress } from '@/hooks/progress/useProgressReports';

import { CoverageSection } from './CoverageSection';
import { MockHistoryCard } from './MockHistoryCard';

export function CaseProgress() {
  const navigation = useNavigation();
  const query = useCaseProgress();
  if (!query.data) return <QueryStatus query={query} />;

  const openCaseStudies = () =>
    navigation.navigate('Tabs', { screen: 'CaseStudies' }, { pop: true });
  return (
    <>
      <MockHistoryCard kind="caseMock" mocks={query.data.mocks} onStart={openCaseStudies} />
      <CoverageSection
        title="By subject"
        note="“Latest” counts your last answer to each question."
        moduleId={2}
        lockedTitle="Track every subject"
      >
        {query.data.subjects.map(({ subject, coverage }) => (
          <CoverageRow
            key={subject}
            icon={CASE_SUBJECT_ICONS[subject]}
            title={CASE_SUBJECT_TITLES[subject]}
            coverage={coverage}
            onPress={openCaseStudies}
          />
        ))}
      </CoverageSection>
    </>
  );
}
