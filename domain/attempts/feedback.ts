import { getOptionLetter, type Question } from '../content/question';
import { splitSentences } from '../speech/sentences';

export interface OptionNote {
  optionIndex: number;
  text: string;
}

export interface Feedback {
  outcome: 'right' | 'wrong' | 'unanswered';
  verdict: string;
  sentences: string[];
  chosenNote: OptionNote | null;
  otherNotes: OptionNote[];
}

export function getFeedback(question: Question, chosenIndex: number | null): Feedback {
  const notes = (question.optionNotes ?? []).map((note, optionIndex) => ({
    optionIndex,
    // The note's heading already says that the option is right.
    text: note.replace(/^Right\.\s+/, ''),
  }));
  return {
    outcome: getOutcome(question, chosenIndex),
    verdict: getVerdict(question, chosenIndex),
    sentences: splitSentences(question.explanation),
    chosenNote: notes.find((note) => note.optionIndex === chosenIndex) ?? null,
    otherNotes: notes.filter((note) => note.optionIndex !== chosenIndex),
  };
}

function getVerdict({ correctIndex }: Question, chosenIndex: number | null): string {
  if (chosenIndex === correctIndex) return 'Correct';
  const answer = `The answer is ${getOptionLetter(correctIndex)}`;
  return chosenIndex === null ? answer : `Not quite. ${answer}`;
}

function getOutcome({ correctIndex }: Question, chosenIndex: number | null): Feedback['outcome'] {
  if (chosenIndex === null) return 'unanswered';
  return chosenIndex === correctIndex ? 'right' : 'wrong';
}
