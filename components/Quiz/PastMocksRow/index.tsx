import { ListRow } from '@/components/List/ListRow';
import type { AttemptSummary } from '@/domain/attempts/attempt';

export interface PastMocksRowProps {
  lastMock: AttemptSummary;
  mockCount: number;
  onPress(): void;
}

export function PastMocksRow({ lastMock, mockCount, onPress }: PastMocksRowProps) {
  return (
    <ListRow
      icon="award"
      title="Past mocks"
      subtitle={`${mockCount} taken · Last ${lastMock.score}/${lastMock.maxScore}`}
      onPress={onPress}
    />
  );
}
