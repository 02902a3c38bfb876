import { useCallback, useState, type ReactNode } from 'react';

import { PurchaseSheetContext, type OpenPurchaseSheet } from '@/context/PurchaseSheetContext';
import type { ModuleId } from '@/domain/access/access';

import { PurchaseSheet } from './PurchaseSheet';

interface Offer {
  moduleId: ModuleId;
  onUnlocked?(): void;
}

export function PurchaseSheetProvider({ children }: { children: ReactNode }) {
  const [offer, setOffer] = useState<Offer | null>(null);
  const openPurchaseSheet = useCallback<OpenPurchaseSheet>(
    (moduleId, onUnlocked) => setOffer({ moduleId, onUnlocked }),
    [],
  );

  function handleUnlocked() {
    setOffer(null);
    offer?.onUnlocked?.();
  }

  return (
    <PurchaseSheetContext value={openPurchaseSheet}>
      {children}
      {offer && (
        <PurchaseSheet
          moduleId={offer.moduleId}
          onUnlocked={handleUnlocked}
          onClose={() => setOffer(null)}
        />
      )}
    </PurchaseSheetContext>
  );
}
