import type { ScreenPaths } from '@/app/navigation/stack';

export type PlanParamList = {
  Plan: undefined;
};

export const planPaths: ScreenPaths = {};

export const planScreens = <></>;
