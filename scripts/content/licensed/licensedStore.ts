import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { removeUnusedImages } from '../images/removeUnusedImages';
import { parseSourceFile } from '../source/parseSourceFile';
import { CONTENT_PATHS } from '../source/paths';
import { licensedBanksSchema, type SourceBank } from '../source/schemas';
import { writeFileAtomically } from '../writeFileAtomically';

/** Returns null when there is no valid import. */
export function readLicensedBanks(projectDirectory: string): SourceBank[] | null {
  const result = parseSourceFile(
    projectDirectory,
    CONTENT_PATHS.licensedBanks,
    licensedBanksSchema,
  );
  return result.value ?? null;
}

/**
 * Images are named by content, so writing them overwrites nothing that the previous import needs.
 * Replacing the one bank file then switches imports atomically.
 */
export async function writeLicensedBanks(
  projectDirectory: string,
  banks: SourceBank[],
  images: Map<string, Buffer>,
): Promise<void> {
  const imageDirectory = path.join(projectDirectory, CONTENT_PATHS.licensedImages);
  await mkdir(imageDirectory, { recursive: true });
  const imagePaths: string[] = [];
  for (const [imageAsset, data] of images) {
    const imagePath = path.join(imageDirectory, imageAsset);
    await writeFileAtomically(imagePath, data);
    imagePaths.push(imagePath);
  }
  await writeFileAtomically(
    path.join(projectDirectory, CONTENT_PATHS.licensedBanks),
    Buffer.from(`${JSON.stringify(banks, null, 2)}\n`),
  );
  await removeUnusedImages(imageDirectory, imagePaths);
}
