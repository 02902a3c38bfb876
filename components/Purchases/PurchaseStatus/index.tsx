import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useAnnouncement } from '@/components/Feedback/useAnnouncement';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import type { Tone } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';

const TILE_SIZE = 56;

export interface PurchaseStatusProps {
  title: string;
  message: string;
  /** With no icon, a spinner is drawn. */
  icon?: IconName;
  tone?: Tone;
}

/** The stage that a purchase has reached. A screen reader announces `title`. */
export function PurchaseStatus({ title, message, icon, tone }: PurchaseStatusProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  useAnnouncement(title);

  return (
    <View style={styles.status}>
      {icon ? (
        <IconTile name={icon} tone={tone} size={TILE_SIZE} />
      ) : (
        <View style={styles.spinnerTile}>
          <ActivityIndicator color={colors.primary} aria-hidden />
        </View>
      )}
      <AppText role="heading" variant="headline" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  status: { alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.sm },
  spinnerTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.primarySurface,
  },
  title: { marginTop: SPACING.sm },
}));
