import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Buttons/Touchable';
import { Icon } from '@/components/Icon';
import { useColumnWidth } from '@/components/Layout/useColumnWidth';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import { isAnswered } from '@/domain/attempts/attempt';
import type { IndexedAnswer } from '@/domain/attempts/results';

const MAX_COLUMN_COUNT = 10;
const MIN_COLUMN_WIDTH = 48;

export interface AnswerGridProps {
  answers: IndexedAnswer[];
  currentIndex: number;
  onSelect(index: number): void;
}

export function AnswerGrid({ answers, currentIndex, onSelect }: AnswerGridProps) {
  const styles = useStyles();
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.floor(useColumnWidth() / MIN_COLUMN_WIDTH));
  // Under 100, because Yoga's rounding can make a full row too wide and wrap its last cell.
  const width = `${99.99 / columnCount}%` as const;

  return (
    <View style={styles.grid}>
      {answers.map((answer) => (
        <Touchable
          key={answer.index}
          aria-label={getCellLabel(answer)}
          onPress={() => onSelect(answer.index)}
          style={[styles.target, { width }]}
        >
          <View
            style={[
              styles.cell,
              isAnswered(answer) && styles.answeredCell,
              answer.index === currentIndex && styles.currentCell,
            ]}
          >
            <AppText
              variant={isAnswered(answer) ? 'secondaryStrong' : 'secondary'}
              color={isAnswered(answer) ? 'primary' : 'textMuted'}
              maxScale={1.3}
              tabular
            >
              {answer.index + 1}
            </AppText>
            {answer.flagged && (
              <View style={styles.flag}>
                <Icon name="flag" size={11} color="warning" />
              </View>
            )}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

function getCellLabel(answer: IndexedAnswer): string {
  const status = isAnswered(answer) ? 'answered' : 'unanswered';
  return `Question ${answer.index + 1}, ${status}${answer.flagged ? ', flagged' : ''}`;
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  target: { padding: 3 },
  cell: {
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  answeredCell: {
    backgroundColor: colors.primarySurface,
    borderColor: colors.primary,
  },
  currentCell: { borderWidth: 2, borderColor: colors.text },
  flag: { position: 'absolute', top: 3, right: 4 },
}));
