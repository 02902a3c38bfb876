import { View, type StyleProp, type ViewStyle } from 'react-native';

import { TONE_COLORS, type Tone } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';

export interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the figure that it shows is always beside it as text. */
export function ProgressBar({ fraction, tone = 'primary', style }: ProgressBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const backgroundColor = colors[TONE_COLORS[tone].fill];
  return (
    <View style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: RADIUS.pill },
}));
