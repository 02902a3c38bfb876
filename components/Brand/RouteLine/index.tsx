import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import type { StopState } from '@/domain/study/routeProgress';

import { MARKER_TARGET_SIZE, StopMarker, type StopMarkerProps } from './StopMarker';

const LINE_WIDTH = 4;

export interface RouteLineProps<Item> {
  stops: { item: Item; state: StopState }[];
  /** What stands beside the marker. Its first line should be centred 22 points from its top. */
  renderStop(item: Item, state: StopState): ReactNode;
  /** Makes each marker a checkbox. Without it, the markers are numbered. */
  getCheckbox?(item: Item, state: StopState): StopMarkerProps['checkbox'];
}

/** Ordered items, drawn as the stops of a bus route. */
export function RouteLine<Item extends { id: string }>(props: RouteLineProps<Item>) {
  const { stops, renderStop, getCheckbox } = props;
  const styles = useStyles();

  return (
    <View style={styles.route}>
      {stops.map(({ item, state }, index) => (
        <View key={item.id} style={styles.stop}>
          {index > 0 && (
            <View
              style={[styles.line, styles.above, stops[index - 1]?.state === 'done' && styles.done]}
            />
          )}
          {index < stops.length - 1 && (
            <View style={[styles.line, styles.below, state === 'done' && styles.done]} />
          )}
          <StopMarker state={state} stopNumber={index + 1} checkbox={getCheckbox?.(item, state)} />
          <View style={styles.content}>{renderStop(item, state)}</View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  route: { marginLeft: -SPACING.xs },
  stop: { flexDirection: 'row', gap: SPACING.xs },
  line: {
    position: 'absolute',
    left: (MARKER_TARGET_SIZE - LINE_WIDTH) / 2,
    width: LINE_WIDTH,
    backgroundColor: colors.border,
  },
  above: { top: 0, height: MARKER_TARGET_SIZE / 2 },
  below: { top: MARKER_TARGET_SIZE / 2, bottom: 0 },
  done: { backgroundColor: colors.primary },
  content: { flex: 1, paddingBottom: SPACING.sm },
}));
