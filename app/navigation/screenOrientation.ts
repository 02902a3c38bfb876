import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { Dimensions } from 'react-native';

/** Android's own boundary between phones and tablets, in points. The smallest iPad has 744. */
const TABLET_MIN_SHORT_SIDE = 600;

/**
 * Locks a phone to `phoneOrientation`, and leaves a tablet free. The stack applies it as part of
 * each transition. It measures the display and not the window, which split view narrows.
 */
export function getScreenOrientation(
  phoneOrientation: 'portrait_up' | 'landscape',
): NativeStackNavigationOptions['orientation'] {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= TABLET_MIN_SHORT_SIDE ? 'default' : phoneOrientation;
}
