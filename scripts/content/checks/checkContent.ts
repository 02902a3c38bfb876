import path from 'node:path';

import type { Problem } from '../problem';
import * as completeness from './completeness';
import { checkDrawings } from './drawings';
import { checkAssetsExist, checkLinks, checkMockCasesExist, checkUniqueIds } from './references';
import { checkStyle } from './style';
import { readVideoFile } from './videoFile';
import { checkClips, checkExplainers, checkTopicVideos, type VideoFiles } from './videos';
import { listFiles, loadContent, readSettings, type Content } from '../source/loadContent';
import { CONTENT_PATHS } from '../source/paths';

export interface CheckResult {
  content: Content;
  problems: Problem[];
}

function readVideoFiles(projectDirectory: string, { clips, videos }: Content): VideoFiles {
  const videoFiles: VideoFiles = new Map();
  for (const { videoAsset } of [...clips, ...videos]) {
    const videoFile = readVideoFile(path.join(projectDirectory, videoAsset));
    if (videoFile) videoFiles.set(videoAsset, videoFile);
  }
  return videoFiles;
}

async function checkSelection(projectDirectory: string, isSelected: (file: string) => boolean) {
  const { content, problems, files } = loadContent(projectDirectory, 'original', isSelected);
  const drawingFiles = listFiles(projectDirectory, CONTENT_PATHS.images).filter(isSelected);
  const videoFiles = readVideoFiles(projectDirectory, content);
  return {
    content,
    checkedFiles: [...files, ...drawingFiles],
    problems: [
      ...problems,
      ...checkUniqueIds(content),
      ...checkAssetsExist(projectDirectory, content),
      ...checkStyle(content),
      ...checkClips(content, videoFiles),
      ...checkExplainers(content, videoFiles),
      ...(await checkDrawings(projectDirectory, drawingFiles)),
    ],
  };
}

/** Applies the rules that need no other files. `files` are relative to `projectDirectory`. */
export async function checkFiles(projectDirectory: string, files: string[]): Promise<CheckResult> {
  const { content, problems, checkedFiles } = await checkSelection(projectDirectory, (file) =>
    files.includes(file),
  );
  const unknownFileProblems = files
    .filter((file) => !checkedFiles.includes(file))
    .map((file) => ({ file, message: 'Not an existing source file under content/' }));
  return { content, problems: [...unknownFileProblems, ...problems] };
}

/** Checks the original content. The importer and the build validate the licensed bank. */
export async function checkAllContent(projectDirectory: string): Promise<CheckResult> {
  readSettings(projectDirectory);
  const { content, problems } = await checkSelection(projectDirectory, () => true);
  return {
    content,
    problems: [
      ...problems,
      ...checkLinks(content),
      ...checkMockCasesExist(content),
      ...checkTopicVideos(content),
      ...completeness.checkTheorySet(content),
      ...completeness.checkCaseSet(content),
      ...completeness.checkCaseMocks(content),
      ...completeness.checkStudySet(content),
      ...completeness.checkClipSet(content),
      ...completeness.checkGuessing(CONTENT_PATHS.theory, content.banks),
      ...completeness.checkGuessing(CONTENT_PATHS.cases, content.cases),
    ],
  };
}
