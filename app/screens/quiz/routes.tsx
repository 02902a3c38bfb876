import { Stack, type ScreenPaths } from '@/app/navigation/stack';
import { parseAnswerFilter, type AnswerFilter } from '@/domain/attempts/results';

import { PastMocksScreen } from './PastMocksScreen';
import { QuizScreen } from './QuizScreen';
import { ResultScreen } from './ResultScreen';
import { ReviewListScreen } from './ReviewListScreen';
import { ReviewQuestionScreen } from './ReviewQuestionScreen';
import { TheoryMockScreen } from './TheoryMockScreen';

export type QuizParamList = {
  TheoryMock: undefined;
  PastMocks: undefined;
  Quiz: { attemptId: string };
  Result: { attemptId: string };
  ReviewList: { attemptId: string };
  ReviewQuestion: { attemptId: string; questionId: string; filter?: AnswerFilter };
};

export const quizPaths: ScreenPaths = {
  TheoryMock: 'theory/mock',
  PastMocks: 'theory/past-mocks',
  Quiz: 'quiz/:attemptId',
  Result: 'results/:attemptId',
  ReviewList: 'results/:attemptId/review',
  ReviewQuestion: {
    path: 'results/:attemptId/review/:questionId',
    parse: { filter: parseAnswerFilter },
  },
};

export const quizScreens = (
  <>
    <Stack.Screen name="TheoryMock" getComponent={() => TheoryMockScreen} />
    <Stack.Screen name="PastMocks" getComponent={() => PastMocksScreen} />
    <Stack.Screen
      name="Quiz"
      getComponent={() => QuizScreen}
      getId={({ params }) => params.attemptId}
    />
    <Stack.Screen name="Result" getComponent={() => ResultScreen} />
    <Stack.Screen name="ReviewList" getComponent={() => ReviewListScreen} />
    <Stack.Screen name="ReviewQuestion" getComponent={() => ReviewQuestionScreen} />
  </>
);
