import type { Problem } from '../problem';
import { checkCount, checkRange, listFieldProblems } from './rules';
import type { VideoFile } from './videoFile';
import type { Content, WithFile } from '../source/loadContent';
import { CONTENT_PATHS } from '../source/paths';
import type { SourceClip } from '../source/schemas';

const CLIP_DURATION_MS = { min: 25_000, max: 40_000 };
const WINDOW_DURATION_MS = { min: 3_000, max: 6_000 };
/** Encoders round a video's length to whole frames. */
const DURATION_TOLERANCE_MS = 100;
const CLIP_BUDGET_MB = 120;
const EXPLAINER_BUDGET_MB = 15;

/** Holds the files that exist, by `videoAsset`. */
export type VideoFiles = Map<string, VideoFile>;

function checkDuration(durationMs: number, videoFile: VideoFile | undefined): string | false {
  if (!videoFile) return false;
  if (videoFile.durationMs === null) return 'videoAsset is not an MP4 file';
  return (
    Math.abs(videoFile.durationMs - durationMs) > DURATION_TOLERANCE_MS &&
    `Expected the length of videoAsset, ${videoFile.durationMs} ms, found ${durationMs}`
  );
}

function checkSizeBudget(
  file: string,
  items: { videoAsset: string }[],
  videoFiles: VideoFiles,
  budgetMb: number,
): Problem[] {
  const byteCounts = items.map(({ videoAsset }) => videoFiles.get(videoAsset)?.byteCount ?? 0);
  const totalMb = Math.ceil(byteCounts.reduce((sum, count) => sum + count, 0) / 1e5) / 10;
  return listFieldProblems(
    { file },
    { videoAsset: checkRange(totalMb, { min: 0, max: budgetMb }, 'MB in total') },
  );
}

function checkHazards(clip: WithFile<SourceClip>, videoDurationMs: number): Problem[] {
  return clip.hazards.flatMap(({ windowStartMs, windowEndMs, positionSamples }, index) => {
    const previousEndMs = clip.hazards[index - 1]?.windowEndMs ?? -1;
    const sampleTimesMs = positionSamples.map(({ timeMs }) => timeMs);
    const isWindowSampled =
      Math.min(...sampleTimesMs) <= windowStartMs && Math.max(...sampleTimesMs) >= windowEndMs;
    return listFieldProblems(clip, {
      [`hazards.${index}.windowStartMs`]:
        windowStartMs <= previousEndMs && `Expected a time after the previous window`,
      [`hazards.${index}.windowEndMs`]:
        windowEndMs > videoDurationMs
          ? `${windowEndMs} is after the end of the video at ${videoDurationMs} ms`
          : checkRange(windowEndMs - windowStartMs, WINDOW_DURATION_MS, 'ms in the window'),
      [`hazards.${index}.positionSamples`]: !isWindowSampled && 'Expected to span the window',
    });
  });
}

export function checkClips({ clips }: Content, videoFiles: VideoFiles): Problem[] {
  return [
    ...clips.flatMap((clip) => {
      const videoFile = videoFiles.get(clip.videoAsset);
      return [
        ...listFieldProblems(clip, {
          durationMs:
            checkDuration(clip.durationMs, videoFile) ||
            checkRange(clip.durationMs, CLIP_DURATION_MS, 'ms'),
          hazards: checkCount(clip.hazards.length, clip.mockOnly ? 2 : 1, 'hazards'),
        }),
        ...checkHazards(clip, videoFile?.durationMs ?? clip.durationMs),
      ];
    }),
    ...checkSizeBudget(CONTENT_PATHS.clips, clips, videoFiles, CLIP_BUDGET_MB),
  ];
}

export function checkExplainers({ videos }: Content, videoFiles: VideoFiles): Problem[] {
  return [
    ...videos.flatMap(({ file, topicId, videoAsset, durationMs, captions }) => {
      const invalidIndex = captions.findIndex(
        ({ startMs, endMs }, index) =>
          startMs < (captions[index - 1]?.endMs ?? 0) || endMs <= startMs || endMs > durationMs,
      );
      return listFieldProblems(
        { file, id: topicId },
        {
          durationMs: checkDuration(durationMs, videoFiles.get(videoAsset)),
          [`captions.${invalidIndex}`]:
            invalidIndex >= 0 && 'Expected times after the previous caption and within durationMs',
        },
      );
    }),
    ...checkSizeBudget(CONTENT_PATHS.videos, videos, videoFiles, EXPLAINER_BUDGET_MB),
  ];
}

export function checkTopicVideos({ studyTopics, videos }: Content): Problem[] {
  return [
    ...studyTopics.flatMap((topic) => {
      const listedAsset = videos.find(({ topicId }) => topicId === topic.id)?.videoAsset;
      return listFieldProblems(topic, {
        videoAsset:
          topic.videoAsset !== listedAsset &&
          `${CONTENT_PATHS.videos} lists ${listedAsset ?? 'no video'} for this topic`,
      });
    }),
    ...videos
      .filter(({ topicId }) => !studyTopics.some(({ id }) => id === topicId))
      .map(({ file, topicId }) => ({ file, field: 'topicId', message: `Unknown id "${topicId}"` })),
  ];
}
