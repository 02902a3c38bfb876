import { readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { rasteriseSvg } from './images/rasteriseSvg';
import { createFileError, getErrorMessage } from './problem';
import { resolveArgumentPath, runCommand } from './runCommand';

const USAGE = 'Usage: npm run content:preview -- <output.png> <svg file>...';
const PICTURE_SIZE_PX = 300;
const LABEL_HEIGHT_PX = 28;
const MAX_COLUMN_COUNT = 5;

function createLabelSvg(label: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${PICTURE_SIZE_PX} ${LABEL_HEIGHT_PX}">
    <text x="50%" y="20" font-size="15" text-anchor="middle">${encodeURIComponent(label)}</text>
  </svg>`;
}

async function renderTile(file: string): Promise<Buffer> {
  try {
    const picture = await rasteriseSvg(await readFile(file, 'utf8'), PICTURE_SIZE_PX);
    const label = await rasteriseSvg(createLabelSvg(path.parse(file).name), PICTURE_SIZE_PX);
    return await sharp(picture)
      .flatten({ background: 'white' })
      .resize(PICTURE_SIZE_PX, PICTURE_SIZE_PX, { fit: 'contain', background: 'white' })
      .extend({ bottom: LABEL_HEIGHT_PX, background: 'white' })
      .composite([{ input: label, gravity: 'south' }])
      .toBuffer();
  } catch (error) {
    throw createFileError(file, getErrorMessage(error));
  }
}

runCommand(async () => {
  const [outputFile, ...svgFiles] = process.argv.slice(2).map(resolveArgumentPath);
  if (!outputFile?.endsWith('.png') || svgFiles.length === 0) {
    throw createFileError('content:preview', USAGE);
  }
  const tiles = await Promise.all(svgFiles.map(renderTile));
  const across = Math.min(tiles.length, MAX_COLUMN_COUNT);
  const sheet =
    tiles.length === 1
      ? sharp(tiles[0])
      : sharp(tiles, { join: { across, shim: 12, background: '#d0d0d0' } });
  await sheet.png().toFile(outputFile);
  console.log(`Wrote ${tiles.length} pictures to ${outputFile}`);
});
