// Usage: npm run stills:hazard -- [clip id]... [--times 1,5.5] [--width 640]
// Writes one contact sheet per clip and prints its staging errors.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { createCanvas, type Canvas } from '@napi-rs/canvas';
import { getScreenCircle } from './analysis/projection';
import { findStagingErrors } from './analysis/stagingErrors';
import { withClipCapture } from './capture/captureSession';
import { createFrameImage } from './capture/frameImage';
import { findVisibilityErrors } from './capture/visibility';
import { selectClips } from './clips';
import { OUTPUT_DIRECTORY } from './paths';
import type { Clip } from './script/clip';

const SHEET_WIDTH = 1920;

/** Before, at the start, in the middle, at the end and after each window, and one distant frame. */
function getReviewTimes(clip: Clip): number[] {
  return clip.hazards.flatMap(({ start, end }) =>
    [start - 2, start, (start + end) / 2, end, end + 2, start > 10 ? 0 : clip.durationSeconds].sort(
      (a, b) => a - b,
    ),
  );
}

function annotateFrame(image: Canvas, clip: Clip, time: number): void {
  const context = image.getContext('2d');
  context.fillStyle = '#fff';
  context.font = '14px sans-serif';
  context.fillText(`${clip.id} ${time.toFixed(1)} s`, 8, image.height - 8);
  // The first frame of a window stays unmarked, as the learner sees it.
  for (const { actors } of clip.hazards.filter(({ start, end }) => time > start && time <= end)) {
    const { x, y, radius } = getScreenCircle(clip, actors, time);
    context.strokeStyle = '#ff0';
    context.beginPath();
    context.arc(x * image.width, y * image.height, radius * image.height, 0, 2 * Math.PI);
    context.stroke();
  }
}

async function writeContactSheet(clip: Clip, times: number[], width: number): Promise<string[]> {
  const [columnCount, height] = [Math.max(1, Math.floor(SHEET_WIDTH / width)), (width * 9) / 16];
  const sheet = createCanvas(columnCount * width, Math.ceil(times.length / columnCount) * height);
  return withClipCapture(clip.id, async (capture) => {
    for (const [index, time] of times.entries()) {
      await capture.captureFrames([time], (pixels) => {
        const image = createFrameImage(pixels, width);
        annotateFrame(image, clip, time);
        sheet
          .getContext('2d')
          .drawImage(
            image,
            (index % columnCount) * width,
            Math.floor(index / columnCount) * height,
          );
      });
    }
    writeFileSync(join(OUTPUT_DIRECTORY, `${clip.id}-stills.jpg`), await sheet.encode('jpeg', 90));
    return findVisibilityErrors(clip, capture);
  });
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { times: { type: 'string' }, width: { type: 'string', default: '640' } },
});
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const clip of selectClips(positionals)) {
  const times = values.times?.split(',').map(Number) ?? getReviewTimes(clip);
  const errors = [
    ...findStagingErrors(clip),
    ...(await writeContactSheet(clip, times, Number(values.width))),
  ];
  console.log([`${clip.id}: ${errors.length} staging errors`, ...errors].join('\n  '));
  if (errors.length > 0) process.exitCode = 1;
}
