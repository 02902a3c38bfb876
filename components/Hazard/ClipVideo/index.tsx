import { VideoView, type VideoPlayer } from 'expo-video';
import { StyleSheet, View } from 'react-native';

export const CLIP_ASPECT_RATIO = 16 / 9;

/** Fills its parent with a clip, with no controls, and takes no touches. */
export function ClipVideo({ player }: { player: VideoPlayer }) {
  return (
    <View aria-hidden style={styles.frame}>
      <VideoView
        player={player}
        nativeControls={false}
        contentFit="contain"
        playsInline
        // iOS would otherwise offer Live Text on the road signs of a paused frame.
        allowsVideoFrameAnalysis={false}
        // Android's default surface ignores rounded corners and screen transitions.
        surfaceType="textureView"
        style={styles.video}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  video: { width: '100%', height: '100%' },
});
