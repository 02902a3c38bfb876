import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { IconButton } from '@/components/Buttons/IconButton';
import { RADIUS, SPACING } from '@/constants/layout';
import { TYPE_SCALE } from '@/constants/typography';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';

import { FieldFrame } from '../FieldFrame';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  ref?: Ref<TextInput>;
  label: string;
  error?: string;
  /** A line of help, or an element such as `PasswordRequirements`. */
  hint?: ReactNode;
  /** Hides the text, and adds a button that shows it. */
  isPassword?: boolean;
}

export function TextField(props: TextFieldProps) {
  const { label, error, hint, isPassword, onFocus, onBlur, ...inputProps } = props;
  const { colors, textScale } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FieldFrame label={label} error={error} hint={hint} isFocused={isFocused}>
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          allowFontScaling={false}
          autoCapitalize="none"
          autoCorrect={false}
          secureTextEntry={isPassword && !isRevealed}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { fontSize: TYPE_SCALE.body.fontSize * textScale }]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off' : 'eye'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            color="textMuted"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: RADIUS.control,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    fontFamily: TYPE_SCALE.body.fontFamily,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
