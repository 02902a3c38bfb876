import type { ScreenProps } from '@/app/navigation/stack';
import { Screen } from '@/components/Layout/Screen';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { ScreenHeader } from '@/components/Layout/ScreenHeader';
import { ArticleBody } from '@/components/Study/ArticleBody';
import { ArticleHeading } from '@/components/Study/ArticleHeading';
import { ArticleSources } from '@/components/Study/ArticleSources';
import { useContentQuery } from '@/hooks/data/useContentQuery';
import { useOpenExternalLink } from '@/hooks/useOpenExternalLink';

import { PendingScreen } from '../errors/PendingScreen';

export function GuideScreen({ route }: ScreenProps<'Guide'>) {
  const { guideId } = route.params;
  const query = useContentQuery(['guide', guideId], (content) => content.getGuide(guideId));
  const openLink = useOpenExternalLink();
  const guide = query.data;
  if (!guide) return <PendingScreen query={query} />;

  return (
    <Screen>
      <ScreenHeader title="Guide" />
      <ScreenBody>
        <ArticleHeading article={guide} />
        <ArticleBody article={guide} onOpenLink={openLink} />
        <ArticleSources article={guide} onOpenLink={openLink} />
      </ScreenBody>
    </Screen>
  );
}
