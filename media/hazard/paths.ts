import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const REPOSITORY_ROOT = fileURLToPath(new URL('../../', import.meta.url));
export const MANIFEST_PATH = join(REPOSITORY_ROOT, 'content/hazard/clips.json');
/** Ignored by git. */
export const OUTPUT_DIRECTORY = fileURLToPath(new URL('../output/hazard/', import.meta.url));
