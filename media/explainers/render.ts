/** Usage: npm run render:explainers -- [topic id...] */
import { existsSync, mkdirSync, renameSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { scheduleScenes, type VideoScript } from './engine/script';
import { findScriptProblems } from './frames';
import { encodePoster } from './poster';
import { selectScripts, SCRIPTS } from './scripts';
import { encodeVideo } from './video';

const REPOSITORY_ROOT = fileURLToPath(new URL('../..', import.meta.url));
const TEMPORARY_DIRECTORY = 'media/output/explainers';
const MANIFEST_PATH = 'content/explainers/videos.json';
const MAX_TOTAL_BYTES = 15_000_000;

const resolvePath = (relativePath: string) => path.join(REPOSITORY_ROOT, relativePath);

function buildManifestEntry(script: VideoScript) {
  const { scenes, durationMs } = scheduleScenes(script);
  return {
    topicId: script.topicId,
    videoAsset: `assets/explainers/${script.topicId}.mp4`,
    posterAsset: `assets/explainers/${script.topicId}.jpg`,
    durationMs,
    captions: scenes.map(({ startMs, endMs, caption }) => ({ startMs, endMs, text: caption })),
  };
}

const selectedScripts = selectScripts(process.argv.slice(2));
const problems = selectedScripts.flatMap(findScriptProblems);
if (problems.length > 0) throw new Error(problems.join('\n'));

mkdirSync(resolvePath(TEMPORARY_DIRECTORY), { recursive: true });
for (const script of selectedScripts) {
  const { videoAsset, posterAsset, durationMs } = buildManifestEntry(script);
  // An interrupted render must not replace a complete video.
  const temporaryPath = resolvePath(`${TEMPORARY_DIRECTORY}/${script.topicId}.mp4`);
  await encodeVideo(script, temporaryPath);
  renameSync(temporaryPath, resolvePath(videoAsset));
  writeFileSync(resolvePath(posterAsset), encodePoster(script));
  console.log(
    `${videoAsset}: ${durationMs / 1000} s, ${statSync(resolvePath(videoAsset)).size} bytes`,
  );
}

const entries = SCRIPTS.map(buildManifestEntry).filter((entry) =>
  existsSync(resolvePath(entry.videoAsset)),
);
writeFileSync(resolvePath(MANIFEST_PATH), `${JSON.stringify(entries, null, 2)}\n`);

const totalBytes = entries
  .flatMap((entry) => [entry.videoAsset, entry.posterAsset])
  .reduce((sum, asset) => sum + statSync(resolvePath(asset)).size, 0);
console.log(`${entries.length} videos and posters: ${totalBytes} bytes`);
if (totalBytes > MAX_TOTAL_BYTES) {
  throw new Error(
    `Videos and posters total ${totalBytes} bytes; expected at most ${MAX_TOTAL_BYTES}.`,
  );
}
