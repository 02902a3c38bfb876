import type { ScreenPaths } from '@/app/navigation/stack';

export type AccountParamList = {
  Account: undefined;
  SignIn: undefined;
};

export const accountPaths: ScreenPaths = {};

export const accountScreens = <></>;
