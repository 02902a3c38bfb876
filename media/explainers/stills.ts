/** Usage: npm run stills:explainers -- [--seconds 3] [topic id...] */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { createCanvas } from '@napi-rs/canvas';
import { FRAME_HEIGHT, FRAME_WIDTH } from './engine/dimensions';
import { Group } from './engine/nodes';
import { paintNode } from './engine/painter';
import { scheduleScenes } from './engine/script';
import { composeCaption, composeStage, composeTitle, findScriptProblems } from './frames';
import { selectScripts } from './scripts';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../output/explainers', import.meta.url));
const COLUMN_COUNT = 3;
const SCALE = 0.4;
const CELL_WIDTH = FRAME_WIDTH * SCALE + 6;
const CELL_HEIGHT = FRAME_HEIGHT * SCALE + 6;

const { values, positionals } = parseArgs({
  options: { seconds: { type: 'string' } },
  allowPositionals: true,
});
const seconds = values.seconds === undefined ? undefined : Number(values.seconds);
if (Number.isNaN(seconds)) throw new Error(`--seconds is "${values.seconds}"; expected a number.`);

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const script of selectScripts(positionals)) {
  const frames = [
    composeTitle(script.title, 2),
    ...scheduleScenes(script).scenes.map((scene) => [
      composeStage(scene, seconds),
      composeCaption(scene.caption),
    ]),
  ];
  const sheet = createCanvas(
    COLUMN_COUNT * CELL_WIDTH,
    Math.ceil(frames.length / COLUMN_COUNT) * CELL_HEIGHT,
  );
  frames.forEach((frame, index) => {
    const x = (index % COLUMN_COUNT) * CELL_WIDTH;
    const y = Math.floor(index / COLUMN_COUNT) * CELL_HEIGHT;
    paintNode(sheet.getContext('2d'), Group({ x, y, scale: SCALE }, frame));
  });
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${script.topicId}.png`), sheet.toBuffer('image/png'));
  for (const problem of findScriptProblems(script)) {
    console.error(problem);
    process.exitCode = 1;
  }
}
console.log(`Contact sheets are in ${OUTPUT_DIRECTORY}`);
