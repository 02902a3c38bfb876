import { useNavigation } from '@react-navigation/native';
import { Keyboard, Text, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Buttons/Touchable';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { SPACING } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import { useContent } from '@/context/StorageContext';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';
import { getGroupTitle } from '@/domain/content/contentIndex';
import type { SearchResult, SearchResultKind } from '@/domain/search/searchResults';
import { markMatchingWords } from '@/domain/search/searchTerms';

const KIND_APPEARANCES: Record<SearchResultKind, { label: string; icon: IconName }> = {
  studyTopic: { label: 'Study topic', icon: 'book-open' },
  guide: { label: 'Guide', icon: 'info' },
  case: { label: 'Case study', icon: 'clipboard' },
  question: { label: 'Question', icon: 'help-circle' },
};

export interface SearchResultRowProps {
  result: SearchResult;
  terms: string[];
}

export function SearchResultRow({ result: { kind, id, title }, terms }: SearchResultRowProps) {
  const navigation = useNavigation();
  const content = useContent();
  const styles = useStyles();
  const { isStacked } = useTheme();
  const { label, icon } = KIND_APPEARANCES[kind];
  const question = kind === 'question' ? content.questionsById.get(id) : undefined;

  function openResult() {
    Keyboard.dismiss();
    switch (kind) {
      case 'studyTopic':
        return navigation.navigate('StudyTopic', { topicId: id });
      case 'guide':
        return navigation.navigate('Guide', { guideId: id });
      case 'case':
        return navigation.navigate('CaseStudy', { caseId: id });
      case 'question':
        return navigation.navigate('SearchQuestion', { questionId: id });
    }
  }

  return (
    <Touchable onPress={openResult} style={styles.row}>
      {!isStacked && <IconTile name={icon} tone={question ? 'neutral' : 'primary'} />}
      <View style={styles.text}>
        <AppText variant={question ? 'body' : 'bodyStrong'}>
          {markMatchingWords(title, terms).map(({ text, isMatch }, index) =>
            isMatch ? (
              <Text key={index} style={styles.match}>
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {question ? `${label} · ${getGroupTitle(content, question)}` : label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 2 },
  match: { color: colors.primary, fontFamily: FONT_FAMILIES.semibold },
}));
