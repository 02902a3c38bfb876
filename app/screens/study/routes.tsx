import type { ScreenPaths } from '@/app/navigation/stack';

export type StudyParamList = {
  Study: undefined;
  StudyTopic: { topicId: string };
};

export const studyPaths: ScreenPaths = {};

export const studyScreens = <></>;
