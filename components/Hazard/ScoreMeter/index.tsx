import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TONE_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { MAX_HAZARD_SCORE } from '@/domain/hazard/scoring';

import { getClipScoreTone } from '../scoreTone';

/** A score out of five, as segments beside the figure. */
export function ScoreMeter({ score }: { score: number }) {
  const { colors } = useTheme();
  const { fill, text } = TONE_COLORS[getClipScoreTone(score, MAX_HAZARD_SCORE)];
  return (
    <View style={styles.meter}>
      {Array.from({ length: MAX_HAZARD_SCORE }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: colors[index < score ? fill : 'border'] }]}
        />
      ))}
      <AppText variant="label" color={text} tabular style={styles.figure}>
        {score}/{MAX_HAZARD_SCORE}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  segment: { width: 5, height: 11, borderRadius: 2 },
  figure: { marginLeft: SPACING.xs },
});
