import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';

export async function removeUnusedImages(directory: string, usedPaths: string[]): Promise<void> {
  const usedPathSet = new Set(usedPaths);
  for (const name of await readdir(directory)) {
    const filePath = path.join(directory, name);
    if (name.endsWith('.webp') && !usedPathSet.has(filePath)) await rm(filePath, { force: true });
  }
}
