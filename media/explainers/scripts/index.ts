import type { VideoScript } from '../engine/script';
import { howTheTestsWork } from './howTheTestsWork';

/** In study order. */
export const SCRIPTS: VideoScript[] = [howTheTestsWork];

/** Returns the scripts for `topicIds`, or every script if the list is empty. */
export function selectScripts(topicIds: string[]): VideoScript[] {
  if (topicIds.length === 0) return SCRIPTS;
  return topicIds.map((topicId) => {
    const script = SCRIPTS.find((candidate) => candidate.topicId === topicId);
    if (!script) throw new Error(`No explainer script has topicId "${topicId}".`);
    return script;
  });
}
