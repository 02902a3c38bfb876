import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { ActionButton } from '@/components/Buttons/ActionButton';
import { MockHistoryChart, type MockHistoryChartProps } from '@/components/Charts/MockHistoryChart';
import { Card } from '@/components/Layout/Card';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { SPACING } from '@/constants/layout';
import type { MockKind } from '@/domain/attempts/attempt';
import { MOCK_SCORING } from '@/domain/attempts/mockRules';
import { useAccessGate } from '@/hooks/data/useAccess';

export interface MockHistoryCardProps extends Pick<MockHistoryChartProps, 'mocks'> {
  kind: MockKind;
  onStart(): void;
}

export function MockHistoryCard({ kind, mocks, onStart }: MockHistoryCardProps) {
  const { isLocked, openWithAccess } = useAccessGate();
  const { passMark, maxScore } = MOCK_SCORING[kind];
  const passedCount = mocks.filter(({ passed }) => passed).length;

  if (mocks.length > 0) {
    return (
      <>
        <SectionHeader title="Recent mocks" trailing={`${passedCount} of ${mocks.length} passed`} />
        <Card>
          <MockHistoryChart mocks={mocks} passMark={passMark} maxScore={maxScore} />
        </Card>
      </>
    );
  }
  return (
    <>
      <SectionHeader title="Recent mocks" />
      <Card>
        <AppText variant="bodyStrong">No mocks yet</AppText>
        <AppText variant="secondary" color="textMuted">
          Your scores will show here against the pass mark of {passMark} out of {maxScore}.
        </AppText>
        <ActionButton
          label="Take a mock test"
          variant="secondary"
          style={styles.button}
          icon={isLocked({ kind }) ? 'lock' : undefined}
          onPress={() => openWithAccess({ kind }, onStart)}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACING.sm },
});
