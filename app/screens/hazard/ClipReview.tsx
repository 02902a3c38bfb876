import { useRef, useState } from 'react';
import { useWindowDimensions, View, type ScrollView } from 'react-native';

import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Feedback/Notice';
import { ClipScoreCard } from '@/components/Hazard/ClipScoreCard';
import { CLIP_ASPECT_RATIO, ClipVideo } from '@/components/Hazard/ClipVideo';
import { HazardExplanation } from '@/components/Hazard/HazardExplanation';
import { HazardRing } from '@/components/Hazard/HazardRing';
import { ReviewControls } from '@/components/Hazard/ReviewControls';
import { Timeline } from '@/components/Hazard/Timeline';
import { Card } from '@/components/Layout/Card';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { getBundledAsset } from '@/components/Pictures/bundledAsset';
import { COLUMN_MAX_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';
import type { ClipResult } from '@/domain/attempts/attempt';
import type { Hazard, HazardClip } from '@/domain/content/hazardClip';
import { formatSeconds, getCoaching } from '@/domain/hazard/coaching';
import { MAX_CLICK_COUNT, scoreHazardClip } from '@/domain/hazard/scoring';
import { useReviewPlayback } from '@/hooks/hazard/useReviewPlayback';

/** A jump starts this long before the window, to show the hazard before it develops. */
const LEAD_IN_MS = 2_000;
/** The header, footer, timeline and score. With less height, the score goes above the video. */
const NON_VIDEO_HEIGHT = 480;
const NO_BREAK_SPACE = '\u00A0';

export interface ClipReviewProps {
  clip: HazardClip;
  result: ClipResult;
}

/** A clip's score, and its replay, which opens paused on the frame where the window opens. */
export function ClipReview({ clip, result }: ClipReviewProps) {
  const { hazards, durationMs } = clip;
  const { clickTimesMs, maxScore } = result;
  const styles = useStyles();
  const { textScale } = useTheme();
  const { width, height } = useWindowDimensions();
  const isFullWidth = width <= COLUMN_MAX_WIDTH;
  const videoHeight = Math.min(width, COLUMN_MAX_WIDTH) / CLIP_ASPECT_RATIO;
  const isScoreFirst = height - videoHeight < NON_VIDEO_HEIGHT * textScale;
  const [videoOffset, setVideoOffset] = useState(0);
  const scrollRef = useRef<ScrollView>(null);
  const playback = useReviewPlayback({
    videoSource: getBundledAsset(clip.videoAsset),
    durationMs,
    initialTimeMs: hazards[0]?.windowStartMs ?? 0,
  });
  const score = result.score ?? 0;
  const scoring = scoreHazardClip(hazards, clickTimesMs);
  const hasClipChanged = scoring.score !== score;

  function jumpToHazard({ windowStartMs }: Hazard) {
    scrollRef.current?.scrollTo({ y: videoOffset });
    playback.playFrom(windowStartMs - LEAD_IN_MS);
  }

  const scoreCard = (
    <ClipScoreCard
      score={score}
      maxScore={maxScore}
      coaching={getCoaching(hazards, clickTimesMs)}
      isPatternDetected={scoring.isPatternDetected}
    />
  );

  return (
    <ScreenBody ref={scrollRef} contentContainerStyle={!isScoreFirst && styles.body}>
      {isScoreFirst && scoreCard}
      <View
        onLayout={({ nativeEvent }) => setVideoOffset(nativeEvent.layout.y)}
        style={[styles.video, isFullWidth ? styles.fullWidthVideo : styles.roundedVideo]}
      >
        <ClipVideo player={playback.player} />
        {hazards.map((hazard) => (
          <HazardRing key={hazard.windowStartMs} hazard={hazard} timeMs={playback.timeMs} />
        ))}
      </View>
      {playback.hasFailed && (
        <Notice
          tone="danger"
          icon="alert-circle"
          message="We couldn't play this clip. Your score is saved. Restart the app if it keeps happening."
          isAnnounced
        />
      )}
      <Card style={styles.controls}>
        <ReviewControls
          timeMs={playback.timeMs}
          durationMs={durationMs}
          isPlaying={playback.isPlaying}
          isHalfSpeed={playback.isHalfSpeed}
          onTogglePlaying={playback.togglePlaying}
          onRestart={() => playback.playFrom(0)}
          onToggleHalfSpeed={playback.toggleHalfSpeed}
        />
        <Timeline
          clip={clip}
          clickTimesMs={clickTimesMs}
          timeMs={playback.timeMs}
          onSeek={playback.scrubTo}
        />
        <AppText variant="secondary" color="textMuted">
          {describeWindows(hazards)}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {describeClicks(clickTimesMs)}
        </AppText>
      </Card>
      {!isScoreFirst && scoreCard}
      {hasClipChanged && (
        <Notice message="This clip has been updated since you watched it. You keep the score you earned." />
      )}
      {hazards.map((hazard, index) => (
        <HazardExplanation
          key={hazard.windowStartMs}
          hazard={hazard}
          hazardNumber={hazards.length > 1 ? index + 1 : null}
          onJump={() => jumpToHazard(hazard)}
        />
      ))}
    </ScreenBody>
  );
}

function describeWindows(hazards: Hazard[]): string {
  const ranges = hazards.map(
    (hazard) => `${formatSeconds(hazard.windowStartMs)} to ${formatSeconds(hazard.windowEndMs)}`,
  );
  if (ranges.length === 1) return `Scoring window ${ranges[0]}`;
  return ranges.map((range, index) => `Scoring window ${index + 1}: ${range}`).join('\n');
}

function describeClicks(clickTimesMs: number[]): string {
  if (clickTimesMs.length === 0) return 'No taps';
  if (clickTimesMs.length > MAX_CLICK_COUNT) return `${clickTimesMs.length} taps`;
  const times = clickTimesMs.map((timeMs) => formatSeconds(timeMs).replace(' ', NO_BREAK_SPACE));
  return `You tapped at ${times.join(', ')}`;
}

const useStyles = createThemedStyles((colors) => ({
  body: { paddingTop: 0 },
  video: { aspectRatio: CLIP_ASPECT_RATIO, overflow: 'hidden', backgroundColor: colors.video },
  fullWidthVideo: { marginHorizontal: -SPACING.lg },
  roundedVideo: { borderRadius: RADIUS.card },
  controls: { gap: 2, paddingVertical: SPACING.md },
}));
