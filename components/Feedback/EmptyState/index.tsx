import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BusIllustration } from '@/components/Brand/BusIllustration';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Card } from '@/components/Layout/Card';
import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

export interface EmptyStateProps {
  title: string;
  message?: string;
  /** Drawn in place of the bus. */
  icon?: IconName;
  iconTone?: Tone;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, iconTone, children }: EmptyStateProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.picture}>
        {icon ? (
          <IconTile name={icon} tone={iconTone} size={56} />
        ) : (
          <BusIllustration width={240} withStreet />
        )}
      </View>
      <AppText role="heading" aria-level={2} variant="question" align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xl },
  picture: { alignItems: 'center', marginBottom: SPACING.sm },
  actions: { gap: SPACING.md, marginTop: SPACING.sm },
});
