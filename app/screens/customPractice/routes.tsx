import { Stack, type ScreenPaths } from '@/app/navigation/stack';

import { CustomPracticeScreen } from './CustomPracticeScreen';

export type CustomPracticeParamList = {
  CustomPractice: undefined;
};

export const customPracticePaths: ScreenPaths = {
  CustomPractice: 'custom-practice',
};

export const customPracticeScreens = (
  <Stack.Screen name="CustomPractice" getComponent={() => CustomPracticeScreen} />
);
