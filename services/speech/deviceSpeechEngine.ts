import * as Speech from 'expo-speech';

import type { SpeechEngine, UtteranceOutcome } from './speechEngine';

/** Settled by `stop` itself, because iOS sends no event for an utterance that has not begun. */
const pendingUtterances = new Set<(outcome: UtteranceOutcome) => void>();

export const deviceSpeechEngine: SpeechEngine = {
  async getVoices() {
    const voices = await Speech.getAvailableVoicesAsync();
    return voices.map(({ identifier, language, quality }) => ({
      identifier,
      language,
      isEnhanced: quality === Speech.VoiceQuality.Enhanced,
    }));
  },

  // Callers speak a sentence at a time, far below Android's limit of 4,000 characters.
  speak(text, { voice, rate }) {
    return new Promise((resolve) => {
      function settle(outcome: UtteranceOutcome) {
        pendingUtterances.delete(settle);
        resolve(outcome);
      }
      pendingUtterances.add(settle);
      Speech.speak(text, {
        voice: voice.identifier,
        language: voice.language,
        rate,
        // The app's own audio session is muted by the iOS silent switch; the system's is not.
        useApplicationAudioSession: false,
        onDone: () => settle('done'),
        onStopped: () => settle('stopped'),
        onError: () => settle('failed'),
      });
    });
  },

  stop() {
    pendingUtterances.forEach((settle) => settle('stopped'));
    void Speech.stop();
  },
};
