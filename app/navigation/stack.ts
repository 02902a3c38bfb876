import type { NavigatorScreenParams, PathConfigMap } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { AccountParamList } from '../screens/account/routes';
import type { CaseParamList } from '../screens/cases/routes';
import type { CustomPracticeParamList } from '../screens/customPractice/routes';
import type { HazardParamList } from '../screens/hazard/routes';
import type { InformationParamList } from '../screens/information/routes';
import type { PlanParamList } from '../screens/plan/routes';
import type { ProgressParamList } from '../screens/progress/routes';
import type { PurchaseParamList } from '../screens/purchases/routes';
import type { QuizParamList } from '../screens/quiz/routes';
import type { SearchParamList } from '../screens/search/routes';
import type { SettingsParamList } from '../screens/settings/routes';
import type { StudyParamList } from '../screens/study/routes';

export type TabParamList = {
  Home: undefined;
  Theory: undefined;
  Hazard: undefined;
  CaseStudies: undefined;
  More: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  NotFound: undefined;
} & QuizParamList &
  CaseParamList &
  HazardParamList &
  SearchParamList &
  CustomPracticeParamList &
  PlanParamList &
  ProgressParamList &
  StudyParamList &
  InformationParamList &
  AccountParamList &
  PurchaseParamList &
  SettingsParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

/** The link path of each of a feature's screens. */
export type ScreenPaths = PathConfigMap<RootStackParamList>;

export const Stack = createNativeStackNavigator<RootStackParamList>();

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Merges into the library's.
    interface RootParamList extends RootStackParamList {}
  }
}
