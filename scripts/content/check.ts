import path from 'node:path';

import { checkAllContent, checkFiles } from './checks/checkContent';
import { formatGuessingScores } from './checks/guessing';
import { assertNoProblems } from './problem';
import { PROJECT_DIRECTORY, resolveArgumentPath, runCommand } from './runCommand';
import { listQuestions } from './source/loadContent';

function resolveProjectFile(argument: string): string {
  return path.relative(PROJECT_DIRECTORY, resolveArgumentPath(argument)).replaceAll(path.sep, '/');
}

runCommand(async () => {
  const files = process.argv.slice(2).map(resolveProjectFile);
  const isWholeSet = files.length === 0;
  const { content, problems } = isWholeSet
    ? await checkAllContent(PROJECT_DIRECTORY)
    : await checkFiles(PROJECT_DIRECTORY, files);

  for (const group of isWholeSet ? content.banks : [...content.banks, ...content.cases]) {
    console.log(formatGuessingScores(group.file, group.questions));
  }
  for (const [label, groups] of [
    ['All theory', content.banks],
    ['All cases', content.cases],
  ] as const) {
    if (groups.length > 0) console.log(formatGuessingScores(label, listQuestions(groups)));
  }

  assertNoProblems(problems);
  console.log('No problems.');
});
