import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { CoverageLegend } from '@/components/Charts/CoverageRow';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { useOpenPurchaseSheet } from '@/context/PurchaseSheetContext';
import type { ModuleId } from '@/domain/access/access';
import { useAccess } from '@/hooks/data/useAccess';

export interface CoverageSectionProps {
  title: string;
  note: string;
  /** Until this module is owned, a row titled `lockedTitle` offers it. */
  moduleId: ModuleId;
  lockedTitle: string;
  /** `CoverageRow`s. */
  children: ReactNode;
}

export function CoverageSection({
  title,
  note,
  moduleId,
  lockedTitle,
  children,
}: CoverageSectionProps) {
  const isOwned = useAccess().ownedModules.includes(moduleId);
  const openPurchaseSheet = useOpenPurchaseSheet();
  return (
    <>
      <SectionHeader title={title} trailing={<CoverageLegend />} />
      <RowGroup>
        {children}
        {!isOwned && (
          <ListRow
            icon="layers"
            title={lockedTitle}
            subtitle={`Part of Module ${moduleId}`}
            isLocked
            onPress={() => openPurchaseSheet(moduleId)}
          />
        )}
      </RowGroup>
      <AppText variant="secondary" color="textMuted">
        {note}
      </AppText>
    </>
  );
}
