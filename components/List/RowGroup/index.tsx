import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

/** A card of rows, with a hairline between each. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <RowGroupCell key={index} index={index} rowCount={rows.length}>
          {row}
        </RowGroupCell>
      ))}
    </View>
  );
}

export interface RowGroupCellProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row's part of the card, for a virtualised list to draw the same card row by row. */
export function RowGroupCell({ index, rowCount, children }: RowGroupCellProps) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, index === 0 && styles.first, index === rowCount - 1 && styles.last]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
