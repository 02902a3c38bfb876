import { Image } from 'expo-image';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { getBundledAsset } from '@/components/Pictures/bundledAsset';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import type { Picture } from '@/domain/content/question';

export interface ContentPictureProps {
  picture: Picture;
  /** Sets the width. The height follows from the picture's shape. */
  style?: StyleProp<ViewStyle>;
}

export function ContentPicture({ picture, style }: ContentPictureProps) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      <Image
        source={getBundledAsset(picture.imageAsset)}
        accessibilityLabel={picture.description}
        accessible
        contentFit="contain"
        recyclingKey={picture.imageAsset}
        style={{ width: '100%', aspectRatio: picture.aspectRatio }}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    padding: SPACING.sm,
    backgroundColor: colors.pictureSurface,
    borderRadius: RADIUS.control,
  },
}));
