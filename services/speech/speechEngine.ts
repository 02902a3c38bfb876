import type { Voice } from '@/domain/speech/voiceSelection';

export interface UtteranceOptions {
  voice: Voice;
  /** 1 is the normal rate. */
  rate: number;
}

export type UtteranceOutcome = 'done' | 'stopped' | 'failed';

export interface SpeechEngine {
  /** May be empty while the engine starts, and may never resolve where there is no engine. */
  getVoices(): Promise<Voice[]>;
  speak(text: string, options: UtteranceOptions): Promise<UtteranceOutcome>;
  stop(): void;
}
