import { IconButton } from '@/components/Buttons/IconButton';
import type { ReadAloud } from '@/domain/speech/readAloud';

export interface SpeakerButtonProps {
  readAloud: ReadAloud;
  /** What is read, such as "scenario". */
  subject: string;
}

/** Hidden unless the device has a voice. */
export function SpeakerButton({ readAloud, subject }: SpeakerButtonProps) {
  if (readAloud.availability !== 'available') return null;

  const isSpeaking = readAloud.activeIndex !== null;
  return (
    <IconButton
      icon="volume-2"
      label={isSpeaking ? 'Stop reading' : `Read ${subject} aloud`}
      color="primary"
      isActive={isSpeaking}
      onPress={readAloud.toggle}
    />
  );
}
