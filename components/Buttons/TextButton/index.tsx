import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Buttons/Touchable';
import { Icon, type IconName } from '@/components/Icon';
import type { ColorName } from '@/constants/colors';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { BUTTON_MAX_TEXT_SCALE } from '@/constants/typography';

export interface TextButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  color?: ColorName;
  size?: 'small' | 'large';
  isCentered?: boolean;
  disabled?: boolean;
  /** Limits the text scale, for a button in a header. */
  maxScale?: number;
}

export function TextButton(props: TextButtonProps) {
  const { label, onPress, icon, size = 'small', isCentered, disabled, maxScale } = props;
  const color = disabled ? 'textMuted' : (props.color ?? 'primary');
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, isCentered && styles.centered]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText
        variant={size === 'large' ? 'bodyStrong' : 'secondaryStrong'}
        color={color}
        align={isCentered ? 'center' : undefined}
        maxScale={maxScale ?? (size === 'large' ? BUTTON_MAX_TEXT_SCALE : undefined)}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  centered: { justifyContent: 'center' },
  label: { flexShrink: 1, paddingVertical: SPACING.xs },
});
