import type { Caption } from '@/domain/content/article';
import { convertToSpokenText } from '@/domain/speech/spokenText';
import { findCaption } from '@/domain/study/captions';

import type { SpeechEngine, UtteranceOptions } from './speechEngine';

/** A larger step between two time updates is a seek. */
const MAX_PLAYBACK_STEP_MS = 2000;

/** Below this rate a sentence outlasts its caption, and the voice falls behind the picture. */
const MIN_NARRATION_RATE = 0.8;

export interface CaptionNarratorOptions extends UtteranceOptions {
  captions: Caption[];
  speech: SpeechEngine;
  /** Called once. The narrator is then silent. */
  onFailure(): void;
}

/**
 * Speaks a video's captions, driven by its time updates. It uses no timers, because Android
 * suspends them while the full-screen player's activity covers the app.
 */
export function createCaptionNarrator(options: CaptionNarratorOptions) {
  const { captions, speech, voice, onFailure } = options;
  const rate = Math.max(options.rate, MIN_NARRATION_RATE);
  let previousTimeMs = 0;
  let startedCaption: Caption | null = null;
  let isSpeaking = false;
  let hasFailed = false;

  async function speakCaption(caption: Caption) {
    startedCaption = caption;
    isSpeaking = true;
    const outcome = await speech.speak(convertToSpokenText(caption.text), { voice, rate });
    isSpeaking = false;
    if (outcome !== 'failed') return;
    hasFailed = true;
    onFailure();
  }

  /** An interrupted caption is spoken again from its start when playback resumes. */
  function stopSpeaking() {
    if (!isSpeaking) return;
    startedCaption = null;
    speech.stop();
  }

  return {
    stopSpeaking,

    /** Call while the video plays. A sentence that overruns is finished before the next starts. */
    updateTime(timeMs: number) {
      const isSeek = Math.abs(timeMs - previousTimeMs) > MAX_PLAYBACK_STEP_MS;
      previousTimeMs = timeMs;
      if (isSeek) {
        stopSpeaking();
        startedCaption = null;
      }

      const caption = findCaption(captions, timeMs);
      if (!caption || caption === startedCaption || isSpeaking || hasFailed) return;
      void speakCaption(caption);
    },
  };
}
