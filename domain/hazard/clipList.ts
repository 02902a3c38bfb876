import type { ClipSummary } from '../content/catalogue';

/** Returns the clips that can be practised one at a time, in the order that they are numbered. */
export function getPracticeClips(clips: ClipSummary[]): ClipSummary[] {
  return clips.filter(({ mockOnly }) => !mockOnly);
}

/** Returns "Clip 3", or "Mock clip" for a clip that is not in the practice list. */
export function getClipLabel(clips: ClipSummary[], clipId: string): string {
  const clipIndex = getPracticeClips(clips).findIndex(({ id }) => id === clipId);
  return clipIndex === -1 ? 'Mock clip' : `Clip ${clipIndex + 1}`;
}

export function getNextPracticeClip(clips: ClipSummary[], clipId: string): ClipSummary | null {
  const practiceClips = getPracticeClips(clips);
  return practiceClips[practiceClips.findIndex(({ id }) => id === clipId) + 1] ?? null;
}
