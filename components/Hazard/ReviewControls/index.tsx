import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/Buttons/IconButton';
import { Touchable } from '@/components/Buttons/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import { formatSeconds } from '@/domain/hazard/coaching';

import { useRoundedTime } from '../useRoundedTime';

export interface ReviewControlsProps {
  timeMs: SharedValue<number>;
  durationMs: number;
  isPlaying: boolean;
  isHalfSpeed: boolean;
  onTogglePlaying(): void;
  onRestart(): void;
  onToggleHalfSpeed(): void;
}

export function ReviewControls(props: ReviewControlsProps) {
  const { timeMs, durationMs, isPlaying, isHalfSpeed } = props;
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        isActive
        onPress={props.onTogglePlaying}
      />
      <IconButton
        icon="rotate-ccw"
        label="Play from the start"
        color="primary"
        onPress={props.onRestart}
      />
      <Touchable
        role="switch"
        aria-label="Half speed"
        aria-checked={isHalfSpeed}
        onPress={() => props.onToggleHalfSpeed()}
        style={styles.speedButton}
      >
        <View style={[styles.speed, isHalfSpeed && styles.activeSpeed]}>
          <AppText variant="label" color={isHalfSpeed ? 'onPrimary' : 'primary'} maxScale={1.3}>
            0.5×
          </AppText>
        </View>
      </Touchable>
      <PlaybackClock timeMs={timeMs} durationMs={durationMs} />
    </View>
  );
}

function PlaybackClock({ timeMs, durationMs }: Pick<ReviewControlsProps, 'timeMs' | 'durationMs'>) {
  const styles = useStyles();
  const roundedMs = useRoundedTime(timeMs);
  return (
    <AppText
      variant="secondary"
      color="textMuted"
      align="right"
      tabular
      maxScale={1.2}
      style={styles.clock}
    >
      {`${formatSeconds(roundedMs)} / ${formatSeconds(durationMs)}`}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
  speedButton: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  speed: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primarySurface,
  },
  activeSpeed: { backgroundColor: colors.primary },
  clock: { flexGrow: 1 },
}));
