import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import type { Caption } from '@/domain/content/article';
import { formatCountdown } from '@/domain/text/formatting';

export function Transcript({ captions }: { captions: Caption[] }) {
  const { isStacked } = useTheme();
  return captions.map(({ startMs, text }) => (
    <View key={startMs} accessible style={!isStacked && styles.line}>
      <AppText variant="secondaryStrong" color="textMuted" tabular>
        {formatCountdown(startMs)}
      </AppText>
      <AppText variant="secondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACING.lg },
  text: { flexShrink: 1 },
});
