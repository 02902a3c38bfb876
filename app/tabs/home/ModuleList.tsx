import { useNavigation } from '@react-navigation/native';

import { Badge } from '@/components/Indicators/Badge';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { useOpenPurchaseSheet } from '@/context/PurchaseSheetContext';
import { useContent } from '@/context/StorageContext';
import { describeModule } from '@/domain/access/moduleDescription';
import { useAccess } from '@/hooks/data/useAccess';

const MODULES = [
  { moduleId: 1, icon: 'check-square', tab: 'Theory' },
  { moduleId: 2, icon: 'clipboard', tab: 'CaseStudies' },
] as const;

export function ModuleList() {
  const navigation = useNavigation();
  const content = useContent();
  const { ownedModules } = useAccess();
  const openPurchaseSheet = useOpenPurchaseSheet();

  return (
    <>
      <SectionHeader title="Your modules" />
      <RowGroup>
        {MODULES.map(({ moduleId, icon, tab }) => {
          const { name, summary } = describeModule(moduleId, content);
          const isOwned = ownedModules.includes(moduleId);
          const openTab = () => navigation.navigate('Tabs', { screen: tab });
          return (
            <ListRow
              key={moduleId}
              icon={icon}
              title={name}
              subtitle={summary}
              trailing={isOwned && <Badge icon="check" label="Unlocked" />}
              isLocked={!isOwned}
              onPress={isOwned ? openTab : () => openPurchaseSheet(moduleId, openTab)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
