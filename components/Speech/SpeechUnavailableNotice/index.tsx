import { Notice } from '@/components/Feedback/Notice';
import type { ReadAloud } from '@/domain/speech/readAloud';

export interface SpeechUnavailableNoticeProps {
  readAloud: Pick<ReadAloud, 'availability'>;
}

export function SpeechUnavailableNotice({ readAloud }: SpeechUnavailableNoticeProps) {
  if (readAloud.availability !== 'unavailable') return null;
  return (
    <Notice tone="neutral" icon="volume-x" message="Read-aloud isn't available on this device" />
  );
}
