export interface Problem {
  file: string;
  /** The item within `file`: an id, or a workbook row. */
  item?: string;
  field?: string;
  message: string;
}

export function formatProblem({ file, item, field, message }: Problem): string {
  return [file, item, field, message].filter(Boolean).join(': ');
}

/** Invalid input, as opposed to a fault in the scripts. Commands print it without a stack. */
export class ContentError extends Error {
  constructor(readonly problems: Problem[]) {
    const summary = problems.length === 1 ? '1 problem' : `${problems.length} problems`;
    super([...problems.map(formatProblem), summary].join('\n'));
  }
}

export function createFileError(file: string, message: string): ContentError {
  return new ContentError([{ file, message }]);
}

export function assertNoProblems(problems: Problem[]): void {
  if (problems.length > 0) throw new ContentError(problems);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
