import type { Tone } from '@/constants/colors';
import { getPercentageBand, type PercentageBand } from '@/domain/statistics/percentage';

const BAND_TONES: Record<PercentageBand, Tone> = {
  weak: 'warning',
  close: 'primary',
  passing: 'success',
};

export function getPercentageTone(percentage: number): Tone {
  return BAND_TONES[getPercentageBand(percentage)];
}
