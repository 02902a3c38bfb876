import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Buttons/Touchable';
import { Icon } from '@/components/Icon';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

const SUGGESTED_QUERIES = [
  'Daily rest',
  'Tachograph',
  'Wheelchair',
  'Low bridge',
  'Seat belts',
  'Retarder',
  'First aid',
];

export function SearchSuggestions({ onSelect }: { onSelect(query: string): void }) {
  const styles = useStyles();
  return (
    <>
      <SectionHeader title="Try searching for" />
      <View style={styles.suggestions}>
        {SUGGESTED_QUERIES.map((query) => (
          <Touchable key={query} onPress={() => onSelect(query)} style={styles.suggestion}>
            <Icon name="search" size={14} color="primary" />
            <AppText variant="secondaryStrong">{query}</AppText>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  suggestion: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
  },
}));
