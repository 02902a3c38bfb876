import { useEffect, useEffectEvent } from 'react';

import { AppText } from '@/components/AppText';
import { ActionButton } from '@/components/Buttons/ActionButton';
import { TextButton } from '@/components/Buttons/TextButton';
import { PurchaseStatus } from '@/components/Purchases/PurchaseStatus';
import { useContent } from '@/context/StorageContext';
import type { ModuleId } from '@/domain/access/access';
import { describeModule } from '@/domain/access/moduleDescription';
import type { Order } from '@/domain/purchases/order';
import { useHaptics } from '@/hooks/useHaptics';

import { OrderReference } from './OrderReference';

export interface PurchaseSuccessProps {
  moduleId: ModuleId;
  /** The paid order, where this device holds its reference. */
  order?: Order;
  isSignedIn: boolean;
  onContinue(): void;
  onSignIn(): void;
}

export function PurchaseSuccess(props: PurchaseSuccessProps) {
  const { moduleId, order, isSignedIn, onContinue, onSignIn } = props;
  const { name, summary } = describeModule(moduleId, useContent());
  const playHaptic = useEffectEvent(useHaptics());
  useEffect(() => playHaptic('success'), []);

  const isReferenceNeeded = order !== undefined && !(isSignedIn && order.isLinked);
  return (
    <>
      <PurchaseStatus
        icon="unlock"
        tone="success"
        title={`${name} is unlocked`}
        message={
          isReferenceNeeded
            ? `Save your payment reference${isSignedIn ? '' : ' or sign in'}, so you keep your purchase if you change phone.`
            : summary
        }
      />
      {isReferenceNeeded && (
        <>
          <OrderReference label="Your payment reference" order={order} />
          <AppText variant="secondary" color="textMuted" align="center">
            Find it again in More, under Restore purchases.
          </AppText>
        </>
      )}
      <ActionButton label="Continue" onPress={onContinue} />
      {isReferenceNeeded && !isSignedIn && (
        <TextButton
          label="Sign in or create an account"
          size="large"
          isCentered
          onPress={onSignIn}
        />
      )}
    </>
  );
}
