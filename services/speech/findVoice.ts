import { selectVoice, type Voice } from '@/domain/speech/voiceSelection';

import type { SpeechEngine } from './speechEngine';

const POLL_INTERVAL_MS = 500;
const POLL_COUNT = 8;

/**
 * Polls for a voice for four seconds, because Android's first list can be empty and a device with
 * no engine may never answer.
 */
export async function findVoice(engine: SpeechEngine): Promise<Voice | null> {
  for (let pollIndex = 0; pollIndex < POLL_COUNT; pollIndex++) {
    const interval = new Promise<null>((resolve) => setTimeout(resolve, POLL_INTERVAL_MS, null));
    const lookup = engine.getVoices().then(selectVoice, () => null);
    const voice = await Promise.race([lookup, interval]);
    if (voice) return voice;
    await interval;
  }
  return null;
}
