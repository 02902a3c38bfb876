import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_MAX_WIDTH, SPACING } from '@/constants/layout';

/** The width inside the margins of a `ScreenBody`, known before the first layout. */
export function useColumnWidth(): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return Math.min(width - left - right, COLUMN_MAX_WIDTH) - 2 * SPACING.lg;
}
