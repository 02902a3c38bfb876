import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Buttons/Touchable';
import { Icon } from '@/components/Icon';
import { getBundledAsset } from '@/components/Pictures/bundledAsset';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import type { ExplainerVideo } from '@/domain/content/article';
import { formatCountdown } from '@/domain/text/formatting';

export interface VideoPosterProps {
  video: Pick<ExplainerVideo, 'posterAsset' | 'durationMs'>;
  onPlay(): void;
}

/** Fills its parent. */
export function VideoPoster({ video, onPlay }: VideoPosterProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label="Play video" onPress={() => onPlay()} style={styles.poster}>
      <Image
        source={getBundledAsset(video.posterAsset)}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.playButton}>
        <View style={styles.playIcon}>
          <Icon name="play" size={16} color="display" />
        </View>
        <AppText variant="secondaryStrong" color="pictureSurface" maxScale={1.3} tabular>
          Watch · {formatCountdown(video.durationMs)}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  poster: { flex: 1, alignItems: 'flex-start', justifyContent: 'flex-end', padding: SPACING.sm },
  playButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
    paddingRight: 14,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.display,
  },
  playIcon: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    // A triangle looks centred only when it sits right of centre.
    paddingLeft: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.displayText,
  },
}));
