import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { usePreferences } from '@/context/PreferencesContext';
import { useServices } from '@/context/ServicesContext';
import type { ReadAloud } from '@/domain/speech/readAloud';
import { convertToSpokenText } from '@/domain/speech/spokenText';
import type { Voice } from '@/domain/speech/voiceSelection';

import { getVoiceAvailability, useVoice } from './useVoice';
import { showSpeechError } from '../toasts';
import { useAppStateChange } from '../useAppStateChange';

/**
 * Reads `segments` in turn. Speech stops when they change, the component unmounts, its screen
 * loses focus, the app leaves the foreground, or another passage starts.
 */
export function useReadAloud(segments: string[]): ReadAloud {
  const { speech } = useServices();
  const { speechRate } = usePreferences();
  const voice = useVoice();
  const [activeIndex, setActiveIndex] = useState<number | null>(null);
  const isReadingRef = useRef(false);

  const stop = useCallback(() => {
    if (isReadingRef.current) speech.stop();
  }, [speech]);

  useFocusEffect(useCallback(() => stop, [stop]));
  const passage = segments.join('');
  useEffect(() => stop, [passage, stop]);
  useAppStateChange((isActive) => {
    if (!isActive) stop();
  });

  async function read(selectedVoice: Voice) {
    speech.stop();
    isReadingRef.current = true;
    for (const [index, segment] of segments.entries()) {
      setActiveIndex(index);
      const text = convertToSpokenText(segment);
      const outcome = await speech.speak(text, { voice: selectedVoice, rate: speechRate });
      if (outcome === 'failed') showSpeechError();
      if (outcome !== 'done') break;
    }
    isReadingRef.current = false;
    setActiveIndex(null);
  }

  return {
    availability: getVoiceAvailability(voice),
    activeIndex,
    toggle() {
      if (isReadingRef.current) stop();
      else if (voice) void read(voice);
    },
  };
}
