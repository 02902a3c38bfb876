import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_MAX_WIDTH, SPACING } from '@/constants/layout';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';

export interface ScreenFooterProps {
  /** The main button, which takes the spare width. */
  primary: ReactNode;
  secondary?: ReactNode;
}

export function ScreenFooter({ primary, secondary }: ScreenFooterProps) {
  const styles = useStyles();
  const { isStacked } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(bottom, SPACING.md) }]}>
      <View style={styles.buttons}>
        {secondary && <View style={styles.secondary}>{secondary}</View>}
        <View style={[styles.primary, isStacked && styles.stackedPrimary]}>{primary}</View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    paddingTop: SPACING.md,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  buttons: {
    width: '100%',
    maxWidth: COLUMN_MAX_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  // The secondary button grows visibly only when it has wrapped onto a line of its own.
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 100, flexBasis: 130 },
  // A large label moves to a line of its own before it wraps.
  stackedPrimary: { flexBasis: 'auto', maxWidth: '100%' },
}));
