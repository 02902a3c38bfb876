import { getErrorMessage } from '../problem';
import { normaliseName, OPTION_LETTERS, type ImageSlot } from './columns';
import type { ImageConverter } from './imageConverter';
import type { RowReader } from './rowReader';
import type { TargetBank } from './targetBanks';
import type { SourceQuestion } from '../source/schemas';

/** The workbook describes no picture, and a guessed description could give the answer away. */
const STEM_IMAGE_DESCRIPTION = 'Picture for this question';

export interface ParsedQuestion {
  bankId: string;
  question: SourceQuestion;
}

function parseBank(row: RowReader, banks: TargetBank[]): TargetBank | undefined {
  const topic = row.getRequiredText('Topic');
  const bank = banks.find(({ title }) => normaliseName(title) === normaliseName(topic));
  if (!bank) row.report('Topic', `Unknown topic "${topic}"`);
  return bank;
}

function parseCorrectIndex(row: RowReader): number {
  const answer = row.getRequiredText('Answer');
  const correctIndex = OPTION_LETTERS.findIndex((letter) => letter === answer.toUpperCase());
  if (correctIndex < 0) row.report('Answer', `Expected A, B, C or D, found "${answer}"`);
  return correctIndex;
}

async function parseImage(
  row: RowReader,
  slot: ImageSlot,
  images: ImageConverter,
): Promise<string | undefined> {
  const heading = `${slot}.gif` as const;
  const cellText = row.getText(heading);
  if (cellText === '') {
    const hiResName = row.getText(`${slot} HiRes`);
    if (hiResName) row.report(heading, `The cell is empty, but ${slot} HiRes names "${hiResName}"`);
    return undefined;
  }
  try {
    return await images.convertImage(cellText);
  } catch (error) {
    row.report(heading, getErrorMessage(error));
    return undefined;
  }
}

async function parseOptions(
  row: RowReader,
  images: ImageConverter,
): Promise<SourceQuestion['options']> {
  const options: SourceQuestion['options'] = [];
  for (const letter of OPTION_LETTERS) {
    const heading = `Option${letter}` as const;
    const text = row.getText(heading);
    const hasImage = row.getText(`${letter}.gif`) !== '';
    if (hasImage === (text !== '')) {
      const found = hasImage ? 'both' : 'neither';
      row.report(heading, `Expected either text or an image in ${letter}.gif, found ${found}`);
    }
    const imageAsset = await parseImage(row, letter, images);
    options.push(imageAsset ? { imageAsset, description: `Picture ${letter}` } : text);
  }
  return options;
}

/** Reports every invalid cell to `row`, and returns null if there was one. */
export async function parseQuestionRow(
  id: string,
  row: RowReader,
  banks: TargetBank[],
  images: ImageConverter,
): Promise<ParsedQuestion | null> {
  const bank = parseBank(row, banks);
  const correctIndex = parseCorrectIndex(row);
  const stem = row.getRequiredText('Stem');
  const options = await parseOptions(row, images);
  const explanation = row.getRequiredText('Expl text');
  const imageAsset = await parseImage(row, 'Stem', images);
  if (!bank || row.getProblems().length > 0) return null;

  const picture = imageAsset ? { imageAsset, imageDescription: STEM_IMAGE_DESCRIPTION } : {};
  const { studyTopicId } = bank;
  return {
    bankId: bank.id,
    question: { id, stem, ...picture, options, correctIndex, explanation, studyTopicId },
  };
}
