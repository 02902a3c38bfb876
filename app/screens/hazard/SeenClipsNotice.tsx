import { Notice } from '@/components/Feedback/Notice';
import { formatShare } from '@/domain/text/formatting';
import { useProgressQuery } from '@/hooks/data/useProgressQuery';
import { loadSeenClipCount } from '@/services/hazard/loadHazardAttempt';

export interface SeenClipsNoticeProps {
  /** The mock's clips, or before it has begun, all those that it is drawn from. */
  clipIds: string[];
  /** When the mock began. Absent before it has. */
  startedAt?: number;
}

/** Mocks reuse the practice clips, so a score means less where the learner has seen them before. */
export function SeenClipsNotice({ clipIds, startedAt }: SeenClipsNoticeProps) {
  const { data: seenCount } = useProgressQuery(['seenClips', clipIds, startedAt], (storage) =>
    loadSeenClipCount(storage, clipIds, startedAt),
  );
  if (seenCount === undefined) return null;

  const describeSeen = startedAt === undefined ? describeBeforeStart : describeAfterStart;
  return <Notice icon="eye" message={describeSeen(seenCount, clipIds.length)} />;
}

function describeBeforeStart(seenCount: number, clipCount: number): string {
  return seenCount === 0
    ? 'Every clip will be new to you.'
    : `You've already seen ${formatShare(seenCount, clipCount)} clips this mock draws from, so the real test may feel harder.`;
}

function describeAfterStart(seenCount: number, clipCount: number): string {
  return seenCount === 0
    ? `Before this mock you hadn't seen any of its ${clipCount} clips.`
    : `Before this mock you'd seen ${formatShare(seenCount, clipCount)} clips, so the real test may feel harder.`;
}
