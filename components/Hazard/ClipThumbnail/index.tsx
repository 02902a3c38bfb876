import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getBundledAsset } from '@/components/Pictures/bundledAsset';
import { createThemedStyles } from '@/context/ThemeContext';
import type { ClipSummary } from '@/domain/content/catalogue';

import { CLIP_ASPECT_RATIO } from '../ClipVideo';

export interface ClipThumbnailProps {
  clip: ClipSummary;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the picture. */
  children?: ReactNode;
}

export function ClipThumbnail({ clip, style, children }: ClipThumbnailProps) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      <Image
        source={getBundledAsset(clip.thumbnailAsset)}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: CLIP_ASPECT_RATIO,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
}));
