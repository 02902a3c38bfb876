import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Layout/Card';
import { useColumnStyle } from '@/components/Layout/ScreenBody';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { useColumnWidth } from '@/components/Layout/useColumnWidth';
import { SignPicture } from '@/components/Study/SignPicture';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import type { RoadSign } from '@/domain/content/roadSign';
import type { SignSection } from '@/domain/signs/signSections';
import { formatCount } from '@/domain/text/formatting';

/** Includes the gap after the tile, at a text scale of 1. */
const MIN_TILE_WIDTH = 148;
const TILE_GAP = SPACING.md;

export interface SignGridProps {
  sections: SignSection[];
  emptyState: ReactElement;
  onSelect(sign: RoadSign): void;
}

/** A screen's body: a virtualised grid of signs under their categories. */
export function SignGrid({ sections, emptyState, onSelect }: SignGridProps) {
  const columnStyle = useColumnStyle();
  const { textScale } = useTheme();
  const gridWidth = useColumnWidth() + TILE_GAP;
  const columnCount = Math.max(1, Math.floor(gridWidth / (MIN_TILE_WIDTH * textScale)));
  const tileWidth = gridWidth / columnCount - TILE_GAP;

  return (
    <SectionList
      sections={sections.map((section) => ({
        ...section,
        key: section.category,
        data: splitIntoRows(section.signs, columnCount),
      }))}
      keyExtractor={(signs) => signs.map(({ id }) => id).join()}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionHeader
            title={section.title}
            trailing={formatCount(section.signs.length, 'sign')}
          />
        </View>
      )}
      renderItem={({ item: signs }) => (
        <View style={styles.row}>
          {signs.map((sign) => (
            <Card
              key={sign.id}
              onPress={() => onSelect(sign)}
              style={[styles.tile, { width: tileWidth }]}
            >
              <SignPicture imageAsset={sign.imageAsset} height={96} />
              <View style={styles.text}>
                <AppText variant="secondaryStrong">{sign.name}</AppText>
                <AppText variant="caption" color="textMuted">
                  {sign.meaning}
                </AppText>
              </View>
            </Card>
          ))}
        </View>
      )}
      ListEmptyComponent={emptyState}
      initialNumToRender={6}
      windowSize={7}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={columnStyle}
    />
  );
}

function splitIntoRows(signs: RoadSign[], columnCount: number): RoadSign[][] {
  return Array.from({ length: Math.ceil(signs.length / columnCount) }, (_row, rowIndex) =>
    signs.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

const styles = StyleSheet.create({
  sectionHeader: { marginBottom: SPACING.md },
  row: { flexDirection: 'row', gap: TILE_GAP, marginBottom: TILE_GAP },
  tile: { padding: 6, paddingBottom: SPACING.md },
  text: { gap: SPACING.xs, paddingHorizontal: 6 },
});
