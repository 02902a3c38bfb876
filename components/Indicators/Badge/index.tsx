import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { TONE_COLORS, type Tone } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'primary', icon }: BadgeProps) {
  const { colors } = useTheme();
  const { surface, text } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[surface] }]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <AppText variant="label" color={text} maxScale={1.5} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
