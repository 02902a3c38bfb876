import type { SceneClock } from './clock';
import type { Children } from './nodes';

export interface Scene {
  caption: string;
  draw: (clock: SceneClock) => Children;
}

export interface VideoScript {
  topicId: string;
  title: string;
  /** The scene whose last frame is the poster. */
  posterSceneIndex: number;
  scenes: Scene[];
}

export interface ScheduledScene extends Scene {
  startMs: number;
  endMs: number;
}

export const TITLE_DURATION_MS = 2000;
const WORDS_PER_MINUTE = 140;
const PAUSE_MS = 1000;
/** Scripts finish their animation within this time. */
const MIN_SCENE_DURATION_MS = 7000;
/** A whole number of frames at 25 frames a second. */
const DURATION_STEP_MS = 200;
const MIN_VIDEO_DURATION_MS = 45_000;
const MAX_VIDEO_DURATION_MS = 90_000;

/** Long numbers and initialisms, such as 999 and DVLA, take about two words to say. */
function countSpokenWords(caption: string): number {
  const words = caption.split(/[\s-]+/);
  return words.length + words.filter((word) => /[\dA-Z][\dA-Z.,/]{1,}[\dA-Z]/.test(word)).length;
}

function getSceneDurationMs(caption: string): number {
  const requiredMs = (countSpokenWords(caption) / WORDS_PER_MINUTE) * 60_000 + PAUSE_MS;
  return Math.max(
    MIN_SCENE_DURATION_MS,
    Math.ceil(requiredMs / DURATION_STEP_MS) * DURATION_STEP_MS,
  );
}

/** Times the scenes from their captions. Throws if the video is not 45 to 90 seconds long. */
export function scheduleScenes(script: VideoScript) {
  let durationMs = TITLE_DURATION_MS;
  const scenes = script.scenes.map((scene): ScheduledScene => {
    const startMs = durationMs;
    durationMs += getSceneDurationMs(scene.caption);
    return { ...scene, startMs, endMs: durationMs };
  });
  if (durationMs < MIN_VIDEO_DURATION_MS || durationMs > MAX_VIDEO_DURATION_MS) {
    throw new Error(
      `${script.topicId} lasts ${durationMs} ms; expected ${MIN_VIDEO_DURATION_MS} to ${MAX_VIDEO_DURATION_MS}.`,
    );
  }
  return { scenes, durationMs };
}
