import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useColumnStyle } from '@/components/Layout/ScreenBody';
import { RowGroupCell } from '@/components/List/RowGroup';
import { SPACING } from '@/constants/layout';

export interface RowListProps<Item> {
  items: Item[];
  getKey(item: Item): string;
  renderRow(item: Item): ReactNode;
  /** Scrolls with the rows, above them. */
  header?: ReactNode;
  emptyState?: ReactElement;
}

/** A screen's body that is one long, virtualised `RowGroup`. */
export function RowList<Item>({
  items,
  getKey,
  renderRow,
  header,
  emptyState,
}: RowListProps<Item>) {
  const columnStyle = useColumnStyle();
  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <RowGroupCell index={index} rowCount={items.length}>
          {renderRow(item)}
        </RowGroupCell>
      )}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : undefined}
      ListEmptyComponent={emptyState}
      initialNumToRender={14}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={columnStyle}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginBottom: SPACING.md },
});
