import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/Buttons/IconButton';
import { useAnnouncement } from '@/components/Feedback/useAnnouncement';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

export interface StepperProps {
  /** Completes "Increase" and "Decrease" for a screen reader. */
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
}

export function Stepper({ label, value, valueText, min, max, step, onChange }: StepperProps) {
  const styles = useStyles();
  const [hasChanged, setHasChanged] = useState(false);
  useAnnouncement(hasChanged ? valueText : null);

  function changeBy(change: number) {
    setHasChanged(true);
    // Rounding keeps fractional steps from adding up to values such as 1.2000000000000002.
    onChange(Math.min(max, Math.max(min, Number((value + change).toFixed(2)))));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        label={`Decrease ${label}`}
        color={value > min ? 'primary' : 'borderStrong'}
        onPress={() => changeBy(-step)}
      />
      <AppText variant="bodyStrong" align="center" tabular style={styles.value}>
        {valueText}
      </AppText>
      <IconButton
        icon="plus"
        label={`Increase ${label}`}
        color={value < max ? 'primary' : 'borderStrong'}
        onPress={() => changeBy(step)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  value: { minWidth: 48 },
}));
