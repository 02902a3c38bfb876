import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/context/ThemeContext';

export interface FlagMarkerProps {
  size: number;
  color: ColorName;
  isFilled?: boolean;
}

/** Marks a click. The pole is at the left edge, so that it can stand on a time. */
export function FlagMarker({ size, color, isFilled = true }: FlagMarkerProps) {
  const { colors } = useTheme();
  return (
    <Svg width={size * 0.75} height={size} viewBox="0 0 18 24" aria-hidden>
      <Path
        d="M1 23V3c3-2 5-1.5 8 0s5 2 8 0v11c-3 2-5 1.5-8 0s-5-2-8 0"
        fill={isFilled ? colors[color] : 'none'}
        stroke={colors[color]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
