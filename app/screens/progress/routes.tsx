import type { ScreenPaths } from '@/app/navigation/stack';

export type ProgressParamList = {
  Progress: undefined;
};

export const progressPaths: ScreenPaths = {};

export const progressScreens = <></>;
