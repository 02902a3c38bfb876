import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/Buttons/IconButton';
import { Touchable } from '@/components/Buttons/Touchable';
import { Card } from '@/components/Layout/Card';
import { SpeakerButton } from '@/components/Speech/SpeakerButton';
import { SpokenText } from '@/components/Speech/SpokenText';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import type { ReadAloud } from '@/domain/speech/readAloud';

export interface ScenarioCardProps {
  title: string;
  sentences: string[];
  readAloud: ReadAloud;
  isExpanded?: boolean;
  /** Absent where the scenario is always shown in full. */
  onToggle?(): void;
}

export function ScenarioCard(props: ScenarioCardProps) {
  const { title, sentences, readAloud, isExpanded = true, onToggle } = props;
  const { activeIndex } = readAloud;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText
          role="heading"
          aria-level={2}
          variant="heading"
          maxScale={1.6}
          style={styles.title}
        >
          {title}
        </AppText>
        <SpeakerButton readAloud={readAloud} subject="scenario" />
        {onToggle && (
          <IconButton
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={isExpanded ? 'Hide scenario' : 'Show scenario'}
            color="textMuted"
            onPress={onToggle}
          />
        )}
      </View>
      {isExpanded ? (
        <SpokenText segments={sentences.map(addParagraphGap)} activeIndex={activeIndex} />
      ) : (
        <Touchable onPress={onToggle}>
          <AppText variant="secondary" color="textMuted" numberOfLines={2}>
            {sentences.join('')}
          </AppText>
        </Touchable>
      )}
    </Card>
  );
}

function addParagraphGap(sentence: string): string {
  return sentence.replace(/\n+/g, '\n\n');
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.xs },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.sm,
  },
  title: { flex: 1, marginVertical: SPACING.sm },
});
