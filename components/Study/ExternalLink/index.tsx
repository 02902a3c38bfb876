import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Buttons/Touchable';
import { Icon } from '@/components/Icon';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';

export interface ExternalLinkProps {
  label: string;
  onPress(): void;
}

export function ExternalLink({ label, onPress }: ExternalLinkProps) {
  return (
    <Touchable
      role="link"
      accessibilityHint="Opens in your browser"
      onPress={() => onPress()}
      style={styles.link}
    >
      <Icon name="external-link" size={16} color="primary" />
      <AppText variant="secondaryStrong" color="primary" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
