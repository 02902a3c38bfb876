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
}

export function EnlargeablePicture({ picture, maxHeight }: EnlargeablePictureProps) {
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
        <View style={styles.hint}>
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
  picture: { width: '100%', alignSelf: 'center' },
  hint: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    padding: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
