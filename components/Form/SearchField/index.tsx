import { useRef, useState } from 'react';
import { TextInput, View } from 'react-native';

import { IconButton } from '@/components/Buttons/IconButton';
import { Icon } from '@/components/Icon';
import { RADIUS, SPACING } from '@/constants/layout';
import { TYPE_SCALE } from '@/constants/typography';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';
import { MAX_QUERY_LENGTH } from '@/domain/search/searchTerms';

const MAX_FIELD_TEXT_SCALE = 1.5;

export interface SearchFieldProps {
  /** The placeholder, and the name that a screen reader speaks. */
  label: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps) {
  const styles = useStyles();
  const { colors, textScale } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const fontSize = TYPE_SCALE.body.fontSize * Math.min(textScale, MAX_FIELD_TEXT_SCALE);

  function clearValue() {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.field, isFocused && styles.focusedField]}>
      <Icon name="search" color={isFocused ? 'primary' : 'textMuted'} />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        allowFontScaling={false}
        style={[styles.input, { fontSize }]}
      />
      {value !== '' && (
        <IconButton icon="x" label="Clear search" color="textMuted" onPress={clearValue} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: RADIUS.control,
  },
  focusedField: { borderColor: colors.primary },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    fontFamily: TYPE_SCALE.body.fontFamily,
    color: colors.text,
    // The field's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
