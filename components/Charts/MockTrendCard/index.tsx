import { MockHistoryChart, type MockHistoryChartProps } from '@/components/Charts/MockHistoryChart';
import { Card } from '@/components/Layout/Card';
import type { AttemptSummary } from '@/domain/attempts/attempt';
import { CHART_MOCK_COUNT, getTrendAttempts } from '@/domain/attempts/history';

export interface MockTrendCardProps extends Omit<MockHistoryChartProps, 'mocks'> {
  /** Mocks of one kind, newest first. */
  pastMocks: AttemptSummary[];
}

/** Charts the latest scores. Renders nothing until there are two to compare. */
export function MockTrendCard({ pastMocks, ...chartProps }: MockTrendCardProps) {
  const mocks = getTrendAttempts(pastMocks, CHART_MOCK_COUNT);
  if (mocks.length < 2) return null;
  return (
    <Card>
      <MockHistoryChart mocks={mocks} {...chartProps} />
    </Card>
  );
}
