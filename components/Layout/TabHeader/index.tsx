import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';

export interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** Icon buttons. */
  trailing?: ReactNode;
}

/** The large title that scrolls with a tab's content. */
export function TabHeader({ title, subtitle, trailing }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'flex-start',
  },
  // The title keeps its position from tab to tab, with or without a subtitle.
  titles: { flex: 1, paddingTop: SPACING.xs + 1 },
  trailing: { flexDirection: 'row', marginRight: -SPACING.sm },
});
