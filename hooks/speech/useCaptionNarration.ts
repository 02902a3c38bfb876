import type { VideoPlayer } from 'expo-video';
import { useEffect } from 'react';

import { usePreferences } from '@/context/PreferencesContext';
import { useServices } from '@/context/ServicesContext';
import type { Caption } from '@/domain/content/article';
import { createCaptionNarrator } from '@/services/speech/captionNarrator';

import { useVoice } from './useVoice';
import { showSpeechError } from '../toasts';

/**
 * Reads `captions` aloud while `player` plays. It follows the player and not `AppState`: Android
 * reports full screen as the background, and both platforms pause the player in the real one.
 */
export function useCaptionNarration(player: VideoPlayer, captions: Caption[]): void {
  const { speech } = useServices();
  const { speechRate, videoNarrationEnabled } = usePreferences();
  const voice = useVoice();

  useEffect(() => {
    if (!voice || !videoNarrationEnabled) return;

    const narrator = createCaptionNarrator({
      captions,
      speech,
      voice,
      rate: speechRate,
      onFailure: showSpeechError,
    });
    // Tracked here, because reading a property of a released player throws.
    let isPlaying = player.playing;
    const subscriptions = [
      player.addListener('timeUpdate', ({ currentTime }) => {
        if (isPlaying) narrator.updateTime(currentTime * 1000);
      }),
      player.addListener('playingChange', (event) => {
        isPlaying = event.isPlaying;
        if (!isPlaying) narrator.stopSpeaking();
      }),
    ];

    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      narrator.stopSpeaking();
    };
  }, [player, captions, speech, voice, speechRate, videoNarrationEnabled]);
}
