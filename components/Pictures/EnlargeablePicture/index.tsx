import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Touchable } from '@/components/Buttons/Touchable';
import { Icon } from '@/components/Icon';
import { ContentPicture } from '@/components/Pictures/ContentPicture';
import { Sheet } from '@/components/Sheets/Sheet';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import type { Picture } from '@/domain/content/question';

const ENLARGED_HEIGHT_FRACTION = 0.65;

export interface EnlargeablePictureProps {
  picture: Picture;
  /** The most height that the picture takes until it is tapped. */
  maxHeight: number;
  /** For a picture that fills its frame: moves the hint to the corner, off the drawing. */
  isCompact?: boolean;
}

export function EnlargeablePicture({ picture, maxHeight, isCompact }: EnlargeablePictureProps) {
  const styles = useStyles();
  const { height: windowHeight } = useWindowDimensions();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const getSizeStyle = (height: number) => [
    styles.picture,
    { maxWidth: height * picture.aspectRatio },
  ];

  return (
    <>
      <Touchable
        aria-label={`Enlarge picture: ${picture.description}`}
        onPress={() => setIsEnlarged(true)}
        style={styles.frame}
      >
        <ContentPicture picture={picture} style={getSizeStyle(maxHeight)} />
        <View style={[styles.hint, isCompact && styles.compactHint]}>
          <Icon name="maximize-2" size={14} color="textMuted" />
        </View>
      </Touchable>
      {isEnlarged && (
        <Sheet title="Picture" onClose={() => setIsEnlarged(false)}>
          <ContentPicture
            picture={picture}
            style={getSizeStyle(windowHeight * ENLARGED_HEIGHT_FRACTION)}
          />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    backgroundColor: colors.pictureSurface,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  picture: { width: '100%', alignSelf: 'center', borderRadius: RADIUS.card },
  hint: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    padding: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  compactHint: {
    right: -SPACING.sm,
    bottom: -SPACING.sm,
    padding: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
