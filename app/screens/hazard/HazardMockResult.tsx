import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/Buttons/ActionButton';
import { ClipThumbnail } from '@/components/Hazard/ClipThumbnail';
import { getClipScoreTone } from '@/components/Hazard/scoreTone';
import { Badge } from '@/components/Indicators/Badge';
import { Screen } from '@/components/Layout/Screen';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { ScreenFooter } from '@/components/Layout/ScreenFooter';
import { ScreenHeader } from '@/components/Layout/ScreenHeader';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { ScoreCard } from '@/components/Quiz/ScoreCard';
import { SPACING } from '@/constants/layout';
import { useContent } from '@/context/StorageContext';
import { useTheme } from '@/context/ThemeContext';
import type { Attempt, ClipResult } from '@/domain/attempts/attempt';
import { findPatternViolation } from '@/domain/hazard/scoring';

import { SeenClipsNotice } from './SeenClipsNotice';

export function HazardMockResult({ attempt }: { attempt: Attempt }) {
  const { id: attemptId, clipResults, startedAt } = attempt;
  const navigation = useNavigation();
  const reviewClip = (clipIndex: number) =>
    navigation.navigate('HazardResult', { attemptId, clipIndex });
  const scoredCount = clipResults.filter(({ score }) => score).length;
  const patternCount = clipResults.filter(hasPattern).length;

  return (
    <Screen>
      <ScreenHeader exit="close" title="Hazard mock result" />
      <ScreenBody>
        <ScoreCard
          attempt={attempt}
          figures={[
            { value: scoredCount, label: 'Clips scored' },
            { value: clipResults.length - scoredCount - patternCount, label: 'Missed' },
            { value: patternCount, label: 'Too many taps' },
          ]}
        />
        <SeenClipsNotice clipIds={clipResults.map(({ clipId }) => clipId)} startedAt={startedAt} />
        <SectionHeader title="Clip by clip" />
        <RowGroup>
          {clipResults.map((result, index) => (
            <ClipResultRow key={result.clipId} result={result} onPress={() => reviewClip(index)} />
          ))}
        </RowGroup>
      </ScreenBody>
      <ScreenFooter
        secondary={
          <ActionButton label="Review all" variant="secondary" onPress={() => reviewClip(0)} />
        }
        primary={<ActionButton label="Done" onPress={navigation.goBack} />}
      />
    </Screen>
  );
}

function ClipResultRow({ result, onPress }: { result: ClipResult; onPress(): void }) {
  const { isStacked } = useTheme();
  const clip = useContent().clipsById.get(result.clipId);
  const score = result.score ?? 0;
  const badge = (
    <Badge label={`${score}/${result.maxScore}`} tone={getClipScoreTone(score, result.maxScore)} />
  );
  if (!clip) return <ListRow title="This clip has been removed" trailing={badge} />;

  const hazardNote = clip.hazardCount > 1 ? 'Two hazards' : undefined;
  return (
    <ListRow
      leading={!isStacked && <ClipThumbnail clip={clip} style={styles.thumbnail} />}
      title={clip.title}
      subtitle={hasPattern(result) ? 'Clicking pattern detected' : hazardNote}
      trailing={badge}
      onPress={onPress}
    />
  );
}

function hasPattern({ clickTimesMs }: ClipResult): boolean {
  return findPatternViolation(clickTimesMs) !== null;
}

const styles = StyleSheet.create({
  thumbnail: { width: 72, borderRadius: SPACING.sm },
});
