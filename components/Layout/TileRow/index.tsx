import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

export interface TileRowProps {
  /** Cards with `flexGrow: 1`, so that they share one height. */
  children: ReactNode;
}

/** Puts cards side by side at equal widths, or in a column where the text is large. */
export function TileRow({ children }: TileRowProps) {
  const { isStacked } = useTheme();
  if (isStacked) return <View style={styles.column}>{children}</View>;

  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  cell: { flex: 1 },
});
