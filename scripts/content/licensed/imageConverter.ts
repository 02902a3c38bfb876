import { readdirSync, statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { getHash } from '../hash';
import { IMAGE_SIZE_PX } from '../images/buildImages';
import { createFileError, getErrorMessage } from '../problem';

export type ImageConverter = ReturnType<typeof createImageConverter>;

function normaliseFileName(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

/** Symbolic links are left out, because they may point outside `directory`. */
function indexFiles(directory: string): Map<string, string[]> {
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw createFileError(directory, 'No such directory');
  }
  const fileNames = new Map<string, string[]>();
  for (const entry of readdirSync(directory, { withFileTypes: true })) {
    const key = normaliseFileName(entry.name);
    if (entry.isFile()) fileNames.set(key, [...(fileNames.get(key) ?? []), entry.name]);
  }
  return fileNames;
}

export function createImageConverter(directory: string) {
  const fileNames = indexFiles(directory);
  const conversions = new Map<string, Promise<string>>();
  const convertedImages = new Map<string, Buffer>();

  /** `cellText` only selects an entry of the directory listing. It never becomes part of a path. */
  function findFileName(cellText: string): string {
    const baseName = path.win32.basename(cellText);
    const matches = fileNames.get(normaliseFileName(baseName)) ?? [];
    const [firstMatch] = matches;
    if (firstMatch === undefined) throw new Error(`No image "${baseName}" in ${directory}`);
    if (matches.includes(baseName)) return baseName;
    if (matches.length > 1) throw new Error(`"${baseName}" matches ${matches.join(' and ')}`);
    return firstMatch;
  }

  async function convertFile(fileName: string): Promise<string> {
    try {
      const source = await readFile(path.join(directory, fileName));
      const webp = await sharp(source)
        .autoOrient()
        .resize(IMAGE_SIZE_PX, IMAGE_SIZE_PX, { fit: 'inside', withoutEnlargement: true })
        .webp({ quality: 90, smartSubsample: true, effort: 2 })
        .toBuffer();
      const imageAsset = `${getHash(source)}.webp`;
      convertedImages.set(imageAsset, webp);
      return imageAsset;
    } catch (error) {
      throw new Error(`"${fileName}" is not a readable image: ${getErrorMessage(error)}`);
    }
  }

  return {
    /** WebP data, by `imageAsset`. */
    convertedImages,
    /** Resolves to an `imageAsset`, which is a hash of the source file. */
    async convertImage(cellText: string): Promise<string> {
      const fileName = findFileName(cellText);
      const conversion = conversions.get(fileName) ?? convertFile(fileName);
      conversions.set(fileName, conversion);
      return conversion;
    },
  };
}
