import { Badge } from '@/components/Indicators/Badge';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';

import { useModuleEntries } from './useModuleEntries';

export function ModuleList() {
  const modules = useModuleEntries();
  return (
    <>
      <SectionHeader title="Your modules" />
      <RowGroup>
        {modules.map(({ name, summary, icon, isOwned, openModule }) => (
          <ListRow
            key={name}
            icon={icon}
            title={name}
            subtitle={summary}
            trailing={isOwned && <Badge icon="check" label="Unlocked" />}
            isLocked={!isOwned}
            onPress={openModule}
          />
        ))}
      </RowGroup>
    </>
  );
}
