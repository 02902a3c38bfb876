import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { TONE_COLORS, type Tone } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { TYPE_SCALE } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';

import { useAnnouncement } from '../useAnnouncement';

export interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Has a screen reader speak the message when it appears, as the outcome of an action. */
  isAnnounced?: boolean;
}

export function Notice({ message, tone = 'primary', icon = 'info', isAnnounced }: NoticeProps) {
  const { colors, textScale } = useTheme();
  const { surface, text } = TONE_COLORS[tone];
  useAnnouncement(isAnnounced ? message : null);

  return (
    <View style={[styles.notice, { backgroundColor: colors[surface] }]}>
      <View style={[styles.icon, { height: TYPE_SCALE.secondary.lineHeight * textScale }]}>
        <Icon name={icon} color={text} />
      </View>
      <AppText variant="secondary" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  icon: { justifyContent: 'center' },
  message: { flex: 1 },
});
