import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Buttons/Touchable';
import { Icon } from '@/components/Icon';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';
import type { StopState } from '@/domain/study/routeProgress';

export const MARKER_TARGET_SIZE = MIN_TOUCH_SIZE;

export interface StopMarkerProps {
  state: StopState;
  stopNumber: number;
  checkbox?: { label: string; onToggle(): void };
}

export function StopMarker({ state, stopNumber, checkbox }: StopMarkerProps) {
  const styles = useStyles();
  const marker = (
    <View style={[styles.marker, styles[state]]}>
      {state === 'done' && <Icon name="check" size={16} color="onPrimary" />}
      {state === 'next' && <BusFront />}
      {state === 'upcoming' && !checkbox && (
        <AppText variant="label" color="textMuted" maxScale={1} tabular>
          {stopNumber}
        </AppText>
      )}
    </View>
  );

  if (!checkbox) {
    return (
      <View aria-hidden style={styles.target}>
        {marker}
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-label={checkbox.label}
      aria-checked={state === 'done'}
      onPress={() => checkbox.onToggle()}
      style={styles.target}
    >
      {marker}
    </Touchable>
  );
}

function BusFront() {
  const color = useTheme().colors.display;
  return (
    <Svg width={20} height={20} viewBox="0 0 24 24" fill="none">
      <Rect x={5} y={3} width={14} height={16} rx={3} stroke={color} strokeWidth={2} />
      <Path
        d="M5 12h14M10 6.5h4M8 19v2M16 19v2M2 7v3M22 7v3"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Circle cx={8.75} cy={15.5} r={1.2} fill={color} />
      <Circle cx={15.25} cy={15.5} r={1.2} fill={color} />
    </Svg>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    width: MARKER_TARGET_SIZE,
    height: MARKER_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  done: { backgroundColor: colors.primary },
  next: { backgroundColor: colors.displayText },
  upcoming: { backgroundColor: colors.surface, borderWidth: 2, borderColor: colors.borderStrong },
}));
