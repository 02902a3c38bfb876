import type { StudyTopicSummary } from './catalogue';

export interface ArticleSource {
  title: string;
  url?: string;
}

export interface Article {
  id: string;
  title: string;
  summary: string;
  /** Markdown. */
  body: string;
  /** Width divided by height of each image in `body`, by file name. */
  imageAspectRatios: Record<string, number>;
  sources: ArticleSource[];
  /** ISO 8601 date. */
  reviewedOn: string;
}

export interface Caption {
  startMs: number;
  endMs: number;
  text: string;
}

export interface ExplainerVideo {
  videoAsset: string;
  posterAsset: string;
  durationMs: number;
  captions: Caption[];
}

export interface StudyTopic extends Article, StudyTopicSummary {
  video: ExplainerVideo | null;
}

export type GuideSummary = Pick<Article, 'id' | 'title' | 'summary'>;
