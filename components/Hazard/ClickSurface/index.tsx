import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import { formatCount } from '@/domain/text/formatting';

import { FlagMarker } from '../FlagMarker';

/** As many as fit in two rows on the smallest phone. */
const MAX_FLAG_COUNT = 24;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

export interface ClickSurfaceProps {
  clickCount: number;
  /** Called at touch-down, once for each finger. */
  onClick(): void;
}

/** Covers the player, and shows a flag for each click. */
export function ClickSurface({ clickCount, onClick }: ClickSurfaceProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      {/* Pressable would ignore a second finger that lands before the first has lifted. */}
      <View
        accessible
        role="button"
        aria-label="Flag a hazard"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onClick()}
        onStartShouldSetResponder={() => true}
        onResponderStart={() => onClick()}
        style={StyleSheet.absoluteFill}
      />
      {clickCount > 0 && (
        <View
          accessible
          role="img"
          aria-label={formatCount(clickCount, 'flag')}
          style={[styles.flags, { bottom: Math.max(bottom, SPACING.sm) }]}
        >
          {Array.from({ length: Math.min(clickCount, MAX_FLAG_COUNT) }, (_, index) => (
            <FlagMarker key={index} size={24} color="videoFlag" />
          ))}
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  flags: {
    position: 'absolute',
    maxWidth: '90%',
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.videoScrim,
    pointerEvents: 'none',
  },
}));
