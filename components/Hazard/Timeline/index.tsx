import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Extrapolation, interpolate, type SharedValue } from 'react-native-reanimated';

import { createThemedStyles } from '@/context/ThemeContext';
import type { HazardClip } from '@/domain/content/hazardClip';
import { findPatternViolation, findScoringClick } from '@/domain/hazard/scoring';
import { createTimelineScale } from '@/domain/hazard/timelineScale';

import { Playhead } from './Playhead';
import { FlagMarker } from '../FlagMarker';
import { ScoringBands } from '../ScoringBands';

const FLAG_SIZE = 20;

export interface TimelineProps {
  clip: HazardClip;
  clickTimesMs: number[];
  timeMs: SharedValue<number>;
  onSeek(timeMs: number): void;
}

/** The clip from end to end, with its scoring windows and the learner's clicks. Drag to seek. */
export function Timeline({ clip, clickTimesMs, timeMs, onSeek }: TimelineProps) {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(0);
  const scale = createTimelineScale(clip.durationMs, clip.hazards);
  const scoringTimesMs = findPatternViolation(clickTimesMs)
    ? []
    : clip.hazards.map((hazard) => findScoringClick(hazard, clickTimesMs));

  const getOffset = (atMs: number) =>
    interpolate(atMs, scale.timesMs, scale.fractions, Extrapolation.CLAMP) * trackWidth;
  const seekToTouch = ({ x }: { x: number }) =>
    onSeek(interpolate(x / trackWidth, scale.fractions, scale.timesMs, Extrapolation.CLAMP));

  // Seeking calls the player, which belongs to the JS thread. A vertical drag scrolls the screen.
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-4, 4]).failOffsetY([-12, 12]).onUpdate(seekToTouch),
    Gesture.Tap().runOnJS(true).onStart(seekToTouch),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
        style={styles.timeline}
      >
        <View aria-hidden style={styles.track}>
          {clip.hazards.map(({ windowStartMs, windowEndMs }) => {
            const left = getOffset(windowStartMs);
            const width = getOffset(windowEndMs) - left;
            return <ScoringBands key={windowStartMs} style={[styles.bands, { left, width }]} />;
          })}
        </View>
        {clickTimesMs.map((clickMs, index) => (
          <View key={index} testID="click-flag" style={[styles.flag, { left: getOffset(clickMs) }]}>
            <FlagMarker
              size={FLAG_SIZE}
              color="danger"
              isFilled={scoringTimesMs.includes(clickMs)}
            />
          </View>
        ))}
        <Playhead
          clip={clip}
          scale={scale}
          trackWidth={trackWidth}
          timeMs={timeMs}
          onSeek={onSeek}
        />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  timeline: { height: 72, paddingTop: FLAG_SIZE + 6 },
  track: { height: 30, overflow: 'hidden', borderRadius: 8, backgroundColor: colors.border },
  bands: { position: 'absolute', top: 0, bottom: 0 },
  flag: { position: 'absolute', top: 6, marginLeft: -1 },
}));
