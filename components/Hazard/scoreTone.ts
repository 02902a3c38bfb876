import type { Tone } from '@/constants/colors';

/** Four in five on every hazard is a clear pass; three in five is just short of one. */
export function getClipScoreTone(score: number, maxScore: number): Tone {
  if (score === 0) return 'danger';
  return score / maxScore >= 0.8 ? 'success' : 'warning';
}
