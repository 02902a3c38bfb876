import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Buttons/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';

export interface ChipGroupProps<Value> {
  /** Spoken by a screen reader. */
  label: string;
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: NoInfer<Value>): void;
  /** On a phone, keeps the chips on one line that scrolls to the screen's edges. */
  isScrollable?: boolean;
}

/** A choice of one from a few short options. */
export function ChipGroup<Value extends string | number>(props: ChipGroupProps<Value>) {
  const { label, options, selectedValue, onSelect } = props;
  const styles = useStyles();
  const { isTablet } = useTheme();
  const isScrollable = props.isScrollable && !isTablet;

  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isScrollable ? styles.scrollingGroup : styles.wrappingGroup]}
    >
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <AppText
                variant="secondaryStrong"
                color={isSelected ? 'onPrimary' : 'primary'}
                maxScale={1.5}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );

  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  group: { flexDirection: 'row', columnGap: SPACING.sm },
  wrappingGroup: { flexWrap: 'wrap' },
  scrollingGroup: { paddingHorizontal: SPACING.lg },
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primarySurface,
  },
  selectedChip: { backgroundColor: colors.primary },
}));
