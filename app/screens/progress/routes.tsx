import { Stack, type ScreenPaths } from '@/app/navigation/stack';

import { ProgressScreen } from './ProgressScreen';

export type ProgressParamList = {
  Progress: undefined;
};

export const progressPaths: ScreenPaths = { Progress: 'progress' };

export const progressScreens = <Stack.Screen name="Progress" getComponent={() => ProgressScreen} />;
