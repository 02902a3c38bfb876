import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Catalogue, TheoryBankEdition } from '@/domain/content/catalogue';

import {
  checkAssetsExist,
  checkMockCasesExist,
  checkStudyTopicLinks,
  checkUniqueIds,
} from '../checks/references';
import { buildImages } from '../images/buildImages';
import { removeUnusedImages } from '../images/removeUnusedImages';
import { assertNoProblems, ContentError } from '../problem';
import { listImageReferences, listMediaReferences } from '../source/assetReferences';
import { loadContent, readSettings, type Content } from '../source/loadContent';
import { CONTENT_PATHS } from '../source/paths';
import { writeFileAtomically } from '../writeFileAtomically';
import { compileContent } from './compileContent';
import { createAssetModule } from './createAssetModule';
import { createCatalogue } from './createCatalogue';
import { createDatabaseFile } from './createDatabaseFile';
import { createSearchEntries } from './createSearchEntries';

export interface BuildOptions {
  /** Holds content/, and the videos in assets/. */
  projectDirectory: string;
  outputDirectory: string;
}

function loadValidContent(projectDirectory: string, edition: TheoryBankEdition): Content {
  const isLicensed = edition === 'licensed';
  if (isLicensed && !existsSync(path.join(projectDirectory, CONTENT_PATHS.licensedBanks))) {
    const message =
      `"licensed" is set, but ${CONTENT_PATHS.licensedBanks} does not exist. ` +
      'Run npm run content:import, or set "original".';
    throw new ContentError([{ file: CONTENT_PATHS.settings, field: 'theoryBank', message }]);
  }
  const { content, problems } = loadContent(projectDirectory, edition);
  assertNoProblems([
    ...problems,
    ...checkUniqueIds(content),
    ...checkMockCasesExist(content),
    ...checkAssetsExist(projectDirectory, content),
    // content:check reads only the original bank, and an import may predate a renamed study topic.
    ...(isLicensed ? checkStudyTopicLinks(content.banks, content.studyTopics) : []),
  ]);
  return content;
}

/** Writes content.db, images/ and bundledAssets.ts. Invalid content throws a `ContentError`. */
export async function buildContent(options: BuildOptions): Promise<Catalogue> {
  const { projectDirectory, outputDirectory } = options;
  const edition = readSettings(projectDirectory).theoryBank;
  const source = loadValidContent(projectDirectory, edition);

  const imageDirectory = path.join(outputDirectory, 'images');
  const images = await buildImages(projectDirectory, listImageReferences(source), imageDirectory);
  const content = compileContent(source, images);
  const searchEntries = createSearchEntries(content);
  const catalogue = createCatalogue(content, searchEntries, edition);

  const databasePath = path.join(outputDirectory, 'content.db');
  await writeFileAtomically(
    databasePath,
    createDatabaseFile({ catalogue, content, searchEntries }),
  );

  const assetPaths = new Map([...images].map(([name, { filePath }]) => [name, filePath]));
  for (const { assetName, assetPath } of listMediaReferences(source)) {
    assetPaths.set(assetName, path.join(projectDirectory, assetPath));
  }
  const { contentVersion } = catalogue;
  await writeFileAtomically(
    path.join(outputDirectory, 'bundledAssets.ts'),
    Buffer.from(createAssetModule({ outputDirectory, contentVersion, databasePath, assetPaths })),
  );
  await removeUnusedImages(imageDirectory, [...assetPaths.values()]);
  return catalogue;
}
