import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Buttons/Touchable';
import { Icon, type IconName } from '@/components/Icon';
import { Card } from '@/components/Layout/Card';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import type { StudyTopicSummary } from '@/domain/content/catalogue';
import type { StopState } from '@/domain/study/routeProgress';

export interface TopicStopProps {
  topic: StudyTopicSummary;
  state: StopState;
  onPress(): void;
}

/** A study topic beside its marker on the route line. */
export function TopicStop({ topic, state, onPress }: TopicStopProps) {
  const { isStacked } = useTheme();
  const content = (
    <>
      <View style={styles.text}>
        <AppText variant="bodyStrong" maxScale={1.7}>
          {topic.title}
        </AppText>
        {state === 'next' && <AppText variant="secondary">{topic.summary}</AppText>}
        <View style={styles.facts}>
          <Fact icon="clock" label={`${topic.readingMinutes} min`} />
          {topic.hasVideo && <Fact icon="play-circle" label="Video" />}
          {state === 'done' && <Fact icon="check" label="Read" />}
        </View>
      </View>
      {!isStacked && <Icon name="chevron-right" color="textMuted" />}
    </>
  );

  if (state === 'next') {
    return (
      <Card onPress={onPress} style={[styles.stop, styles.card]}>
        {content}
      </Card>
    );
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.stop}>
      {content}
    </Touchable>
  );
}

function Fact({ icon, label }: { icon: IconName; label: string }) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={14} color="textMuted" />
      <AppText variant="secondary" color="textMuted">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  stop: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: 11,
    paddingBottom: SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
  },
  card: { paddingLeft: 14, paddingBottom: SPACING.md },
  text: { flex: 1, gap: 3 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  fact: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
