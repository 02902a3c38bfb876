import { StyleSheet, View } from 'react-native';

import { useColumnWidth } from '@/components/Layout/useColumnWidth';
import { EnlargeablePicture } from '@/components/Pictures/EnlargeablePicture';
import { OptionRow, type OptionState } from '@/components/Quiz/OptionRow';
import { SpokenText } from '@/components/Speech/SpokenText';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { getOptionLetter, type Question } from '@/domain/content/question';

const SIDE_PICTURE_WIDTH = 124;
/** The narrowest column, in text-scaled points, that fits a stem and a picture side by side. */
const SIDE_PICTURE_MIN_COLUMN_WIDTH = 340;

export interface QuestionCardProps {
  question: Question;
  chosenIndex: number | null;
  /** Shows which option is right, and stops further choices. */
  isMarked: boolean;
  /** The segment being read aloud: 0 is the stem, and 1 to 4 are the options. */
  spokenIndex: number | null;
  onChoose?(optionIndex: number): void;
}

export function QuestionCard(props: QuestionCardProps) {
  const { question, chosenIndex, isMarked, spokenIndex, onChoose } = props;
  const { isTablet, textScale } = useTheme();
  const columnWidth = useColumnWidth();
  const { picture } = question;
  const isDiagram = picture !== null && picture.aspectRatio > 1.2;
  // A sign beside the stem leaves room for the options and the explanation without scrolling.
  const isPictureBesideStem =
    picture !== null &&
    !isDiagram &&
    !isTablet &&
    columnWidth / textScale >= SIDE_PICTURE_MIN_COLUMN_WIDTH;

  function getOptionState(optionIndex: number): OptionState {
    if (isMarked && optionIndex === question.correctIndex) return 'correct';
    if (optionIndex !== chosenIndex) return 'idle';
    return isMarked ? 'wrong' : 'selected';
  }

  return (
    <View style={styles.card}>
      <View style={isPictureBesideStem ? styles.promptRow : styles.card}>
        <SpokenText
          role="heading"
          aria-level={2}
          variant="question"
          segments={[question.stem]}
          activeIndex={spokenIndex}
          style={isPictureBesideStem && styles.stemBesidePicture}
        />
        {picture && (
          <View style={isPictureBesideStem && styles.pictureBesideStem}>
            <EnlargeablePicture
              picture={picture}
              isCompact={isPictureBesideStem}
              maxHeight={(isDiagram ? 200 : 140) * (isTablet ? 1.5 : 1)}
            />
          </View>
        )}
      </View>
      <View role="radiogroup" aria-label="Answers" style={styles.options}>
        {question.options.map((option, optionIndex) => (
          <OptionRow
            key={optionIndex}
            letter={getOptionLetter(optionIndex)}
            option={option}
            state={getOptionState(optionIndex)}
            isChosen={optionIndex === chosenIndex}
            isBeingSpoken={spokenIndex === optionIndex + 1}
            onPress={isMarked || !onChoose ? undefined : () => onChoose(optionIndex)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  promptRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stemBesidePicture: { flex: 1 },
  pictureBesideStem: { width: SIDE_PICTURE_WIDTH },
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
  },
});
