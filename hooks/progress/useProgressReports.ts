import {
  loadCaseProgress,
  loadMockHistory,
  loadTheoryProgress,
} from '@/services/progress/progressReport';

import { useProgressQuery } from '../data/useProgressQuery';

export const useTheoryProgress = () => useProgressQuery(['theoryProgress'], loadTheoryProgress);
export const useCaseProgress = () => useProgressQuery(['caseProgress'], loadCaseProgress);
export const useHazardMockHistory = () =>
  useProgressQuery(['hazardMockHistory'], (storage) => loadMockHistory(storage, 'hazardMock'));
