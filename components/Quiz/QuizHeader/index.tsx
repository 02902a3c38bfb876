import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/Indicators/ProgressBar';
import { ScreenHeader, type ScreenHeaderProps } from '@/components/Layout/ScreenHeader';
import { SPACING, WIDE_COLUMN_MAX_WIDTH } from '@/constants/layout';

export interface QuizHeaderProps extends ScreenHeaderProps {
  /** From 0 to 1. */
  progressFraction: number;
}

export function QuizHeader({ progressFraction, trailing, ...headerProps }: QuizHeaderProps) {
  return (
    <>
      <ScreenHeader {...headerProps} trailing={<View style={styles.trailing}>{trailing}</View>} />
      <View style={styles.progress}>
        <ProgressBar fraction={progressFraction} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  trailing: { marginRight: SPACING.sm },
  progress: {
    width: '100%',
    maxWidth: WIDE_COLUMN_MAX_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
