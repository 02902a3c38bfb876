import type { Ref } from 'react';
import {
  ScrollView,
  StyleSheet,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_MAX_WIDTH, SPACING } from '@/constants/layout';

export interface ScreenBodyProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** The scrolling, centred column of a screen. */
export function ScreenBody({ contentContainerStyle, ...scrollViewProps }: ScreenBodyProps) {
  const columnStyle = useColumnStyle();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[columnStyle, styles.spaced, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

/** The `contentContainerStyle` of a screen's scroll view or list. */
export function useColumnStyle(): StyleProp<ViewStyle> {
  const { bottom } = useSafeAreaInsets();
  return [styles.column, { paddingBottom: SPACING.xl + bottom }];
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: COLUMN_MAX_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  spaced: { gap: SPACING.md },
});
