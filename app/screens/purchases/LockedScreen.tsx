import { ActionButton } from '@/components/Buttons/ActionButton';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { Screen } from '@/components/Layout/Screen';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { ScreenHeader } from '@/components/Layout/ScreenHeader';
import { useOpenPurchaseSheet } from '@/context/PurchaseSheetContext';
import { useContent } from '@/context/StorageContext';
import type { ModuleId } from '@/domain/access/access';
import { describeModule } from '@/domain/access/moduleDescription';

export interface LockedScreenProps {
  title: string;
  moduleId: ModuleId;
  /** For a screen that checks access once, when it loads. */
  onUnlocked?(): void;
}

/** Shown in place of a locked screen that a link has opened directly. */
export function LockedScreen({ title, moduleId, onUnlocked }: LockedScreenProps) {
  const openPurchaseSheet = useOpenPurchaseSheet();
  const { name, summary } = describeModule(moduleId, useContent());
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenBody>
        <EmptyState icon="lock" title={`This is part of ${name}`} message={summary}>
          <ActionButton
            label={`Unlock ${name}`}
            onPress={() => openPurchaseSheet(moduleId, onUnlocked)}
          />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
