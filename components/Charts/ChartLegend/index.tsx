import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { ColorName } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

export interface ChartLegendProps {
  entries: { label: string; color: ColorName; isLine?: boolean }[];
}

/** Hidden from a screen reader, which is given each chart's figures as text. */
export function ChartLegend({ entries }: ChartLegendProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ label, color, isLine }) => (
        <View key={label} style={styles.entry}>
          <View style={[isLine ? styles.line : styles.dot, { backgroundColor: colors[color] }]} />
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    columnGap: SPACING.lg,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
  line: { width: 14, height: 1.5 },
});
