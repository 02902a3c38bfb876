import { StyleSheet, View } from 'react-native';

import { ClipTile } from '@/components/Hazard/ClipTile';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { SPACING } from '@/constants/layout';
import { useContent } from '@/context/StorageContext';
import { useTheme } from '@/context/ThemeContext';
import { getClipLabel, getPracticeClips } from '@/domain/hazard/clipList';
import type { ClipHistory } from '@/domain/hazard/clipScores';
import { useAccess, useAccessGate } from '@/hooks/data/useAccess';
import { usePlayClip } from '@/hooks/hazard/usePlayClip';

export function ClipGrid({ historiesByClipId }: { historiesByClipId: Map<string, ClipHistory> }) {
  const { isTablet, isStacked } = useTheme();
  const { clips } = useContent();
  const isOnTrial = !useAccess().ownedModules.includes(1);
  const { isLocked } = useAccessGate();
  const playClip = usePlayClip();

  const practiceClips = getPracticeClips(clips);
  const watchedCount = practiceClips.filter(({ id }) => historiesByClipId.has(id)).length;
  const phoneColumnCount = isStacked ? 1 : 2;
  const columnCount = isTablet ? 3 : phoneColumnCount;

  return (
    <>
      <SectionHeader
        title="Practice clips"
        trailing={`${watchedCount} of ${practiceClips.length} watched`}
      />
      <View style={styles.grid}>
        {practiceClips.map((clip) => (
          // Rounded down, so that three cells never total more than the row.
          <View key={clip.id} style={[styles.cell, { width: `${99.99 / columnCount}%` }]}>
            <ClipTile
              clip={clip}
              label={getClipLabel(clips, clip.id)}
              bestScore={historiesByClipId.get(clip.id)?.bestScore ?? null}
              isLocked={isLocked({ kind: 'hazard', refId: clip.id })}
              hasFreeBadge={isOnTrial && clip.freeTrial}
              onPress={() => playClip(clip.id)}
            />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.md / 2 },
  cell: { padding: SPACING.md / 2 },
});
