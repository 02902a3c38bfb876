import { Badge } from '@/components/Indicators/Badge';
import { ListRow } from '@/components/List/ListRow';
import { getBankIcon } from '@/components/Quiz/topicIcons';
import { useContent } from '@/context/StorageContext';
import { describeItem, getItemTitle } from '@/domain/plan/planText';
import type { PlanItem } from '@/domain/plan/planTypes';

import { TASK_ICONS } from '../planIcons';

export interface PlanItemRowProps {
  item: PlanItem;
  onOpen(item: PlanItem): void;
}

export function PlanItemRow({ item, onOpen }: PlanItemRowProps) {
  const content = useContent();
  const text = { title: getItemTitle(item), subtitle: describeItem(item, content) };

  if (item.remainingTasks.length === 0) {
    return (
      <ListRow
        {...text}
        icon="check"
        iconTone="success"
        trailing={<Badge label="Done" tone="success" />}
      />
    );
  }
  const icon = item.bankId ? getBankIcon(item.bankId) : TASK_ICONS[item.kind];
  return <ListRow {...text} icon={icon} onPress={() => onOpen(item)} />;
}
