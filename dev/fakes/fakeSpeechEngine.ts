import type { Voice } from '@/domain/speech/voiceSelection';
import type { SpeechEngine, UtteranceOutcome } from '@/services/speech/speechEngine';

export const BRITISH_VOICE: Voice = { identifier: 'british', language: 'en-GB', isEnhanced: false };

export interface FakeSpeechEngine extends SpeechEngine {
  spokenTexts: string[];
  isSpeaking(): boolean;
  /** An utterance lasts until this or `stop` is called. */
  endUtterance(outcome: UtteranceOutcome): void;
}

export function createFakeSpeechEngine(): FakeSpeechEngine {
  const spokenTexts: string[] = [];
  let settleUtterance: ((outcome: UtteranceOutcome) => void) | null = null;

  function endUtterance(outcome: UtteranceOutcome) {
    settleUtterance?.(outcome);
    settleUtterance = null;
  }

  return {
    spokenTexts,
    endUtterance,
    isSpeaking: () => settleUtterance !== null,
    getVoices: async () => [BRITISH_VOICE],
    speak(text) {
      spokenTexts.push(text);
      return new Promise((resolve) => (settleUtterance = resolve));
    },
    stop: () => endUtterance('stopped'),
  };
}
