export interface Voice {
  identifier: string;
  /** A BCP 47 tag, such as en-GB. */
  language: string;
  isEnhanced: boolean;
}

/** Android's "network" voices need a connection, and iOS's Eloquence voices are robotic. */
const LAST_RESORT_IDENTIFIER_PATTERN = /network|eloquence|speech\.synthesis/i;

function rankVoice(voice: Voice): number {
  const isPreferred = !LAST_RESORT_IDENTIFIER_PATTERN.test(voice.identifier);
  const isBritish = /^en[-_]GB/i.test(voice.language);
  return Number(isPreferred) * 4 + Number(isBritish) * 2 + Number(voice.isEnhanced);
}

/** Selects the best English voice, British where there is one. */
export function selectVoice(voices: Voice[]): Voice | null {
  const englishVoices = voices.filter((voice) => /^en([-_]|$)/i.test(voice.language));
  return englishVoices.sort((first, second) => rankVoice(second) - rankVoice(first))[0] ?? null;
}
