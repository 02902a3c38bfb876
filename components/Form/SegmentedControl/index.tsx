import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Buttons/Touchable';
import type { ChipGroupProps } from '@/components/Form/ChipGroup';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

export type SegmentedControlProps<Value> = Omit<ChipGroupProps<Value>, 'isScrollable'>;

/** A choice of one from two to four options, across the full width. */
export function SegmentedControl<Value extends string | number>(
  props: SegmentedControlProps<Value>,
) {
  const { label, options, selectedValue, onSelect } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="secondaryStrong"
              color={isSelected ? 'primary' : 'textMuted'}
              align="center"
              maxScale={1.5}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedSegment: { backgroundColor: colors.surface, borderColor: colors.primary },
}));
