import { useDeferredValue, useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import Animated, { FadeInDown, useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { useAnnouncement } from '@/components/Feedback/useAnnouncement';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { FlagButton } from '@/components/Quiz/FlagButton';
import { QuestionCard } from '@/components/Quiz/QuestionCard';
import { SpeakerButton } from '@/components/Speech/SpeakerButton';
import { MOTION_DURATION_MS, SPACING, WIDE_COLUMN_MAX_WIDTH } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import type { Answer } from '@/domain/attempts/attempt';
import { getOptionLetter, getOptionText, type Question } from '@/domain/content/question';
import { useReadAloud } from '@/hooks/speech/useReadAloud';

import { BookmarkButton } from './BookmarkButton';
import { Explanation } from './Explanation';
import { Scenario } from './Scenario';

/** Scrolling to an explanation leaves this much of the options in view above it. */
const OPTIONS_KEPT_IN_VIEW = 140;
/** The links that end an explanation may stay out of view, so that more of the question shows. */
const EXPLANATION_LINKS_HEIGHT = 52;
const EXPLANATION_ENTRANCE = FadeInDown.duration(MOTION_DURATION_MS);

export interface QuestionPageProps {
  question: Question;
  scenario?: string;
  label: string;
  answer: Pick<Answer, 'chosenIndex' | 'flagged'>;
  isMarked: boolean;
  notice?: ReactNode;
  onChoose?(optionIndex: number): void;
  onToggleFlag?(): void;
}

/** One question. Its views are reused for the next, which costs less than mounting them again. */
export function QuestionPage(props: QuestionPageProps) {
  const { question, scenario, label, answer, isMarked, notice, onChoose, onToggleFlag } = props;
  const { isTablet } = useTheme();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportHeightRef = useRef(0);
  const hasJustAnsweredRef = useRef(false);
  const readAloud = useReadAloud([
    question.stem,
    ...question.options.map(
      (option, index) => `${getOptionLetter(index)}: ${getOptionText(option)}`,
    ),
  ]);
  // A screen reader's focus stays on the Next button when the question changes.
  useAnnouncement(`${label}. ${question.stem}`);

  // The marked options show first, and the explanation follows in a later render.
  const explainedQuestionId = useDeferredValue(isMarked ? question.id : null);

  useLayoutEffect(() => {
    hasJustAnsweredRef.current = false;
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [question.id]);

  function chooseOption(optionIndex: number) {
    hasJustAnsweredRef.current = true;
    if (readAloud.activeIndex !== null) readAloud.toggle();
    onChoose?.(optionIndex);
  }

  function scrollToExplanation({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!hasJustAnsweredRef.current) return;
    hasJustAnsweredRef.current = false;
    const endOffset =
      layout.y + layout.height - EXPLANATION_LINKS_HEIGHT - viewportHeightRef.current;
    const y = Math.min(endOffset, layout.y - OPTIONS_KEPT_IN_VIEW);
    if (y > 0) scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  const { caseId } = question;
  const scenarioProps = caseId !== null && scenario !== undefined && { caseId, text: scenario };
  const body = (
    <ScreenBody
      ref={scrollViewRef}
      style={styles.questionColumn}
      contentContainerStyle={styles.content}
      onLayout={(event) => (viewportHeightRef.current = event.nativeEvent.layout.height)}
    >
      <View style={styles.toolbar}>
        <AppText variant="secondary" color="textMuted" maxScale={1.4} style={styles.label}>
          {label}
        </AppText>
        {onToggleFlag && <FlagButton isFlagged={answer.flagged} onToggle={onToggleFlag} />}
        <SpeakerButton readAloud={readAloud} subject="question" />
        {!onToggleFlag && <BookmarkButton questionId={question.id} />}
      </View>
      {notice}
      {scenarioProps && !isTablet && (
        <Scenario key={question.id} {...scenarioProps} isCollapsible />
      )}
      <QuestionCard
        question={question}
        chosenIndex={answer.chosenIndex}
        isMarked={isMarked}
        spokenIndex={readAloud.activeIndex}
        onChoose={chooseOption}
      />
      {isMarked && explainedQuestionId === question.id && (
        <View onLayout={scrollToExplanation}>
          <Animated.View entering={EXPLANATION_ENTRANCE}>
            <Explanation question={question} chosenIndex={answer.chosenIndex} />
          </Animated.View>
        </View>
      )}
    </ScreenBody>
  );

  if (!scenarioProps || !isTablet) return body;
  return (
    <View style={styles.columns}>
      <ScreenBody
        key={caseId}
        style={styles.scenarioColumn}
        contentContainerStyle={styles.scenarioContent}
      >
        <Scenario key={question.id} {...scenarioProps} />
      </ScreenBody>
      {body}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    width: '100%',
    maxWidth: WIDE_COLUMN_MAX_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
  },
  scenarioColumn: { flex: 1 },
  scenarioContent: { paddingRight: SPACING.sm },
  questionColumn: { flex: 1 },
  content: { paddingTop: 0 },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.sm,
    marginBottom: -SPACING.sm,
  },
  label: { flex: 1 },
});
