import { execFileSync } from 'node:child_process';

/** Throws unless ffprobe reports `expectedCount` frames. A truncated MP4 is still a valid file. */
export function assertFrameCount(videoPath: string, expectedCount: number): void {
  const query = ['-select_streams', 'v:0', '-show_entries', 'stream=nb_frames', '-of', 'csv=p=0'];
  const output = execFileSync('ffprobe', ['-v', 'error', ...query, videoPath], {
    encoding: 'utf8',
  });
  const frameCount = Number.parseInt(output, 10);
  if (frameCount !== expectedCount) {
    throw new Error(`${videoPath} has ${frameCount} frames; expected ${expectedCount}.`);
  }
}
