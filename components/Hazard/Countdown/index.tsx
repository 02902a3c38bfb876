import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useAnnouncement } from '@/components/Feedback/useAnnouncement';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

export interface CountdownProps {
  title: string;
  hint: string;
  remainingSeconds: number;
}

/** Drawn low over the first frame, so that the learner can read the road ahead. */
export function Countdown({ title, hint, remainingSeconds }: CountdownProps) {
  const styles = useStyles();
  useAnnouncement(`${title}. ${hint}`);
  return (
    <View style={styles.overlay}>
      <View style={styles.panel}>
        <View style={styles.counter}>
          <AppText variant="title" color="displayText" maxScale={1} tabular>
            {remainingSeconds}
          </AppText>
        </View>
        <View style={styles.text}>
          <AppText role="heading" variant="heading" color="onVideo" maxScale={1.4}>
            {title}
          </AppText>
          <AppText variant="secondary" color="displayTextMuted" maxScale={1.4}>
            {hint}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: SPACING.xxl,
  },
  panel: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.md,
    paddingRight: SPACING.xl,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.videoScrim,
  },
  counter: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.displayText,
    borderRadius: RADIUS.pill,
  },
  text: { flexShrink: 1, gap: 2 },
}));
