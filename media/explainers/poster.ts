import { createCanvas } from '@napi-rs/canvas';
import { FRAME_HEIGHT, FRAME_WIDTH, STAGE_HEIGHT } from './engine/dimensions';
import { paintNode } from './engine/painter';
import { scheduleScenes, type VideoScript } from './engine/script';
import { composeStage } from './frames';

const JPEG_QUALITY = 72;

/** Centres the poster scene in a full frame, and fills the margins with the stage's edge rows. */
export function encodePoster(script: VideoScript): Buffer {
  const scene = scheduleScenes(script).scenes[script.posterSceneIndex];
  if (!scene)
    throw new Error(`${script.topicId} has no scene at index ${script.posterSceneIndex}.`);
  const stage = createCanvas(FRAME_WIDTH, STAGE_HEIGHT);
  paintNode(stage.getContext('2d'), composeStage(scene));

  const poster = createCanvas(FRAME_WIDTH, FRAME_HEIGHT);
  const context = poster.getContext('2d');
  const margin = (FRAME_HEIGHT - STAGE_HEIGHT) / 2;
  context.imageSmoothingEnabled = false;
  context.drawImage(stage, 0, 0, FRAME_WIDTH, 1, 0, 0, FRAME_WIDTH, margin);
  context.drawImage(
    stage,
    0,
    STAGE_HEIGHT - 1,
    FRAME_WIDTH,
    1,
    0,
    FRAME_HEIGHT - margin,
    FRAME_WIDTH,
    margin,
  );
  context.drawImage(stage, 0, margin);
  return poster.toBuffer('image/jpeg', JPEG_QUALITY);
}
