import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/Buttons/ActionButton';
import { CheckboxRow } from '@/components/Form/CheckboxRow';
import { Badge } from '@/components/Indicators/Badge';
import { Screen } from '@/components/Layout/Screen';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { ScreenFooter } from '@/components/Layout/ScreenFooter';
import { ScreenHeader } from '@/components/Layout/ScreenHeader';
import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { ArticleBody } from '@/components/Study/ArticleBody';
import { ArticleHeading } from '@/components/Study/ArticleHeading';
import { ArticleSources } from '@/components/Study/ArticleSources';
import { SPACING } from '@/constants/layout';
import { useContent } from '@/context/StorageContext';
import type { StudyTopic } from '@/domain/content/article';
import { useAccessGate } from '@/hooks/data/useAccess';
import { useStartQuiz } from '@/hooks/quiz/useStartQuiz';
import { useReadMark } from '@/hooks/study/useReadMark';
import { useOpenExternalLink } from '@/hooks/useOpenExternalLink';

import { VideoSection } from './VideoSection';

export function TopicPage({ topic }: { topic: StudyTopic }) {
  const navigation = useNavigation();
  const { studyTopics, banksById } = useContent();
  const readMark = useReadMark(topic.id);
  const { isLocked } = useAccessGate();
  const startQuiz = useStartQuiz();
  const openLink = useOpenExternalLink();

  const topicIndex = studyTopics.findIndex(({ id }) => id === topic.id);
  const nextTopic = studyTopics[topicIndex + 1];
  const practiceRequest = { kind: 'topic', refId: topic.linkedBankId } as const;

  function openNextTopic(topicId: string) {
    // A topic that fits a tall screen reaches its end with no scroll event.
    readMark.handleEndReached();
    navigation.navigate('StudyTopic', { topicId });
  }

  return (
    <Screen>
      <ScreenHeader title={`Topic ${topicIndex + 1} of ${studyTopics.length}`} />
      <ScreenBody onScroll={readMark.handleScroll} scrollEventThrottle={100}>
        <ArticleHeading article={topic}>
          <Badge icon="clock" label={`${topic.readingMinutes} min read`} />
          {readMark.isRead && <Badge tone="success" icon="check" label="Read" />}
        </ArticleHeading>
        {topic.video && <VideoSection video={topic.video} />}
        <ArticleBody article={topic} onOpenLink={openLink} />
        <View onLayout={readMark.handleEndLayout} style={styles.end}>
          <RowGroup>
            <CheckboxRow
              label="I've read this topic"
              isChecked={readMark.isRead}
              onChange={readMark.setIsRead}
            />
            {nextTopic && (
              <ListRow
                title={`Next: ${nextTopic.title}`}
                subtitle={nextTopic.summary}
                onPress={() => openNextTopic(nextTopic.id)}
              />
            )}
          </RowGroup>
        </View>
        <ArticleSources article={topic} onOpenLink={openLink} />
      </ScreenBody>
      {/* The licensed question bank does not have every bank that the topics link to. */}
      {banksById.has(topic.linkedBankId) && (
        <ScreenFooter
          primary={
            <ActionButton
              label="Practise this topic"
              icon={isLocked(practiceRequest) ? 'lock' : undefined}
              onPress={() => startQuiz(practiceRequest)}
            />
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  end: { marginTop: SPACING.md },
});
