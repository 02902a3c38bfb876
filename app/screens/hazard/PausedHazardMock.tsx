import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { DestinationDisplay } from '@/components/Brand/DestinationDisplay';
import { ActionButton } from '@/components/Buttons/ActionButton';
import { FigureRow } from '@/components/Indicators/FigureRow';
import { ProgressBar } from '@/components/Indicators/ProgressBar';
import { Card } from '@/components/Layout/Card';
import { Screen } from '@/components/Layout/Screen';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { ScreenFooter } from '@/components/Layout/ScreenFooter';
import { ScreenHeader } from '@/components/Layout/ScreenHeader';
import { ConfirmSheet } from '@/components/Sheets/ConfirmSheet';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/context/ServicesContext';
import { useStorage } from '@/context/StorageContext';
import type { Attempt } from '@/domain/attempts/attempt';
import { describeProgress } from '@/domain/attempts/attemptTitle';
import { formatDuration } from '@/domain/text/formatting';
import { useAccessGate } from '@/hooks/data/useAccess';
import { showSaveError } from '@/hooks/toasts';
import { abandonHazardMock } from '@/services/hazard/saveHazardAttempt';

import { SeenClipsNotice } from './SeenClipsNotice';

export function PausedHazardMock({ attempt }: { attempt: Attempt }) {
  const { id: attemptId, currentIndex, startedAt } = attempt;
  const navigation = useNavigation();
  const storage = useStorage();
  const services = useServices();
  const { openWithAccess } = useAccessGate();
  const [isConfirming, setIsConfirming] = useState(false);

  const clipIds = attempt.clipResults.map(({ clipId }) => clipId);
  const remainingMs = clipIds
    .slice(currentIndex)
    .reduce((total, id) => total + (storage.content.clipsById.get(id)?.durationMs ?? 0), 0);

  function resumeMock() {
    openWithAccess({ kind: 'hazardMock' }, () =>
      navigation.navigate('HazardMockPlayer', { attemptId }),
    );
  }

  function abandonMock() {
    setIsConfirming(false);
    abandonHazardMock(attemptId, storage, services).then(() => navigation.goBack(), showSaveError);
  }

  return (
    <Screen>
      <ScreenHeader title="Hazard mock" />
      <ScreenBody>
        <DestinationDisplay label="Up next" title={describeProgress(attempt)} />
        <Card style={styles.progress}>
          <FigureRow
            figures={[
              { value: currentIndex, label: 'Watched' },
              { value: clipIds.length - currentIndex, label: 'To go' },
              { value: formatDuration(remainingMs), label: 'Video left' },
            ]}
          />
          <ProgressBar fraction={currentIndex / clipIds.length} />
          <AppText variant="secondary" color="textMuted" align="center">
            Your taps so far are saved. Scores come after the last clip.
          </AppText>
        </Card>
        <SeenClipsNotice clipIds={clipIds} startedAt={startedAt} />
      </ScreenBody>
      <ScreenFooter
        secondary={
          <ActionButton label="Abandon" variant="danger" onPress={() => setIsConfirming(true)} />
        }
        primary={<ActionButton label="Carry on" onPress={resumeMock} />}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Abandon this mock?"
          message="It won't be marked, and you can't come back to it."
          confirmLabel="Abandon mock"
          cancelLabel="Keep it"
          isDestructive
          onConfirm={abandonMock}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.lg },
});
