import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TextButton } from '@/components/Buttons/TextButton';
import { useAnnouncement } from '@/components/Feedback/useAnnouncement';
import { Icon } from '@/components/Icon';
import { Card } from '@/components/Layout/Card';
import { SpeakerButton } from '@/components/Speech/SpeakerButton';
import { SpokenText } from '@/components/Speech/SpokenText';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import type { Feedback } from '@/domain/attempts/feedback';
import { getOptionLetter, type Question } from '@/domain/content/question';
import type { ReadAloud } from '@/domain/speech/readAloud';

const OUTCOME_APPEARANCES = {
  right: { icon: 'check-circle', color: 'success' },
  wrong: { icon: 'x-circle', color: 'danger' },
  unanswered: { icon: 'info', color: 'primary' },
} as const;

export interface ExplanationCardProps {
  question: Question;
  feedback: Feedback;
  /** Reads the verdict, each sentence of the explanation, then the chosen option's note. */
  readAloud: ReadAloud;
  studyTopicTitle?: string;
  onOpenStudyTopic(): void;
  onReport(): void;
}

export function ExplanationCard(props: ExplanationCardProps) {
  const { question, feedback, readAloud, studyTopicTitle, onOpenStudyTopic, onReport } = props;
  const { outcome, verdict, sentences, chosenNote, otherNotes } = feedback;
  const styles = useStyles();
  const [areOtherNotesShown, setAreOtherNotesShown] = useState(false);
  const { icon, color: verdictColor } = OUTCOME_APPEARANCES[outcome];
  const sentenceIndex = readAloud.activeIndex === null ? null : readAloud.activeIndex - 1;
  useAnnouncement(verdict);

  const notes = [...(chosenNote ? [chosenNote] : []), ...(areOtherNotesShown ? otherNotes : [])];
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon name={icon} color={verdictColor} />
        <AppText
          role="heading"
          aria-level={3}
          variant="heading"
          maxScale={1.4}
          color={verdictColor}
          style={styles.verdict}
        >
          {verdict}
        </AppText>
        <SpeakerButton readAloud={readAloud} subject="explanation" />
      </View>
      <SpokenText segments={sentences} activeIndex={sentenceIndex} />
      {notes.map((note) => {
        const isKey = note.optionIndex === question.correctIndex;
        const letter = getOptionLetter(note.optionIndex);
        const isSpoken = note === chosenNote && sentenceIndex === sentences.length;
        return (
          <View key={letter} style={styles.note}>
            <AppText variant="secondaryStrong" color={isKey ? 'success' : 'danger'}>
              {isKey ? `Why ${letter} is right` : `Why not ${letter}`}
            </AppText>
            <SpokenText segments={[note.text]} activeIndex={isSpoken ? 0 : null} />
          </View>
        );
      })}
      {otherNotes.length > 0 && (
        <TextButton
          label={areOtherNotesShown ? 'Hide the other options' : 'Explain the other options'}
          icon={areOtherNotesShown ? 'chevron-up' : 'chevron-down'}
          onPress={() => setAreOtherNotesShown(!areOtherNotesShown)}
        />
      )}
      {question.source !== null && (
        <AppText variant="secondary" color="textMuted" style={styles.source}>
          Source: {question.source}
        </AppText>
      )}
      <View style={styles.links}>
        {studyTopicTitle !== undefined && (
          <TextButton
            icon="book-open"
            label={`Study: ${studyTopicTitle}`}
            onPress={onOpenStudyTopic}
          />
        )}
        <TextButton icon="mail" label="Report a problem" color="textMuted" onPress={onReport} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, paddingVertical: SPACING.xs },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginRight: -SPACING.sm,
  },
  verdict: { flex: 1, marginVertical: SPACING.sm },
  note: { gap: 2, marginTop: SPACING.md },
  source: { marginTop: SPACING.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    marginTop: SPACING.md,
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
