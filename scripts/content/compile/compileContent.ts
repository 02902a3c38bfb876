import type { Scenario } from '@/database/content/contentSchema';
import type { Article, StudyTopic } from '@/domain/content/article';
import {
  CASE_SUBJECT_TITLES,
  type CaseMock,
  type CaseSummary,
  type TopicBank,
} from '@/domain/content/catalogue';
import type { ChecklistStep } from '@/domain/content/checklistStep';
import type { HazardClip } from '@/domain/content/hazardClip';
import type { Picture, Question } from '@/domain/content/question';
import type { RoadSign } from '@/domain/content/roadSign';

import { getHash } from '../hash';
import type { BuiltImage, BuiltImages } from '../images/buildImages';
import type { Content } from '../source/loadContent';
import type * as source from '../source/schemas';
import { countWords, listMarkdownImages, stripMarkdown } from '../source/text';

const READING_WORDS_PER_MINUTE = 200;

/** The content as the app's domain objects, each list in display order. */
export interface CompiledContent {
  banks: TopicBank[];
  cases: CaseSummary[];
  caseMocks: CaseMock[];
  questions: Question[];
  scenarios: Scenario[];
  clips: HazardClip[];
  studyTopics: StudyTopic[];
  guides: Article[];
  checklistSteps: ChecklistStep[];
  roadSigns: RoadSign[];
}

function getImage(images: BuiltImages, imageAsset: string): BuiltImage {
  const image = images.get(imageAsset);
  if (!image) throw new Error(`imageAsset "${imageAsset}" was not built`);
  return image;
}

function compilePicture(images: BuiltImages, imageAsset: string, description: string): Picture {
  return { imageAsset, description, aspectRatio: getImage(images, imageAsset).aspectRatio };
}

function getQuestionHash(question: source.SourceQuestion, images: BuiltImages): string {
  const { stem, imageAsset, options, correctIndex } = question;
  const optionValues = options.map((option) =>
    typeof option === 'string' ? option : getImage(images, option.imageAsset).sourceHash,
  );
  const pictureHash = imageAsset ? getImage(images, imageAsset).sourceHash : null;
  return getHash(JSON.stringify([stem, pictureHash, optionValues, correctIndex]));
}

function compileQuestion(
  question: source.SourceQuestion & { optionNotes?: string[] },
  parent: Pick<Question, 'bankId' | 'caseId'>,
  images: BuiltImages,
): Question {
  const { imageAsset, imageDescription } = question;
  return {
    id: question.id,
    hash: getQuestionHash(question, images),
    ...parent,
    stem: question.stem,
    picture:
      imageAsset && imageDescription ? compilePicture(images, imageAsset, imageDescription) : null,
    options: question.options.map((option) =>
      typeof option === 'string'
        ? option
        : compilePicture(images, option.imageAsset, option.description),
    ),
    correctIndex: question.correctIndex,
    explanation: question.explanation,
    optionNotes: question.optionNotes ?? null,
    source: question.source ?? null,
    studyTopicId: question.studyTopicId,
  };
}

function compileArticle(article: source.SourceGuide, images: BuiltImages): Article {
  const { id, title, summary, body, sources, reviewedOn } = article;
  const imageAspectRatios = Object.fromEntries(
    listMarkdownImages(body).map((name) => [name, getImage(images, name).aspectRatio]),
  );
  return { id, title, summary, body, imageAspectRatios, sources, reviewedOn };
}

function compileStudyTopic(
  topic: source.SourceStudyTopic,
  videos: source.SourceVideo[],
  images: BuiltImages,
): StudyTopic {
  const [video = null] = videos
    .filter(({ topicId }) => topicId === topic.id)
    .map(({ videoAsset, posterAsset, durationMs, captions }) => ({
      videoAsset,
      posterAsset,
      durationMs,
      captions,
    }));
  return {
    ...compileArticle(topic, images),
    linkedBankId: topic.linkedBankId,
    readingMinutes: Math.ceil(countWords(stripMarkdown(topic.body)) / READING_WORDS_PER_MINUTE),
    hasVideo: video !== null,
    video,
  };
}

function compareCases(first: source.SourceCase, second: source.SourceCase): number {
  const subjects = Object.keys(CASE_SUBJECT_TITLES);
  return (
    Number(second.freeTrial) - Number(first.freeTrial) ||
    subjects.indexOf(first.subject) - subjects.indexOf(second.subject) ||
    first.title.localeCompare(second.title, 'en-GB')
  );
}

export function compileContent(content: Content, images: BuiltImages): CompiledContent {
  const cases = [...content.cases].sort(compareCases);
  return {
    banks: content.banks.map(({ id, title, shortTitle, freeTrial, questions }) => ({
      id,
      title,
      shortTitle,
      freeTrial,
      questionCount: questions.length,
    })),
    cases: cases.map(({ id, title, subject, freeTrial, questions }) => ({
      id,
      title,
      subject,
      freeTrial,
      questionCount: questions.length,
    })),
    caseMocks: content.caseMocks.map(({ mockNo, caseIds }) => ({ mockNo, caseIds })),
    questions: [
      ...content.banks.flatMap(({ id, questions }) =>
        questions.map((question) =>
          compileQuestion(question, { bankId: id, caseId: null }, images),
        ),
      ),
      ...cases.flatMap(({ id, questions }) =>
        questions.map((question) =>
          compileQuestion(question, { bankId: null, caseId: id }, images),
        ),
      ),
    ],
    scenarios: cases.map(({ id, scenario }) => ({ id, text: scenario })),
    clips: content.clips.map(({ file, ...clip }) => ({
      ...clip,
      hazardCount: clip.hazards.length,
    })),
    studyTopics: content.studyTopics.map((topic) =>
      compileStudyTopic(topic, content.videos, images),
    ),
    guides: content.guides.map((guide) => compileArticle(guide, images)),
    checklistSteps: content.checklistSteps.map(({ file, ...step }) => ({
      ...step,
      externalUrl: step.externalUrl ?? null,
      linkLabel: step.linkLabel ?? null,
      guideId: step.guideId ?? null,
    })),
    roadSigns: content.signs.map(({ file, ...sign }) => sign),
  };
}
