import { Notice } from '@/components/Feedback/Notice';
import { formatShare } from '@/domain/text/formatting';
import { useProgressQuery } from '@/hooks/data/useProgressQuery';

export interface SeenCasesNoticeProps {
  caseIds: string[];
  /** When the mock began. Absent before it has. */
  startedAt?: number;
}

/** Mocks reuse the practice cases, so a score means less where the learner has met them before. */
export function SeenCasesNotice({ caseIds, startedAt }: SeenCasesNoticeProps) {
  const { data: seenCount } = useProgressQuery(['seenCases', caseIds, startedAt], (storage) =>
    storage.statistics.countCasesSeenBefore(caseIds, startedAt ?? Number.MAX_SAFE_INTEGER),
  );
  if (seenCount === undefined) return null;

  const hasStarted = startedAt !== undefined;
  const opening = hasStarted ? "Before this mock you'd seen" : "You've already seen";
  const message =
    seenCount === 0
      ? `All ${caseIds.length} cases ${hasStarted ? 'were' : 'are'} new to you.`
      : `${opening} ${formatShare(seenCount, caseIds.length)} cases, so the real test may feel harder.`;
  return <Notice icon="eye" message={message} />;
}
