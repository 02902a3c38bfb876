import { StyleSheet, View } from 'react-native';

import { EnlargeablePicture } from '@/components/Pictures/EnlargeablePicture';
import { OptionRow, type OptionState } from '@/components/Quiz/OptionRow';
import { SpokenText } from '@/components/Speech/SpokenText';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { getOptionLetter, type Question } from '@/domain/content/question';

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
  const { isTablet } = useTheme();
  const { picture } = question;
  const isDiagram = picture !== null && picture.aspectRatio > 1.2;

  function getOptionState(optionIndex: number): OptionState {
    if (isMarked && optionIndex === question.correctIndex) return 'correct';
    if (optionIndex !== chosenIndex) return 'idle';
    return isMarked ? 'wrong' : 'selected';
  }

  return (
    <View style={styles.card}>
      <SpokenText
        role="heading"
        aria-level={2}
        variant="question"
        segments={[question.stem]}
        activeIndex={spokenIndex}
      />
      {picture && (
        <EnlargeablePicture
          picture={picture}
          maxHeight={(isDiagram ? 200 : 140) * (isTablet ? 1.5 : 1)}
        />
      )}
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
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.sm,
  },
});
