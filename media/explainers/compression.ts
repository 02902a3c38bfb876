import { execFileSync } from 'node:child_process';

const CRF = 31;

/**
 * Compresses the lossless `masterPath` with keyframes at `keyframeTimesMs` only. The shared
 * encoder's 2-second keyframe interval alone would exceed the size limit, because every keyframe
 * repeats the caption and the static drawing.
 */
export function compressVideo(
  masterPath: string,
  outputPath: string,
  keyframeTimesMs: number[],
): void {
  const ffmpegArguments = [
    ['-v', 'error', '-y', '-i', masterPath],
    ['-c:v', 'libx264', '-preset', 'medium', '-tune', 'animation', '-crf', `${CRF}`],
    [
      '-profile:v',
      'high',
      '-level',
      '3.1',
      '-refs',
      '4',
      '-bf',
      '8',
      '-g',
      '1000',
      '-sc_threshold',
      '0',
    ],
    ['-force_key_frames', keyframeTimesMs.map((timeMs) => timeMs / 1000).join(',')],
    ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
    ['-movflags', '+faststart', '-an', outputPath],
  ];
  execFileSync('ffmpeg', ffmpegArguments.flat(), { stdio: 'inherit' });
}
