import { Badge } from '@/components/Indicators/Badge';
import { Sheet } from '@/components/Sheets/Sheet';
import { useSession } from '@/context/SessionContext';
import { useContent } from '@/context/StorageContext';
import type { ModuleId } from '@/domain/access/access';
import { describeModule } from '@/domain/access/moduleDescription';
import { isAwaitingPayment } from '@/domain/purchases/order';
import { useAccess } from '@/hooks/data/useAccess';
import { useCheckout } from '@/hooks/purchases/useCheckout';
import { useOrders } from '@/hooks/purchases/usePurchases';

import { isPaymentStage, PaymentProgress } from './PaymentProgress';
import { isPurchaseProblem } from './purchaseNotices';
import { PurchaseOffer } from './PurchaseOffer';
import { PurchaseSuccess } from './PurchaseSuccess';

export interface PurchaseSheetProps {
  moduleId: ModuleId;
  onContinue(): void;
  onNavigate(screen: 'RestorePurchases' | 'SignIn'): void;
  onClose(): void;
}

export function PurchaseSheet({ moduleId, onContinue, onNavigate, onClose }: PurchaseSheetProps) {
  const { name } = describeModule(moduleId, useContent());
  const isOwned = useAccess().ownedModules.includes(moduleId);
  const session = useSession();
  const orders = useOrders().filter((order) => order.module === moduleId);
  const { status, isOpening, openCheckout } = useCheckout(moduleId);

  const isUnlocked = isOwned || status === 'paid';
  const stage = isPaymentStage(status) ? status : null;

  function renderContent() {
    if (isUnlocked) {
      return (
        <PurchaseSuccess
          moduleId={moduleId}
          order={orders.find((order) => order.status === 'paid')}
          isSignedIn={session.status === 'signedIn'}
          onContinue={onContinue}
          onSignIn={() => onNavigate('SignIn')}
        />
      );
    }
    if (stage) {
      return (
        <PaymentProgress
          stage={stage}
          isOpening={isOpening}
          onReopenCheckout={openCheckout}
          onClose={onClose}
        />
      );
    }
    return (
      <PurchaseOffer
        moduleId={moduleId}
        hasOpenOrder={orders.some(isAwaitingPayment)}
        problem={isPurchaseProblem(status) ? status : null}
        isOpening={isOpening}
        onBuy={openCheckout}
        onRestore={() => onNavigate('RestorePurchases')}
      />
    );
  }

  return (
    <Sheet
      title={`Unlock ${name}`}
      header={<Badge label={name} />}
      pageKey={isUnlocked ? 'unlocked' : (stage ?? 'offer')}
      onClose={onClose}
    >
      {renderContent()}
    </Sheet>
  );
}
