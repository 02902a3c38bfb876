import { Text } from 'react-native';

import { AppText, type AppTextProps } from '@/components/AppText';
import { createThemedStyles } from '@/context/ThemeContext';

export interface SpokenTextProps extends Omit<AppTextProps, 'children'> {
  segments: string[];
  /** The index of the segment to highlight. */
  activeIndex: number | null;
}

export function SpokenText({ segments, activeIndex, ...textProps }: SpokenTextProps) {
  const styles = useStyles();
  return (
    <AppText {...textProps}>
      {segments.map((segment, index) =>
        index === activeIndex ? (
          <Text key={index} testID="spoken-segment" style={styles.highlight}>
            {segment}
          </Text>
        ) : (
          segment
        ),
      )}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  highlight: { backgroundColor: colors.primarySurface, color: colors.primary },
}));
