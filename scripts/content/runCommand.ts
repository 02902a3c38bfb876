import path from 'node:path';

import { ContentError } from './problem';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** npm runs scripts in the project directory, and records the caller's directory in INIT_CWD. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(error instanceof ContentError ? error.message : error);
    process.exitCode = 1;
  });
}
