import { rmSync } from 'node:fs';
import { createCanvas } from '@napi-rs/canvas';
import { assertFrameCount } from '../encoding/frameCount';
import { startVideoEncoder } from '../encoding/videoEncoder';
import { compressVideo } from './compression';
import { FRAME_HEIGHT, FRAME_WIDTH, FRAMES_PER_SECOND } from './engine/dimensions';
import { Group, type SceneNode } from './engine/nodes';
import { paintNode } from './engine/painter';
import { scheduleScenes, TITLE_DURATION_MS, type VideoScript } from './engine/script';
import { composeCaption, composeStage, composeTitle } from './frames';

const LOSSLESS_CRF = 0;
const FRAME_DURATION_MS = 1000 / FRAMES_PER_SECOND;

function* composeFrames(script: VideoScript): Generator<SceneNode> {
  for (let timeMs = 0; timeMs < TITLE_DURATION_MS; timeMs += FRAME_DURATION_MS) {
    yield composeTitle(script.title, timeMs / 1000);
  }
  for (const scene of scheduleScenes(script).scenes) {
    const caption = composeCaption(scene.caption);
    for (let timeMs = 0; timeMs < scene.endMs - scene.startMs; timeMs += FRAME_DURATION_MS) {
      yield Group({}, [composeStage(scene, timeMs / 1000), caption]);
    }
  }
}

async function encodeMaster(script: VideoScript, outputPath: string): Promise<void> {
  const canvas = createCanvas(FRAME_WIDTH, FRAME_HEIGHT);
  const context = canvas.getContext('2d');
  const encoder = startVideoEncoder({
    outputPath,
    inputWidth: FRAME_WIDTH,
    inputHeight: FRAME_HEIGHT,
    framesPerSecond: FRAMES_PER_SECOND,
    crf: LOSSLESS_CRF,
  });
  let previousFrameJson = '';
  let pixels: Uint8Array = new Uint8Array();
  for (const frame of composeFrames(script)) {
    const frameJson = JSON.stringify(frame);
    if (frameJson !== previousFrameJson) {
      context.clearRect(0, 0, FRAME_WIDTH, FRAME_HEIGHT);
      paintNode(context, frame);
      pixels = canvas.data();
      previousFrameJson = frameJson;
    }
    await encoder.writeFrame(pixels);
  }
  await encoder.finish();
}

export async function encodeVideo(script: VideoScript, outputPath: string): Promise<void> {
  const { scenes, durationMs } = scheduleScenes(script);
  const masterPath = `${outputPath}.master.mp4`;
  await encodeMaster(script, masterPath);
  compressVideo(
    masterPath,
    outputPath,
    scenes.map((scene) => scene.startMs),
  );
  rmSync(masterPath);
  assertFrameCount(outputPath, durationMs / FRAME_DURATION_MS);
}
