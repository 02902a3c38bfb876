import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

export interface FigureRowProps {
  figures: { value: string | number; label: string }[];
}

export function FigureRow({ figures }: FigureRowProps) {
  const { isStacked } = useTheme();
  return (
    <View style={styles.row}>
      {figures.map(({ value, label }) => (
        <View key={label} accessible style={[styles.figure, isStacked && styles.stackedFigure]}>
          <AppText variant="heading" align="center" tabular>
            {value}
          </AppText>
          <AppText variant="caption" color="textMuted" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  figure: { flexGrow: 1, gap: 2 },
  stackedFigure: { minWidth: '50%' },
});
