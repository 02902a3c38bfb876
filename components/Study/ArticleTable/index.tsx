import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useColumnWidth } from '@/components/Layout/useColumnWidth';
import { RADIUS, SPACING } from '@/constants/layout';
import { TYPE_SCALE } from '@/constants/typography';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';
import { getColumnWidths } from '@/domain/study/tableLayout';

/** A generous average for Inter, as a fraction of the font size. */
const CHARACTER_WIDTH_EM = 0.6;
const CELL_GAP = SPACING.md;

export interface ArticleTableProps {
  /** The heading row, then the body rows. */
  rows: string[][];
}

/** Columns where the words fit, and otherwise one block for each row. It never scrolls sideways. */
export function ArticleTable({ rows }: ArticleTableProps) {
  const styles = useStyles();
  const { textScale } = useTheme();
  const [headings = [], ...bodyRows] = rows;
  const columnWidths = getColumnWidths(rows, {
    availableWidth: useColumnWidth() - CELL_GAP * (headings.length + 1),
    characterWidth: TYPE_SCALE.secondary.fontSize * textScale * CHARACTER_WIDTH_EM,
  });

  if (!columnWidths) {
    return (
      <View style={styles.table}>
        {bodyRows.map((cells, rowIndex) => (
          <View key={rowIndex} style={[styles.block, rowIndex > 0 && styles.divided]}>
            {cells.map((cell, columnIndex) => (
              <View key={columnIndex}>
                {headings[columnIndex] !== '' && (
                  <AppText variant="label" color="primary">
                    {headings[columnIndex]}
                  </AppText>
                )}
                <AppText variant={getCellVariant(columnIndex)}>{cell}</AppText>
              </View>
            ))}
          </View>
        ))}
      </View>
    );
  }

  return (
    <View style={styles.table}>
      {rows.map((cells, rowIndex) => {
        const isHeading = rowIndex === 0;
        return (
          <View
            key={rowIndex}
            // A screen reader hears a row at a time, so that each value stays with its subject.
            accessible
            style={[styles.row, isHeading ? styles.headingRow : styles.divided]}
          >
            {cells.map((cell, columnIndex) => (
              <AppText
                key={columnIndex}
                variant={isHeading ? 'secondaryStrong' : getCellVariant(columnIndex)}
                color={isHeading ? 'primary' : 'text'}
                style={{ flex: columnWidths[columnIndex] }}
              >
                {cell}
              </AppText>
            ))}
          </View>
        );
      })}
    </View>
  );
}

function getCellVariant(columnIndex: number) {
  return columnIndex === 0 ? 'secondaryStrong' : 'secondary';
}

const useStyles = createThemedStyles((colors) => ({
  table: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
  },
  row: { flexDirection: 'row', gap: CELL_GAP, paddingHorizontal: CELL_GAP, paddingVertical: 10 },
  headingRow: { backgroundColor: colors.primarySurface },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  block: { gap: SPACING.sm, padding: SPACING.md },
}));
