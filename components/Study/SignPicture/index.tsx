import { Image } from 'expo-image';
import { View } from 'react-native';

import { getBundledAsset } from '@/components/Pictures/bundledAsset';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

export interface SignPictureProps {
  imageAsset: string;
  height: number;
}

/** Signs of every shape share one height. Decorative: the sign's name is always beside it. */
export function SignPicture({ imageAsset, height }: SignPictureProps) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Image
        source={getBundledAsset(imageAsset)}
        accessibilityLabel=""
        contentFit="contain"
        style={{ height }}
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
