import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/Buttons/Touchable';
import { Badge } from '@/components/Indicators/Badge';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';

import { useModuleEntries } from './useModuleEntries';

/** The compact form of `ModuleList`, for a learner who has started. */
export function ModuleChips() {
  const modules = useModuleEntries();
  return (
    <View style={styles.row}>
      {modules.map(({ name, isOwned, openModule }) => (
        <Touchable
          key={name}
          aria-label={`${name} ${isOwned ? 'Unlocked' : 'Locked'}`}
          onPress={openModule}
          style={styles.chip}
        >
          <Badge
            icon={isOwned ? 'check' : 'lock'}
            label={`${name} ${isOwned ? 'unlocked' : 'locked'}`}
            tone={isOwned ? 'primary' : 'neutral'}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginVertical: -SPACING.sm,
  },
  chip: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
});
