import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { SCORING_BAND_COLORS } from '@/constants/colors';
import { useTheme } from '@/context/ThemeContext';
import { BAND_SCORES } from '@/domain/hazard/scoring';

/** The five equal bands of a scoring window, each labelled with its score. */
export function ScoringBands({ style }: { style: StyleProp<ViewStyle> }) {
  const bandColors = SCORING_BAND_COLORS[useTheme().isDark ? 'dark' : 'light'];
  return (
    <View testID="scoring-bands" style={[styles.bands, style]}>
      {BAND_SCORES.map((score) => (
        <View key={score} style={[styles.band, { backgroundColor: bandColors[score].fill }]}>
          <AppText
            variant="secondaryStrong"
            maxScale={1.2}
            style={{ color: bandColors[score].text }}
          >
            {score}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bands: { flexDirection: 'row', overflow: 'hidden' },
  band: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
