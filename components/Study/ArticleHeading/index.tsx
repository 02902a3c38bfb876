import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/layout';
import type { Article } from '@/domain/content/article';

export interface ArticleHeadingProps {
  article: Pick<Article, 'title' | 'summary'>;
  /** Badges. */
  children?: ReactNode;
}

export function ArticleHeading({ article, children }: ArticleHeadingProps) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title">
        {article.title}
      </AppText>
      <AppText color="textMuted">{article.summary}</AppText>
      {children && <View style={styles.badges}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, marginBottom: SPACING.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
});
