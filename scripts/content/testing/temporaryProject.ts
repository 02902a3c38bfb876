import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dump } from 'js-yaml';

import { createContentRepository } from '@/database/content/contentRepository';
import { openNodeDatabase } from '@/dev/testing/openNodeDatabase';

import { buildContent } from '../compile/buildContent';
import { CONTENT_PATHS } from '../source/paths';
import type { SourceGuide } from '../source/schemas';

export type TemporaryProject = ReturnType<typeof createTemporaryProject>;

/** A project directory that holds only the content settings. */
export function createTemporaryProject() {
  const directory = mkdtempSync(path.join(tmpdir(), 'nearside-test-'));
  const outputDirectory = path.join(directory, 'assets/generated');

  function writeFile(file: string, data: string | Uint8Array): string {
    const filePath = path.join(directory, file);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, data);
    return filePath;
  }

  /** JSON is also valid YAML. */
  function writeData(file: string, data: unknown): void {
    writeFile(file, JSON.stringify(data));
  }

  writeData(CONTENT_PATHS.settings, { theoryBank: 'original' });
  return {
    directory,
    outputDirectory,
    writeFile,
    writeData,
    writeArticle(articleDirectory: string, { body, ...frontMatter }: SourceGuide): void {
      writeFile(
        `${articleDirectory}/${frontMatter.id}.md`,
        `---\n${dump(frontMatter)}---\n${body}`,
      );
    },
    async buildAndOpen() {
      const catalogue = await buildContent({ projectDirectory: directory, outputDirectory });
      const database = openNodeDatabase(path.join(outputDirectory, 'content.db'));
      return { catalogue, database, repository: createContentRepository(database) };
    },
    remove: () => rmSync(directory, { recursive: true }),
  };
}
