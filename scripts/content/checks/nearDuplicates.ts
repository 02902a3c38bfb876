import type { Problem } from '../problem';
import type { WithFile } from '../source/loadContent';
import type { SourceQuestion } from '../source/schemas';

const MAX_SIMILARITY = 0.8;

/** Picture names count as words: two signs may share a stem. */
function getWordSet({ stem, imageAsset, options, correctIndex }: SourceQuestion): Set<string> {
  const answer = options[correctIndex];
  const text = typeof answer === 'string' ? `${stem} ${answer}` : stem;
  const imageNames = [imageAsset, typeof answer === 'object' ? answer.imageAsset : undefined];
  const words = text.toLowerCase().match(/[a-z']+|\d+([.,:]\d+)*/g) ?? [];
  return new Set([...words, ...imageNames.filter((name) => name !== undefined)]);
}

function getJaccardSimilarity(first: Set<string>, second: Set<string>): number {
  let sharedCount = 0;
  for (const word of first) if (second.has(word)) sharedCount += 1;
  return sharedCount / (first.size + second.size - sharedCount);
}

/** Compares each question's stem, picture and correct option with those of every earlier one. */
export function checkNearDuplicates(questions: WithFile<SourceQuestion>[]): Problem[] {
  const entries = questions.map((question) => ({ question, words: getWordSet(question) }));
  return entries.flatMap(({ question, words }, index) =>
    entries
      .slice(0, index)
      .filter((earlier) => getJaccardSimilarity(words, earlier.words) > MAX_SIMILARITY)
      .map((earlier) => ({
        file: question.file,
        item: question.id,
        field: 'stem',
        message: `Near-duplicate of ${earlier.question.id}: "${earlier.question.stem}"`,
      })),
  );
}
