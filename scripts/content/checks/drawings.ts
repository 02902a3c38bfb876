import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { rasteriseSvg } from '../images/rasteriseSvg';
import { getErrorMessage, type Problem } from '../problem';

const TRIAL_SIZE_PX = 32;

async function checkDrawing(projectDirectory: string, file: string): Promise<Problem[]> {
  try {
    const svg = await readFile(path.join(projectDirectory, file), 'utf8');
    await rasteriseSvg(svg, TRIAL_SIZE_PX);
    return /<svg[^>]*\sviewBox=/.test(svg) ? [] : [{ file, message: 'Expected a viewBox' }];
  } catch (error) {
    return [{ file, message: getErrorMessage(error).trim() }];
  }
}

export async function checkDrawings(projectDirectory: string, files: string[]): Promise<Problem[]> {
  const problems = await Promise.all(files.map((file) => checkDrawing(projectDirectory, file)));
  return problems.flat();
}
