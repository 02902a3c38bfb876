import { loadCaseOverview } from '@/services/overviews/caseOverview';
import { loadHomeOverview } from '@/services/overviews/homeOverview';
import { loadTheoryOverview } from '@/services/overviews/theoryOverview';

import { useProgressQuery } from './useProgressQuery';

export const useHomeOverview = () => useProgressQuery(['home'], loadHomeOverview);
export const useTheoryOverview = () => useProgressQuery(['theory'], loadTheoryOverview);
export const useCaseOverview = () => useProgressQuery(['cases'], loadCaseOverview);
