import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from './stack';
import { accountPaths } from '../screens/account/routes';
import { casePaths } from '../screens/cases/routes';
import { customPracticePaths } from '../screens/customPractice/routes';
import { hazardPaths } from '../screens/hazard/routes';
import { informationPaths } from '../screens/information/routes';
import { planPaths } from '../screens/plan/routes';
import { progressPaths } from '../screens/progress/routes';
import { purchasePaths } from '../screens/purchases/routes';
import { quizPaths } from '../screens/quiz/routes';
import { searchPaths } from '../screens/search/routes';
import { settingsPaths } from '../screens/settings/routes';
import { studyPaths } from '../screens/study/routes';

/** A development build opens with this link, and the checkout returns with that one. */
const NON_SCREEN_LINK_PATTERN = /:\/\/\/?(expo-development-client|checkout)\b/;

export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: ['nearside://'],
  filter: (url) => !NON_SCREEN_LINK_PATTERN.test(url),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Theory: 'theory',
          Hazard: 'hazard',
          CaseStudies: 'cases',
          More: 'more',
        },
      },
      ...quizPaths,
      ...casePaths,
      ...hazardPaths,
      ...searchPaths,
      ...customPracticePaths,
      ...planPaths,
      ...progressPaths,
      ...studyPaths,
      ...informationPaths,
      ...accountPaths,
      ...purchasePaths,
      ...settingsPaths,
      NotFound: '*',
    },
  },
};
