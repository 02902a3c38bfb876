import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Card } from '@/components/Layout/Card';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';

export interface DestinationDisplayProps {
  label: string;
  /** A short "what's next" title, drawn in the dot-matrix face. */
  title: string;
  detail?: string;
  onPress?(): void;
}

export function DestinationDisplay({ label, title, detail, onPress }: DestinationDisplayProps) {
  const { isStacked } = useTheme();
  const styles = useStyles();
  return (
    <Card onPress={onPress} style={styles.display}>
      <View style={styles.text}>
        <View style={styles.labelLine}>
          <AppText variant="label" color="displayTextMuted" style={styles.label}>
            {label}
          </AppText>
          {onPress && isStacked && <Icon name="arrow-right" size={24} color="displayText" />}
        </View>
        <AppText variant="destination" color="displayText" style={styles.title}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="secondary" color="displayTextMuted">
            {detail}
          </AppText>
        )}
      </View>
      {onPress && !isStacked && (
        <View style={styles.arrow}>
          <Icon name="arrow-right" size={22} color="display" />
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  display: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.display },
  text: { flex: 1, gap: SPACING.xs },
  labelLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  title: { letterSpacing: -1 },
  arrow: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.displayText,
  },
}));
