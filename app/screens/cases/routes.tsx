import { Stack, type ScreenPaths } from '@/app/navigation/stack';

import { CaseMockScreen } from './CaseMockScreen';
import { CaseStudyScreen } from './CaseStudyScreen';

export type CaseParamList = {
  CaseStudy: { caseId: string };
  CaseMock: { mockNo: string };
};

export const casePaths: ScreenPaths = {
  CaseStudy: 'cases/:caseId',
  CaseMock: 'case-mocks/:mockNo',
};

export const caseScreens = (
  <>
    <Stack.Screen name="CaseStudy" getComponent={() => CaseStudyScreen} />
    <Stack.Screen name="CaseMock" getComponent={() => CaseMockScreen} />
  </>
);
