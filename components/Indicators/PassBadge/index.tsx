import { Badge } from '@/components/Indicators/Badge';

export function PassBadge({ passed }: { passed: boolean }) {
  return <Badge label={passed ? 'Pass' : 'Fail'} tone={passed ? 'success' : 'danger'} />;
}
