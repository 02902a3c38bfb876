import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Buttons/Touchable';
import { Icon, type IconName } from '@/components/Icon';
import type { ColorName } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { BUTTON_MAX_TEXT_SCALE } from '@/constants/typography';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';

type ActionButtonVariant = 'primary' | 'secondary' | 'danger';

export interface ActionButtonProps {
  label: string;
  onPress(): void;
  variant?: ActionButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ActionButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'primary',
  danger: 'danger',
};

export function ActionButton(props: ActionButtonProps) {
  const { label, onPress, variant = 'primary', icon, disabled, busy, style } = props;
  const { colors } = useTheme();
  const styles = useStyles();
  const labelColor = disabled ? 'textMuted' : LABEL_COLORS[variant];

  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, disabled ? styles.disabled : styles[variant], style]}
    >
      {variant === 'primary' && !disabled && (
        <LinearGradient
          colors={[colors.primaryGradientStart, colors.primaryGradientEnd]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {busy && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
      {icon && !busy && <Icon name={icon} color={labelColor} size={18} />}
      <AppText
        variant="bodyStrong"
        color={labelColor}
        align="center"
        maxScale={BUTTON_MAX_TEXT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  primary: { backgroundColor: colors.primary },
  secondary: { borderWidth: 1, borderColor: colors.primary },
  danger: { borderWidth: 1, borderColor: colors.danger },
  disabled: { backgroundColor: colors.surfaceMuted },
  label: { flexShrink: 1 },
}));
