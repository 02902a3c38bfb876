import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useAnnouncement } from '@/components/Feedback/useAnnouncement';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import { getRemainingMs } from '@/domain/attempts/deadline';
import { formatCountdown } from '@/domain/text/formatting';

const TICK_INTERVAL_MS = 1000;
const WARNING_THRESHOLD_MS = 5 * 60_000;

export interface MockClockProps {
  deadlineAt: number;
  getNow(): number;
  /** Called on each tick from the deadline onwards. */
  onExpire(): void;
}

/** Holds the ticking state itself, so that a tick renders nothing else. */
export function MockClock({ deadlineAt, getNow, onExpire }: MockClockProps) {
  const styles = useStyles();
  const [remainingMs, setRemainingMs] = useState(() => getRemainingMs(deadlineAt, getNow()));
  const isLow = remainingMs <= WARNING_THRESHOLD_MS;
  useAnnouncement(isLow ? 'Less than five minutes left' : null);

  const handleTick = useEffectEvent(() => {
    const nextRemainingMs = getRemainingMs(deadlineAt, getNow());
    setRemainingMs(nextRemainingMs);
    if (nextRemainingMs === 0) onExpire();
  });

  useEffect(() => {
    const interval = setInterval(handleTick, TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  const countdown = formatCountdown(remainingMs);
  return (
    <View
      accessible
      role="timer"
      aria-label={`${countdown} left`}
      style={[styles.clock, isLow && styles.lowClock]}
    >
      <AppText variant="heading" color={isLow ? 'onPrimary' : 'displayText'} maxScale={1.3} tabular>
        {countdown}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  clock: {
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs + 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.display,
  },
  lowClock: { backgroundColor: colors.danger },
}));
