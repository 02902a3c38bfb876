import { useIsFocused } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { VideoView } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { getBundledAsset } from '@/components/Pictures/bundledAsset';
import type { ExplainerVideo } from '@/domain/content/article';
import { useCaptionNarration } from '@/hooks/speech/useCaptionNarration';
import { useSilentPlayer } from '@/hooks/useSilentPlayer';

const TIME_UPDATE_INTERVAL_SECONDS = 0.25;
const FULLSCREEN_OPTIONS = { enable: true, orientation: 'landscape' } as const;

export interface ExplainerPlayerProps {
  video: ExplainerVideo;
  onError(): void;
}

/** Plays when it mounts. The player is released on unmount, so no cleanup uses it. */
export function ExplainerPlayer({ video, onError }: ExplainerPlayerProps) {
  const isFocused = useIsFocused();
  const player = useSilentPlayer(getBundledAsset(video.videoAsset), {
    timeUpdateEventInterval: TIME_UPDATE_INTERVAL_SECONDS,
  });

  useCaptionNarration(player, video.captions);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });

  useEffect(() => {
    player.play();
  }, [player]);

  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  return (
    <VideoView
      player={player}
      nativeControls
      playsInline
      contentFit="contain"
      fullscreenOptions={FULLSCREEN_OPTIONS}
      allowsVideoFrameAnalysis={false}
      // Android's default surface ignores the rounded corners and the scroll view's clipping.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
});
