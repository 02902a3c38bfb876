import { Stack, type ScreenPaths } from '@/app/navigation/stack';

import { SearchQuestionScreen } from './SearchQuestionScreen';
import { SearchScreen } from './SearchScreen';

export type SearchParamList = {
  Search: undefined;
  SearchQuestion: { questionId: string };
};

export const searchPaths: ScreenPaths = {
  Search: 'search',
  SearchQuestion: 'questions/:questionId',
};

export const searchScreens = (
  <>
    <Stack.Screen name="Search" getComponent={() => SearchScreen} />
    <Stack.Screen name="SearchQuestion" getComponent={() => SearchQuestionScreen} />
  </>
);
