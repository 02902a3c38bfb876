import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';

import { PurchaseSheetContext, type OpenPurchaseSheet } from '@/context/PurchaseSheetContext';
import type { ModuleId } from '@/domain/access/access';
import { usePurchaseRecheck } from '@/hooks/purchases/usePurchaseRecheck';

import { PurchaseSheet } from './PurchaseSheet';

interface Offer {
  moduleId: ModuleId;
  onUnlocked?(): void;
}

export function PurchaseSheetProvider({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const [offer, setOffer] = useState<Offer | null>(null);
  const openPurchaseSheet = useCallback<OpenPurchaseSheet>(
    (moduleId, onUnlocked) => setOffer({ moduleId, onUnlocked }),
    [],
  );
  usePurchaseRecheck(offer?.moduleId);

  return (
    <PurchaseSheetContext value={openPurchaseSheet}>
      {children}
      {offer && (
        <PurchaseSheet
          key={offer.moduleId}
          moduleId={offer.moduleId}
          onContinue={() => {
            setOffer(null);
            offer.onUnlocked?.();
          }}
          onNavigate={(screen) => {
            setOffer(null);
            navigation.navigate(screen);
          }}
          onClose={() => setOffer(null)}
        />
      )}
    </PurchaseSheetContext>
  );
}
