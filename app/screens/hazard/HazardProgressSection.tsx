import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Buttons/Touchable';
import { QueryStatus } from '@/components/Feedback/QueryStatus';
import { ScoreMeter } from '@/components/Hazard/ScoreMeter';
import { FigureRow } from '@/components/Indicators/FigureRow';
import { Card } from '@/components/Layout/Card';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { getAverageScores, type ClipHistory } from '@/domain/hazard/clipScores';
import { useClipScores } from '@/hooks/hazard/useHazardQueries';
import { usePlayClip } from '@/hooks/hazard/usePlayClip';

/** Each open clip's first score beside its best. Its parent is a `ScreenBody`, which spaces it. */
export function HazardProgressSection() {
  const query = useClipScores();
  const playClip = usePlayClip();
  if (!query.data) return query.isError ? <QueryStatus query={query} /> : null;

  const watched = query.data.flatMap(({ clip, history }) => (history ? { clip, history } : []));
  const averages = getAverageScores(watched.map(({ history }) => history));
  const firstClip = query.data[0]?.clip;

  return (
    <>
      <SectionHeader title="Clip scores" />
      {averages && (
        <Card>
          <FigureRow
            figures={[
              { value: `${watched.length} of ${query.data.length}`, label: 'Watched' },
              { value: averages.first.toFixed(1), label: 'Average first' },
              { value: averages.best.toFixed(1), label: 'Average best' },
            ]}
          />
          <AppText variant="secondary" color="textMuted" align="center">
            First scores are the better guide: every clip in the real test will be new to you.
          </AppText>
        </Card>
      )}
      <RowGroup>
        {!averages && firstClip && (
          <ListRow
            icon="alert-triangle"
            title="Watch your first clip"
            subtitle="Your first and best scores will show here."
            onPress={() => playClip(firstClip.id)}
          />
        )}
        {watched.map(({ clip, history }) => (
          <ClipScoreRow
            key={clip.id}
            title={clip.title}
            history={history}
            onPress={() => playClip(clip.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}

interface ClipScoreRowProps {
  title: string;
  history: ClipHistory;
  onPress(): void;
}

function ClipScoreRow({ title, history: { firstScore, bestScore }, onPress }: ClipScoreRowProps) {
  const { isStacked } = useTheme();
  return (
    <Touchable
      aria-label={`${title}, first score ${firstScore}, best score ${bestScore}`}
      onPress={() => onPress()}
      style={styles.row}
    >
      <AppText variant="secondaryStrong" style={isStacked ? styles.stackedTitle : styles.title}>
        {title}
      </AppText>
      {Object.entries({ First: firstScore, Best: bestScore }).map(([label, score]) => (
        <View key={label}>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
          <ScoreMeter score={score} />
        </View>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.lg,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  title: { flex: 1 },
  stackedTitle: { width: '100%' },
});
