// Usage: npm run render:hazard -- [clip id]...
// Writes each clip's video and thumbnail to assets/hazard/ and its entry to content/hazard/clips.json.
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { assertFrameCount } from '../encoding/frameCount';
import { startVideoEncoder } from '../encoding/videoEncoder';
import { createManifestEntry, type ManifestEntry } from './analysis/manifestEntry';
import { findStagingErrors } from './analysis/stagingErrors';
import { withClipCapture, type ClipCapture } from './capture/captureSession';
import { createFrameImage } from './capture/frameImage';
import { RENDER_SIZE } from './capture/pageApi';
import { findVisibilityErrors } from './capture/visibility';
import { selectClips } from './clips';
import { MANIFEST_PATH, OUTPUT_DIRECTORY, REPOSITORY_ROOT } from './paths';
import { FRAMES_PER_SECOND, getFrameCount, type Clip } from './script/clip';
import { createRange } from './script/keyframes';

const THUMBNAIL_WIDTH = 640;
/** The bit rate cap keeps all clips together under 85 MB. */
const ENCODING = { outputWidth: 960, crf: 25, maxKilobitsPerSecond: 1180 };

function assertNoErrors(clip: Clip, errors: string[]): void {
  if (errors.length > 0)
    throw new Error([`${clip.id} has staging errors:`, ...errors].join('\n  '));
}

async function encodeVideo(clip: Clip, capture: ClipCapture, outputPath: string): Promise<void> {
  const encoder = startVideoEncoder({
    ...ENCODING,
    outputPath,
    inputWidth: RENDER_SIZE.width,
    inputHeight: RENDER_SIZE.height,
    framesPerSecond: FRAMES_PER_SECOND,
    isBottomUp: true,
  });
  try {
    const times = createRange(0, getFrameCount(clip)).map(
      (frameIndex) => frameIndex / FRAMES_PER_SECOND,
    );
    await capture.captureFrames(times, (pixels) => encoder.writeFrame(pixels));
  } finally {
    await encoder.finish();
  }
  assertFrameCount(outputPath, getFrameCount(clip));
}

function saveManifestEntry(entry: ManifestEntry): void {
  const existing = existsSync(MANIFEST_PATH)
    ? (JSON.parse(readFileSync(MANIFEST_PATH, 'utf8')) as ManifestEntry[])
    : [];
  const entries = [...existing.filter(({ id }) => id !== entry.id), entry].sort((a, b) =>
    a.id.localeCompare(b.id),
  );
  writeFileSync(MANIFEST_PATH, `${JSON.stringify(entries, null, 2)}\n`);
}

async function renderClip(clip: Clip): Promise<void> {
  assertNoErrors(clip, findStagingErrors(clip));
  const entry = createManifestEntry(clip);
  const videoPath = join(REPOSITORY_ROOT, entry.videoAsset);
  // Encoding to a temporary file keeps the previous video intact if the render fails.
  const temporaryPath = join(OUTPUT_DIRECTORY, `${clip.id}.mp4`);
  for (const path of [videoPath, temporaryPath, MANIFEST_PATH])
    mkdirSync(dirname(path), { recursive: true });
  await withClipCapture(clip.id, async (capture) => {
    assertNoErrors(clip, await findVisibilityErrors(clip, capture));
    await encodeVideo(clip, capture, temporaryPath);
    await capture.captureFrames([0], async (pixels) => {
      const thumbnail = await createFrameImage(pixels, THUMBNAIL_WIDTH).encode('jpeg', 80);
      writeFileSync(join(REPOSITORY_ROOT, entry.thumbnailAsset), thumbnail);
    });
  });
  renameSync(temporaryPath, videoPath);
  saveManifestEntry(entry);
}

for (const clip of selectClips(process.argv.slice(2))) {
  const startTime = performance.now();
  await renderClip(clip);
  console.log(
    `${clip.id}: ${getFrameCount(clip)} frames in ${((performance.now() - startTime) / 1000).toFixed(0)} s`,
  );
}
