/**
 * Runs in the page. Headless Chromium has no voices, so this stands in for the browser's speech
 * engine underneath the real expo-speech. An utterance lasts until a test ends it.
 */
export function installFakeSpeechSynthesis(hasVoice) {
  const voices = hasVoice ? [{ voiceURI: 'british', name: 'British', lang: 'en-GB' }] : [];
  const state = { spoken: [], current: null };

  window.fakeSpeech = {
    state,
    finishUtterance() {
      const utterance = state.current;
      state.current = null;
      utterance?.onend({});
    },
  };
  window.SpeechSynthesisUtterance = class {};
  Object.defineProperty(window, 'speechSynthesis', {
    value: {
      getVoices: () => voices,
      speak(utterance) {
        state.current = utterance;
        state.spoken.push({ text: utterance.text, rate: utterance.rate });
      },
      cancel() {
        state.current = null;
      },
    },
  });
}
