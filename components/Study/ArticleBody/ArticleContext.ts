import { createRequiredContext } from '@/context/createRequiredContext';

interface ArticleContextValue {
  imageAspectRatios: Record<string, number>;
  onOpenLink(url: string): void;
}

export const [ArticleContext, useArticleContext] =
  createRequiredContext<ArticleContextValue>('ArticleContext');
