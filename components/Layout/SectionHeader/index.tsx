import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/layout';

export interface SectionHeaderProps {
  title: string;
  /** A string is drawn as a muted note. */
  trailing?: ReactNode;
}

export function SectionHeader({ title, trailing }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <AppText role="heading" aria-level={2} variant="heading" style={styles.title}>
        {title}
      </AppText>
      {typeof trailing === 'string' ? (
        <AppText variant="secondary" color="textMuted">
          {trailing}
        </AppText>
      ) : (
        trailing
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginTop: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
