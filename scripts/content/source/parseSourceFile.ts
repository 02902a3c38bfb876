import { readFileSync } from 'node:fs';
import path from 'node:path';

import matter from 'gray-matter';
import { load as parseYaml } from 'js-yaml';
import type { z } from 'zod';

import { getErrorMessage, type Problem } from '../problem';

export type ParseResult<Value> =
  { value: Value; problems?: undefined } | { value?: undefined; problems: Problem[] };

function parseText(text: string, extension: string): unknown {
  if (extension === '.json') return JSON.parse(text);
  if (extension !== '.md') return parseYaml(text);
  const { data, content } = matter(text, {
    engines: { yaml: (source) => Object(parseYaml(source)) },
  });
  return { ...data, body: content };
}

function getProperty(value: unknown, key: PropertyKey): unknown {
  return typeof value === 'object' && value !== null ? Reflect.get(value, key) : undefined;
}

/** Splits `issuePath` into the innermost object that has an id, and the field within it. */
function locateIssue(document: unknown, issuePath: PropertyKey[]): Pick<Problem, 'item' | 'field'> {
  let item: string | undefined;
  let fieldStartIndex = 0;
  let value = document;
  for (const [index, key] of issuePath.entries()) {
    value = getProperty(value, key);
    const id = getProperty(value, 'id') ?? getProperty(value, 'topicId');
    if (typeof id === 'string') {
      item = id;
      fieldStartIndex = index + 1;
    }
  }
  return { item, field: issuePath.slice(fieldStartIndex).join('.') };
}

/** Reads a YAML, JSON or Markdown file. The text after Markdown front matter becomes `body`. */
export function parseSourceFile<Value>(
  projectDirectory: string,
  file: string,
  schema: z.ZodType<Value>,
): ParseResult<Value> {
  let document: unknown;
  try {
    const text = readFileSync(path.resolve(projectDirectory, file), 'utf8');
    document = parseText(text, path.extname(file));
  } catch (error) {
    return { problems: [{ file, message: getErrorMessage(error).trim() }] };
  }
  const result = schema.safeParse(document);
  if (result.success) return { value: result.data };
  return {
    problems: result.error.issues.map((issue) => ({
      file,
      ...locateIssue(document, issue.path),
      message: issue.message,
    })),
  };
}
