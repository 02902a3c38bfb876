import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Buttons/Touchable';
import { Icon } from '@/components/Icon';
import { ContentPicture } from '@/components/Pictures/ContentPicture';
import { SpokenText } from '@/components/Speech/SpokenText';
import { TONE_COLORS, type Tone } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { getOptionText, type QuestionOption } from '@/domain/content/question';

export type OptionState = 'idle' | 'selected' | 'correct' | 'wrong';

const STATE_TONES: Record<OptionState, Tone | null> = {
  idle: null,
  selected: 'primary',
  correct: 'success',
  wrong: 'danger',
};

const STATE_LABEL_SUFFIXES: Record<OptionState, string> = {
  idle: '',
  selected: '',
  correct: ', correct answer',
  wrong: ', wrong answer',
};

export interface OptionRowProps {
  letter: string;
  option: QuestionOption;
  state: OptionState;
  isChosen: boolean;
  isBeingSpoken: boolean;
  /** Absent once the answer is final. */
  onPress?(): void;
}

export function OptionRow(props: OptionRowProps) {
  const { letter, option, state, isChosen, isBeingSpoken, onPress } = props;
  const { colors, isTablet, isStacked } = useTheme();
  // Large text needs the full width, or long words break.
  const isColumn = isStacked || typeof option !== 'string';
  const tone = STATE_TONES[state];
  const accentColor = tone ? colors[TONE_COLORS[tone].text] : null;
  const backgroundColor = tone ? colors[TONE_COLORS[tone].surface] : colors.surface;
  const borderColor = accentColor ?? (isBeingSpoken ? colors.primary : colors.border);

  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={`${letter}. ${getOptionText(option)}${STATE_LABEL_SUFFIXES[state]}`}
      disabled={!onPress}
      onPress={onPress}
      style={[
        styles.option,
        isColumn && styles.columnOption,
        typeof option !== 'string' && [
          styles.pictureOption,
          isTablet && styles.tabletPictureOption,
        ],
        { backgroundColor, borderColor },
      ]}
    >
      <View style={[styles.letter, { backgroundColor: accentColor ?? colors.surfaceMuted }]}>
        <AppText variant="secondaryStrong" color={tone ? 'onPrimary' : 'textMuted'} maxScale={1.3}>
          {letter}
        </AppText>
      </View>
      {typeof option === 'string' ? (
        <SpokenText
          segments={[option]}
          activeIndex={isBeingSpoken ? 0 : null}
          style={isColumn ? styles.columnText : styles.text}
        />
      ) : (
        <ContentPicture picture={{ ...option, aspectRatio: 1 }} style={styles.picture} />
      )}
      <View style={isColumn ? styles.columnVerdict : styles.verdict}>
        {state === 'correct' && <Icon name="check" color="success" />}
        {state === 'wrong' && <Icon name="x" color="danger" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    width: '100%',
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  columnOption: { flexDirection: 'column', alignItems: 'flex-start' },
  pictureOption: { width: '40%', flexGrow: 1 },
  tabletPictureOption: { width: '20%' },
  letter: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  text: { flex: 1, marginLeft: SPACING.md },
  columnText: { alignSelf: 'stretch', marginTop: SPACING.xs },
  picture: { width: '100%', maxWidth: 124, alignSelf: 'center', marginTop: SPACING.xs },
  // The space is kept before marking too, so that the text does not wrap again.
  verdict: { width: 24, alignItems: 'flex-end' },
  columnVerdict: { position: 'absolute', top: 15, right: SPACING.md },
});
