import { existsSync } from 'node:fs';
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { getHash } from '../hash';
import { mapConcurrently } from '../mapConcurrently';
import { assertNoProblems, getErrorMessage, type Problem } from '../problem';
import type { AssetReference } from '../source/assetReferences';
import { writeFileAtomically } from '../writeFileAtomically';
import { fillIconPaths, rasteriseSvg } from './rasteriseSvg';

/** The longer side: 600 points on a 2x tablet, or the full width of a 3x phone. */
export const IMAGE_SIZE_PX = 1200;
const WEBP_OPTIONS = { lossless: true, effort: 2 };

export interface BuiltImage {
  filePath: string;
  sourceHash: string;
  aspectRatio: number;
}

/** By `imageAsset`. */
export type BuiltImages = Map<string, BuiltImage>;

async function rasteriseToWebp(svg: string): Promise<Buffer> {
  return sharp(await rasteriseSvg(svg, IMAGE_SIZE_PX))
    .webp(WEBP_OPTIONS)
    .toBuffer();
}

/** The output's name holds a hash of its inputs, so an existing file is up to date. */
async function buildImage(sourcePath: string, outputDirectory: string): Promise<BuiltImage> {
  const { name, ext } = path.parse(sourcePath);
  const source = await readFile(sourcePath);
  const svg = ext === '.svg' ? fillIconPaths(source.toString('utf8')) : null;
  const sourceHash = getHash(svg ?? source);
  const cacheKey = getHash(JSON.stringify([sourceHash, IMAGE_SIZE_PX, WEBP_OPTIONS]));
  const filePath = path.join(outputDirectory, `${name}-${cacheKey}.webp`);
  if (!existsSync(filePath)) {
    await writeFileAtomically(filePath, svg === null ? source : await rasteriseToWebp(svg));
  }
  const { width, height } = await sharp(await readFile(filePath)).metadata();
  return { filePath, sourceHash, aspectRatio: Math.round((width / height) * 1000) / 1000 };
}

export async function buildImages(
  projectDirectory: string,
  references: AssetReference[],
  outputDirectory: string,
): Promise<BuiltImages> {
  await mkdir(outputDirectory, { recursive: true });
  const assetPaths = new Map(references.map(({ assetName, assetPath }) => [assetName, assetPath]));
  const images: BuiltImages = new Map();
  const problems: Problem[] = [];
  await mapConcurrently([...assetPaths], async ([assetName, file]) => {
    try {
      images.set(assetName, await buildImage(path.join(projectDirectory, file), outputDirectory));
    } catch (error) {
      problems.push({ file, message: getErrorMessage(error) });
    }
  });
  assertNoProblems(problems);
  return images;
}
