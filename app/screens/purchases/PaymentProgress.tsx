import { ActionButton } from '@/components/Buttons/ActionButton';
import { TextButton } from '@/components/Buttons/TextButton';
import { PurchaseStatus, type PurchaseStatusProps } from '@/components/Purchases/PurchaseStatus';

import { GRANT_FAILED_MESSAGE, PENDING_MESSAGE } from './purchaseNotices';

const STAGES = {
  confirming: {
    title: 'Confirming your payment',
    message: "This usually takes a few seconds. If you close this, we'll keep checking.",
  },
  waiting: {
    title: 'Checking for your payment',
    message: "If you've paid, there's nothing more to do. If you close this, we'll keep checking.",
  },
  pending: {
    icon: 'clock',
    tone: 'warning',
    title: PENDING_MESSAGE,
    message:
      "If you've paid, there's no need to pay again. We'll check each time you open the app.",
  },
  grantFailed: {
    icon: 'alert-circle',
    tone: 'danger',
    title: 'Nearly there',
    message: GRANT_FAILED_MESSAGE,
  },
} satisfies Record<string, PurchaseStatusProps>;

type PaymentStage = keyof typeof STAGES;

export function isPaymentStage(status: string): status is PaymentStage {
  return status in STAGES;
}

export interface PaymentProgressProps {
  stage: PaymentStage;
  isOpening: boolean;
  /** Reopens the same order, or unlocks the module where that order has been paid. */
  onReopenCheckout(): void;
  onClose(): void;
}

export function PaymentProgress(props: PaymentProgressProps) {
  const { stage, isOpening, onReopenCheckout, onClose } = props;
  return (
    <>
      <PurchaseStatus {...STAGES[stage]} />
      {stage === 'grantFailed' ? (
        <ActionButton label="Try again" busy={isOpening} onPress={onReopenCheckout} />
      ) : (
        <ActionButton
          label="Carry on revising"
          variant={stage === 'pending' ? 'primary' : 'secondary'}
          onPress={onClose}
        />
      )}
      {stage === 'waiting' && (
        <TextButton
          label="Not paid yet? Go back to checkout"
          isCentered
          disabled={isOpening}
          onPress={onReopenCheckout}
        />
      )}
    </>
  );
}
