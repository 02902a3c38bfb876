import type { ScreenPaths } from '@/app/navigation/stack';

export type RevisionParamList = {
  Search: undefined;
  CustomPractice: undefined;
};

export const revisionPaths: ScreenPaths = {};

export const revisionScreens = <></>;
