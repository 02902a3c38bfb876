import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Card } from '@/components/Layout/Card';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { ExternalLink } from '@/components/Study/ExternalLink';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import type { Article } from '@/domain/content/article';
import { formatDate } from '@/domain/text/dateFormatting';

export interface ArticleSourcesProps {
  article: Pick<Article, 'sources' | 'reviewedOn'>;
  onOpenLink(url: string): void;
}

export function ArticleSources({ article, onOpenLink }: ArticleSourcesProps) {
  return (
    <>
      <SectionHeader
        title="Sources"
        trailing={`Reviewed ${formatDate(parseISO(article.reviewedOn))}`}
      />
      <Card style={styles.card}>
        {article.sources.map(({ title, url }) =>
          url ? (
            <ExternalLink key={title} label={title} onPress={() => onOpenLink(url)} />
          ) : (
            <View key={title} style={styles.printedSource}>
              <Icon name="book" size={16} color="textMuted" />
              <AppText variant="secondary" color="textMuted" style={styles.title}>
                {title}
              </AppText>
            </View>
          ),
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.sm },
  printedSource: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
