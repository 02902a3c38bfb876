import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import type { ReadAloud } from '@/domain/speech/readAloud';
import type { Voice } from '@/domain/speech/voiceSelection';
import { findVoice } from '@/services/speech/findVoice';

const MISSING_VOICE_RECHECK_MS = 30_000;

/** Returns undefined while the search runs, and null where the device has no voice. */
export function useVoice(): Voice | null | undefined {
  const { speech } = useServices();
  const { data } = useQuery({
    queryKey: ['voice'],
    queryFn: () => findVoice(speech),
    staleTime: (query) => (query.state.data ? Infinity : MISSING_VOICE_RECHECK_MS),
    gcTime: Infinity,
  });
  return data;
}

export function getVoiceAvailability(voice: Voice | null | undefined): ReadAloud['availability'] {
  if (voice === undefined) return 'checking';
  return voice ? 'available' : 'unavailable';
}
