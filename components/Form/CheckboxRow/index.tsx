import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Buttons/Touchable';
import { Icon } from '@/components/Icon';
import { SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

export interface CheckboxRowProps {
  label: string;
  /** A figure at the end of the row. */
  detail?: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** A row of a `RowGroup`. */
export function CheckboxRow({ label, detail, isChecked, onChange }: CheckboxRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon name="check" size={16} color="onPrimary" />}
      </View>
      <AppText variant="bodyStrong" maxScale={1.6} style={styles.label}>
        {label}
      </AppText>
      {detail !== undefined && (
        <AppText variant="secondary" color="textMuted" maxScale={1.6} tabular>
          {detail}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.borderStrong,
    borderRadius: 7,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flex: 1 },
}));
