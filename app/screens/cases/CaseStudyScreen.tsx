import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/stack';
import { ActionButton } from '@/components/Buttons/ActionButton';
import { Badge } from '@/components/Indicators/Badge';
import { Screen } from '@/components/Layout/Screen';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { ScreenFooter } from '@/components/Layout/ScreenFooter';
import { ScreenHeader } from '@/components/Layout/ScreenHeader';
import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { CASE_SUBJECT_ICONS } from '@/components/Quiz/topicIcons';
import { SPACING } from '@/constants/layout';
import { useContent } from '@/context/StorageContext';
import { CASE_SUBJECT_TITLES } from '@/domain/content/catalogue';
import { formatCount } from '@/domain/text/formatting';
import { useAccessGate } from '@/hooks/data/useAccess';
import { useContentQuery } from '@/hooks/data/useContentQuery';
import { useCaseOverview } from '@/hooks/data/useOverviews';
import { useOpenAttempt } from '@/hooks/quiz/useOpenAttempt';
import { useStartQuiz } from '@/hooks/quiz/useStartQuiz';

import { PendingScreen } from '../errors/PendingScreen';
import { LockedScreen } from '../purchases/LockedScreen';
import { Scenario } from '../quiz/Scenario';

export function CaseStudyScreen({ route }: ScreenProps<'CaseStudy'>) {
  const { caseId } = route.params;
  const caseStudy = useContent().casesById.get(caseId);
  const query = useContentQuery(['scenario', caseId], (content) => content.getScenarios([caseId]));
  const status = useCaseOverview().data?.statusByCaseId.get(caseId);
  const { isLocked } = useAccessGate();
  const startQuiz = useStartQuiz({ replace: true });
  const openAttempt = useOpenAttempt();

  const scenario = query.data?.[caseId];
  if (!caseStudy || scenario === undefined) return <PendingScreen query={query} />;

  const request = { kind: 'caseStudy', refId: caseId } as const;
  if (isLocked(request)) return <LockedScreen title={caseStudy.title} moduleId={2} />;

  const bestAttempt = status?.bestAttempt;
  return (
    <Screen>
      <ScreenHeader title="Case study" />
      <ScreenBody>
        <View style={styles.badges}>
          <Badge
            icon={CASE_SUBJECT_ICONS[caseStudy.subject]}
            label={CASE_SUBJECT_TITLES[caseStudy.subject]}
          />
          <Badge tone="neutral" label={formatCount(caseStudy.questionCount, 'question')} />
        </View>
        <Scenario caseId={caseId} text={scenario} />
        {bestAttempt && (
          <RowGroup>
            <ListRow
              icon="award"
              title="Your best result"
              subtitle={`${bestAttempt.score} of ${caseStudy.questionCount} right`}
              onPress={() => openAttempt(bestAttempt)}
            />
          </RowGroup>
        )}
      </ScreenBody>
      <ScreenFooter
        primary={
          <ActionButton
            label={status?.runningAttempt ? 'Continue questions' : 'Start questions'}
            onPress={() => startQuiz(request)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
