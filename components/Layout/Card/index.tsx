import type { ViewProps } from 'react-native';
import { View } from 'react-native';

import { Touchable } from '@/components/Buttons/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

export interface CardProps extends ViewProps {
  /** Makes the whole card a button. */
  onPress?(): void;
}

export function Card({ onPress, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]} {...viewProps} />;
  return <Touchable onPress={() => onPress()} style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
  },
}));
