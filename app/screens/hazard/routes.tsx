import type { ScreenPaths } from '@/app/navigation/stack';

export type HazardParamList = {
  HazardPlayer: { clipId: string };
  HazardResult: { attemptId: string };
  HazardMockStart: undefined;
  HazardMock: { attemptId: string };
};

export const hazardPaths: ScreenPaths = {};

export const hazardScreens = <></>;
