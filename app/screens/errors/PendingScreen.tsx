import { QueryStatus, type QueryStatusProps } from '@/components/Feedback/QueryStatus';
import { Screen } from '@/components/Layout/Screen';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { ScreenHeader } from '@/components/Layout/ScreenHeader';

import { NotFoundScreen } from './NotFoundScreen';

export interface PendingScreenProps {
  query: QueryStatusProps['query'] & { isSuccess: boolean };
}

/** Stands in for a screen with no data: its query is loading, has failed, or found nothing. */
export function PendingScreen({ query }: PendingScreenProps) {
  if (query.isSuccess) return <NotFoundScreen />;
  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>
        <QueryStatus query={query} />
      </ScreenBody>
    </Screen>
  );
}
