import { loadChecklistProgress } from '@/services/overviews/checklistProgress';

import { useProgressQuery } from '../data/useProgressQuery';

export const useChecklistProgress = () => useProgressQuery(['checklist'], loadChecklistProgress);
