import path from 'node:path';

import { buildContent } from './compile/buildContent';
import { PROJECT_DIRECTORY, runCommand } from './runCommand';

runCommand(async () => {
  const catalogue = await buildContent({
    projectDirectory: PROJECT_DIRECTORY,
    outputDirectory: path.join(PROJECT_DIRECTORY, 'assets/generated'),
  });
  const { contentVersion, theoryBankEdition, banks, cases, clips, studyTopics } = catalogue;
  const theoryCount = catalogue.questions.filter(({ bankId }) => bankId !== null).length;
  const caseQuestionCount = catalogue.questions.length - theoryCount;
  console.log(`Theory bank: ${theoryBankEdition}`);
  console.log(
    `Built content ${contentVersion}: ${theoryCount} theory questions in ${banks.length} banks, ` +
      `${caseQuestionCount} questions in ${cases.length} cases, ${clips.length} clips, ` +
      `${studyTopics.length} study topics.`,
  );
});
