export type AppearancePreference = 'system' | 'light' | 'dark';

export const SPEECH_RATE_RANGE = { min: 0.5, max: 1.5, step: 0.1 } as const;

/** Local calendar dates, as yyyy-MM-dd. The three tests are booked separately. */
export interface TestDates {
  theory: string | null;
  hazard: string | null;
  caseStudies: string | null;
}

export interface Preferences {
  appearance: AppearancePreference;
  /** Multiplies the system's text size. */
  textScale: number;
  speechRate: number;
  /** Whether the device's voice reads the captions of a study video. */
  videoNarrationEnabled: boolean;
  hapticsEnabled: boolean;
  hasSeenHazardTutorial: boolean;
  testDates: TestDates;
  dailyMinutes: number;
}

export const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  textScale: 1,
  speechRate: 1,
  videoNarrationEnabled: true,
  hapticsEnabled: true,
  hasSeenHazardTutorial: false,
  testDates: { theory: null, hazard: null, caseStudies: null },
  dailyMinutes: 45,
};
