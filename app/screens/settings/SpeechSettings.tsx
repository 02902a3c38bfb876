import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TextButton } from '@/components/Buttons/TextButton';
import { Stepper } from '@/components/Form/Stepper';
import { Card } from '@/components/Layout/Card';
import { SpeechUnavailableNotice } from '@/components/Speech/SpeechUnavailableNotice';
import { SPACING } from '@/constants/layout';
import { usePreferences, useUpdatePreferences } from '@/context/PreferencesContext';
import { SPEECH_RATE_RANGE } from '@/domain/preferences/preferences';
import { useReadAloud } from '@/hooks/speech/useReadAloud';

const SAMPLE = 'Check your nearside mirror before you move off from the stop.';

export function SpeechSettings() {
  const { speechRate } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const readAloud = useReadAloud([SAMPLE]);
  if (readAloud.availability === 'unavailable') {
    return <SpeechUnavailableNotice readAloud={readAloud} />;
  }

  const isSpeaking = readAloud.activeIndex !== null;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText variant="bodyStrong">Speech rate</AppText>
        <Stepper
          label="speech rate"
          value={speechRate}
          valueText={`${speechRate.toFixed(1)}×`}
          {...SPEECH_RATE_RANGE}
          onChange={(rate) => updatePreferences({ speechRate: rate })}
        />
      </View>
      <TextButton
        icon={isSpeaking ? 'volume-x' : 'volume-2'}
        label={isSpeaking ? 'Stop the sample' : 'Play a sample'}
        disabled={readAloud.availability === 'checking'}
        onPress={readAloud.toggle}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
