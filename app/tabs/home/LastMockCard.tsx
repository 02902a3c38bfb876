import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PassBadge } from '@/components/Indicators/PassBadge';
import { TrendLine } from '@/components/Indicators/TrendLine';
import { Card } from '@/components/Layout/Card';
import { SPACING } from '@/constants/layout';
import { isMockKind, type MockKind } from '@/domain/attempts/attempt';
import { MOCK_SCORING } from '@/domain/attempts/mockRules';
import { useOpenAttempt } from '@/hooks/quiz/useOpenAttempt';
import type { HomeOverview } from '@/services/overviews/homeOverview';

const LABELS: Record<MockKind, string> = {
  theoryMock: 'Last mock',
  caseMock: 'Last case mock',
  hazardMock: 'Last hazard mock',
};

export type LastMockCardProps = Pick<HomeOverview, 'lastMock' | 'trendScores'>;

export function LastMockCard({ lastMock, trendScores }: LastMockCardProps) {
  const navigation = useNavigation();
  const openAttempt = useOpenAttempt();
  const openTheory = () => navigation.navigate('Tabs', { screen: 'Theory' });
  const kind = lastMock && isMockKind(lastMock.kind) ? lastMock.kind : 'theoryMock';
  const { passMark } = MOCK_SCORING[kind];
  const note = lastMock?.expiredWhileAway ? 'Expired while away' : `Pass mark ${passMark}`;

  return (
    <Card onPress={lastMock ? () => openAttempt(lastMock) : openTheory} style={styles.card}>
      <AppText variant="secondary" color="textMuted">
        {LABELS[kind]}
      </AppText>
      {lastMock ? (
        <View style={styles.score}>
          <AppText variant="title" tabular>
            {lastMock.score}
          </AppText>
          <PassBadge passed={lastMock.passed === true} />
        </View>
      ) : (
        <AppText variant="question">None yet</AppText>
      )}
      {trendScores.length > 1 && !lastMock?.expiredWhileAway ? (
        <TrendLine scores={trendScores} passMark={passMark} />
      ) : (
        <AppText variant="secondary" color="textMuted">
          {note}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.xs },
  score: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
