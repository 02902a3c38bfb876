import { useNavigation } from '@react-navigation/native';

import { useOpenPurchaseSheet } from '@/context/PurchaseSheetContext';
import { useContent } from '@/context/StorageContext';
import { describeModule } from '@/domain/access/moduleDescription';
import { useAccess } from '@/hooks/data/useAccess';

const MODULES = [
  { moduleId: 1, icon: 'check-square', tab: 'Theory' },
  { moduleId: 2, icon: 'clipboard', tab: 'CaseStudies' },
] as const;

/** Both modules. `openModule` opens the tab of an owned module, or else the Purchase sheet. */
export function useModuleEntries() {
  const navigation = useNavigation();
  const content = useContent();
  const { ownedModules } = useAccess();
  const openPurchaseSheet = useOpenPurchaseSheet();

  return MODULES.map(({ moduleId, icon, tab }) => {
    const { name, summary } = describeModule(moduleId, content);
    const isOwned = ownedModules.includes(moduleId);
    const openTab = () => navigation.navigate('Tabs', { screen: tab });
    const openModule = isOwned ? openTab : () => openPurchaseSheet(moduleId, openTab);
    return { name, summary, icon, isOwned, openModule };
  });
}
