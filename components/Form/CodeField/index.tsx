import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

import { FieldFrame } from '../FieldFrame';

export interface CodeFieldProps {
  ref?: Ref<TextInput>;
  label: string;
  digitCount: number;
  value: string;
  error?: string;
  onChangeText(code: string): void;
  onBlur?(): void;
}

/** One invisible input lies over the boxes, so paste, autofill and Backspace work as usual. */
export function CodeField(props: CodeFieldProps) {
  const { ref, label, digitCount, value, error, onChangeText, onBlur } = props;
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, digitCount - 1) : null;

  return (
    <FieldFrame label={label} error={error} isFocused={isFocused}>
      <View style={styles.container}>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: digitCount }, (_unused, index) => (
            <View
              key={index}
              style={[
                styles.box,
                error !== undefined && styles.invalid,
                index === activeIndex && styles.active,
              ]}
            >
              <AppText variant="question" tabular>
                {value[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={label}
          accessibilityHint={error}
          value={value}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          onChangeText={(text) => onChangeText(text.replace(/\D/g, '').slice(0, digitCount))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { maxWidth: 400 },
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: RADIUS.control,
  },
  active: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderWidth: 2, borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
