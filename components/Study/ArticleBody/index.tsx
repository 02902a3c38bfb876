import Markdown, { MarkdownIt } from 'react-native-markdown-display';

import type { Article } from '@/domain/content/article';

import { ArticleContext } from './ArticleContext';
import { MARKDOWN_RULES } from './markdownRules';

const markdownParser = MarkdownIt();

export interface ArticleBodyProps {
  article: Pick<Article, 'body' | 'imageAspectRatios'>;
  onOpenLink(url: string): void;
}

/**
 * `Markdown` gives its elements new keys on every render, so its props are kept constant and
 * whatever varies reaches the elements through context.
 */
export function ArticleBody({ article, onOpenLink }: ArticleBodyProps) {
  return (
    <ArticleContext value={{ imageAspectRatios: article.imageAspectRatios, onOpenLink }}>
      <Markdown rules={MARKDOWN_RULES} markdownit={markdownParser}>
        {article.body}
      </Markdown>
    </ArticleContext>
  );
}
