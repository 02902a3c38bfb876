import { parseArgs } from 'node:util';

import { formatImportSummary } from './licensed/importSummary';
import { importWorkbook, type ImportOptions } from './licensed/importWorkbook';
import { createFileError, getErrorMessage } from './problem';
import { PROJECT_DIRECTORY, resolveArgumentPath, runCommand } from './runCommand';
import { readSettings } from './source/loadContent';
import { CONTENT_PATHS } from './source/paths';

const USAGE =
  'Usage: npm run content:import -- <workbook.xlsx> --images <directory> [--sheet <name>] [--dry-run]';

function parseOptions(): ImportOptions {
  try {
    const { values, positionals } = parseArgs({
      allowPositionals: true,
      options: {
        images: { type: 'string' },
        sheet: { type: 'string' },
        'dry-run': { type: 'boolean' },
      },
    });
    const [workbook] = positionals;
    if (!workbook || positionals.length > 1) throw new Error('Expected one workbook');
    if (!values.images) throw new Error('Expected --images');
    return {
      projectDirectory: PROJECT_DIRECTORY,
      workbookPath: resolveArgumentPath(workbook),
      imageDirectory: resolveArgumentPath(values.images),
      sheetName: values.sheet,
      isDryRun: values['dry-run'],
    };
  } catch (error) {
    throw createFileError('content:import', `${getErrorMessage(error)}\n${USAGE}`);
  }
}

runCommand(async () => {
  const options = parseOptions();
  const { theoryBank } = readSettings(PROJECT_DIRECTORY);
  console.log(formatImportSummary(await importWorkbook(options)));
  if (options.isDryRun) {
    console.log('Dry run: nothing was written.');
    return;
  }
  console.log(`Wrote ${CONTENT_PATHS.licensedBanks}.`);
  if (theoryBank !== 'licensed') {
    console.log(`To use it, set "theoryBank" to "licensed" in ${CONTENT_PATHS.settings}.`);
  }
});
