import { Notice } from '@/components/Feedback/Notice';
import type { ReadAloud } from '@/domain/speech/readAloud';

export function SpeechUnavailableNotice({ readAloud }: { readAloud: ReadAloud }) {
  if (readAloud.availability !== 'unavailable') return null;
  return (
    <Notice tone="neutral" icon="volume-x" message="Read-aloud isn't available on this device" />
  );
}
