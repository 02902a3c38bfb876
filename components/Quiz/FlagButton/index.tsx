import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/Buttons/Touchable';
import { Badge } from '@/components/Indicators/Badge';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';

export interface FlagButtonProps {
  isFlagged: boolean;
  onToggle(): void;
}

export function FlagButton({ isFlagged, onToggle }: FlagButtonProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isFlagged}
      aria-label="Flag for review"
      onPress={onToggle}
      style={styles.button}
    >
      <Badge
        icon="flag"
        label={isFlagged ? 'Flagged' : 'Flag'}
        tone={isFlagged ? 'warning' : 'neutral'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.sm },
});
