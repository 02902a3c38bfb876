import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ActionButton } from '@/components/Buttons/ActionButton';
import { Card } from '@/components/Layout/Card';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

export interface MockCardProps {
  title: string;
  detail: string;
  badge?: ReactNode;
  buttonLabel: string;
  isLocked: boolean;
  onPress(): void;
}

export function MockCard({ title, detail, badge, buttonLabel, isLocked, onPress }: MockCardProps) {
  const { isStacked } = useTheme();
  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" aria-level={2} variant="question">
          {title}
        </AppText>
        {badge}
      </View>
      <AppText variant="secondary" color="textMuted">
        {isStacked ? detail.replaceAll(' · ', '\n') : detail}
      </AppText>
      <ActionButton
        label={buttonLabel}
        icon={isLocked ? 'lock' : undefined}
        onPress={onPress}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  button: { marginTop: SPACING.sm },
});
