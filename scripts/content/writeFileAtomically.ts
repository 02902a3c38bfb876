import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';

/** A running bundler never reads a partial file, and does not reload for an unchanged one. */
export async function writeFileAtomically(filePath: string, data: Buffer): Promise<void> {
  if (existsSync(filePath) && data.equals(await readFile(filePath))) return;
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  await writeFile(temporaryPath, data);
  await rename(temporaryPath, filePath);
}
