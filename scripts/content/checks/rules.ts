import type { Problem } from '../problem';

export interface Limits {
  min: number;
  max: number;
}

/** Maps a field name to its problem's message, or to a falsy value where the field is valid. */
export type FieldMessages = Record<string, string | false | undefined>;

export function listFieldProblems(
  { file, id }: { file: string; id?: string },
  messages: FieldMessages,
): Problem[] {
  return Object.entries(messages).flatMap(([field, message]) =>
    message ? [{ file, item: id, field, message }] : [],
  );
}

export function checkRange(value: number, { min, max }: Limits, unit: string): string | false {
  if (value >= min && value <= max) return false;
  if (min === max) return `Expected ${min} ${unit}, found ${value}`;
  const range = max === Infinity ? `at least ${min}` : `${min} to ${max}`;
  return `Expected ${range} ${unit}, found ${value}`;
}

export function checkCount(count: number, expectedCount: number, unit: string): string | false {
  return checkRange(count, { min: expectedCount, max: expectedCount }, unit);
}

export function checkReference(id: string | undefined, targets: { id: string }[]): string | false {
  return id !== undefined && !targets.some((target) => target.id === id) && `Unknown id "${id}"`;
}

export function checkUniqueField<Field extends string>(
  items: ({ file: string; id?: string } & Record<Field, string | number>)[],
  field: Field,
): Problem[] {
  const firstFiles = new Map<string | number, string>();
  return items.flatMap((item) => {
    const firstFile = firstFiles.get(item[field]);
    firstFiles.set(item[field], firstFile ?? item.file);
    return listFieldProblems(item, {
      [field]: firstFile && `"${item[field]}" is already used in ${firstFile}`,
    });
  });
}
