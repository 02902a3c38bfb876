import { existsSync, readFileSync } from 'node:fs';

import { createFile, MP4BoxBuffer } from 'mp4box';

export interface VideoFile {
  byteCount: number;
  /** Null when the file is not an MP4. */
  durationMs: number | null;
}

/** Returns null when `filePath` does not exist. */
export function readVideoFile(filePath: string): VideoFile | null {
  if (!existsSync(filePath)) return null;
  const bytes = new Uint8Array(readFileSync(filePath));
  let durationMs: number | null = null;
  const parser = createFile();
  parser.onReady = ({ duration, timescale }) => {
    durationMs = Math.round((duration / timescale) * 1000);
  };
  parser.appendBuffer(MP4BoxBuffer.fromArrayBuffer(bytes.buffer, 0));
  parser.flush();
  return { byteCount: bytes.length, durationMs };
}
