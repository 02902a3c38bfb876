import type { Caption } from '../content/article';

export function findCaption(captions: Caption[], timeMs: number): Caption | null {
  return captions.find(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs) ?? null;
}
