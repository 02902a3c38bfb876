import { Stack, type ScreenPaths } from '@/app/navigation/stack';

import { StudyScreen } from './StudyScreen';
import { StudyTopicScreen } from './StudyTopicScreen';

export type StudyParamList = {
  Study: undefined;
  StudyTopic: { topicId: string };
};

export const studyPaths: ScreenPaths = {
  Study: 'study',
  StudyTopic: 'study/:topicId',
};

export const studyScreens = (
  <>
    <Stack.Screen name="Study" getComponent={() => StudyScreen} />
    <Stack.Screen name="StudyTopic" getComponent={() => StudyTopicScreen} />
  </>
);
