import { spawn } from 'node:child_process';
import { once } from 'node:events';

export interface VideoEncoderOptions {
  outputPath: string;
  /** Size of each RGBA input frame, in pixels. */
  inputWidth: number;
  inputHeight: number;
  /** Defaults to `inputWidth`. The aspect ratio is preserved. */
  outputWidth?: number;
  framesPerSecond: number;
  /** x264 constant rate factor: lower is larger and sharper. */
  crf: number;
  maxKilobitsPerSecond?: number;
  tune?: 'animation' | 'film';
  /** True for rows in WebGL `readPixels` order. */
  isBottomUp?: boolean;
}

export interface VideoEncoder {
  /** Resolves when ffmpeg has consumed the frame, which applies back-pressure to the caller. */
  writeFrame(rgbaPixels: Uint8Array): Promise<void>;
  /** Resolves when the file is complete. Rejects if ffmpeg fails. */
  finish(): Promise<void>;
}

const KEYFRAME_INTERVAL_SECONDS = 2;

function buildArguments(options: VideoEncoderOptions): string[] {
  const { inputWidth, inputHeight, outputWidth = inputWidth, maxKilobitsPerSecond } = options;
  const filters = [
    ...(options.isBottomUp ? ['vflip'] : []),
    `scale=${outputWidth}:-2:flags=bicubic:out_color_matrix=bt709:out_range=tv`,
    'format=yuv420p',
  ];
  return [
    ['-v', 'error', '-y'],
    ['-f', 'rawvideo', '-pix_fmt', 'rgba', '-s', `${inputWidth}x${inputHeight}`],
    ['-r', `${options.framesPerSecond}`, '-i', '-'],
    ['-vf', filters.join(',')],
    ['-c:v', 'libx264', '-preset', 'medium', '-crf', `${options.crf}`],
    options.tune ? ['-tune', options.tune] : [],
    maxKilobitsPerSecond
      ? ['-maxrate', `${maxKilobitsPerSecond}k`, '-bufsize', `${maxKilobitsPerSecond * 2}k`]
      : [],
    ['-g', `${options.framesPerSecond * KEYFRAME_INTERVAL_SECONDS}`, '-sc_threshold', '0'],
    ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
    ['-movflags', '+faststart', '-an', options.outputPath],
  ].flat();
}

/** Starts an ffmpeg process that encodes raw RGBA frames as a silent H.264 MP4. */
export function startVideoEncoder(options: VideoEncoderOptions): VideoEncoder {
  const frameByteLength = options.inputWidth * options.inputHeight * 4;
  const ffmpeg = spawn('ffmpeg', buildArguments(options), { stdio: ['pipe', 'ignore', 'inherit'] });
  const closed = once(ffmpeg, 'close');
  // These errors reach the caller through writeFrame and finish.
  closed.catch(() => undefined);
  ffmpeg.stdin.on('error', () => undefined);

  return {
    async writeFrame(rgbaPixels) {
      if (rgbaPixels.byteLength !== frameByteLength) {
        throw new Error(`Frame has ${rgbaPixels.byteLength} bytes; expected ${frameByteLength}.`);
      }
      await new Promise<void>((resolve, reject) => {
        ffmpeg.stdin.write(rgbaPixels, (error) => (error ? reject(error) : resolve()));
      });
    },
    async finish() {
      ffmpeg.stdin.end();
      await closed;
      if (ffmpeg.exitCode !== 0) {
        throw new Error(`ffmpeg exited with code ${ffmpeg.exitCode} for ${options.outputPath}.`);
      }
    },
  };
}
