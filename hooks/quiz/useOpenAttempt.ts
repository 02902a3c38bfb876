import { useNavigation } from '@react-navigation/native';

import type { AttemptSummary } from '@/domain/attempts/attempt';

import { useAccessGate } from '../data/useAccess';

/** Returns a function that resumes a running attempt, or shows a submitted one's result. */
export function useOpenAttempt(): (attempt: AttemptSummary) => void {
  const navigation = useNavigation();
  const { openWithAccess } = useAccessGate();

  return function openAttempt({ id: attemptId, kind, refId, state }) {
    if (kind === 'hazard') return navigation.navigate('HazardResult', { attemptId });
    if (kind === 'hazardMock') return navigation.navigate('HazardMock', { attemptId });
    if (state === 'submitted') return navigation.navigate('Result', { attemptId });

    const resume = () => navigation.navigate('Quiz', { attemptId });
    // A refund can lock an attempt that is still running.
    const isPaidKind = kind === 'topic' || kind === 'caseStudy' || kind === 'caseMock';
    if (isPaidKind) openWithAccess({ kind, refId }, resume);
    else resume();
  };
}
