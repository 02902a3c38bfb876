import { Stack, type ScreenPaths } from '@/app/navigation/stack';

import { PlanScreen } from './PlanScreen';
import { TestDatesScreen } from './TestDatesScreen';

export type PlanParamList = {
  Plan: undefined;
  TestDates: undefined;
};

export const planPaths: ScreenPaths = { Plan: 'plan', TestDates: 'plan/dates' };

export const planScreens = (
  <>
    <Stack.Screen name="Plan" getComponent={() => PlanScreen} />
    <Stack.Screen name="TestDates" getComponent={() => TestDatesScreen} />
  </>
);
