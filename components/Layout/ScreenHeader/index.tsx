import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/Buttons/IconButton';
import { MIN_TOUCH_SIZE, SPACING, WIDE_COLUMN_MAX_WIDTH } from '@/constants/layout';

export interface ScreenHeaderProps {
  /** A string is drawn as the screen's heading. */
  title?: ReactNode;
  /** A back arrow for a page, or a cross for a task that the learner leaves. */
  exit?: 'back' | 'close';
  trailing?: ReactNode;
}

export function ScreenHeader({ title, exit = 'back', trailing }: ScreenHeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={exit === 'back' ? 'chevron-left' : 'x'}
          label={exit === 'back' ? 'Back' : 'Close'}
          onPress={navigation.goBack}
        />
      </View>
      {typeof title === 'string' ? (
        <AppText
          role="heading"
          variant="heading"
          align="center"
          maxScale={1.3}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
      ) : (
        title
      )}
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    width: '100%',
    maxWidth: WIDE_COLUMN_MAX_WIDTH,
    minHeight: 52,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  side: { flex: 1, minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1, marginVertical: SPACING.xs },
});
