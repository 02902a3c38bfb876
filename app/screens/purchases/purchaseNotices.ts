import type { NoticeProps } from '@/components/Feedback/Notice';
import { OFFLINE_MESSAGE } from '@/hooks/toasts';

export const PENDING_MESSAGE = "We'll unlock as soon as payment confirms";

export const GRANT_FAILED_MESSAGE =
  "Your payment is confirmed, but we couldn't save it on this device. Free up some storage and try again. You won't be charged twice.";

export const CONNECTION_NOTICES = {
  offline: { tone: 'warning', icon: 'wifi-off', message: OFFLINE_MESSAGE },
  unavailable: {
    tone: 'warning',
    icon: 'alert-triangle',
    message: "Purchases aren't available right now. Please try again later.",
  },
} satisfies Record<string, NoticeProps>;

export const PURCHASE_NOTICES = {
  ...CONNECTION_NOTICES,
  cancelled: { tone: 'neutral', icon: 'x-circle', message: 'Purchase not completed' },
  failed: {
    tone: 'danger',
    icon: 'alert-circle',
    message: "Purchase not completed. The payment didn't go through, so you can try again.",
  },
  noBrowser: {
    tone: 'danger',
    icon: 'alert-circle',
    message: "We couldn't open the checkout. Check that this device has a web browser.",
  },
  storageFailed: {
    tone: 'danger',
    icon: 'alert-circle',
    message:
      "We couldn't save your order, so nothing was charged. Free up some storage and try again.",
  },
} satisfies Record<string, NoticeProps>;

export type PurchaseProblem = keyof typeof PURCHASE_NOTICES;

export function isPurchaseProblem(status: string): status is PurchaseProblem {
  return status in PURCHASE_NOTICES;
}

export const OPEN_ORDER_NOTICE: NoticeProps = {
  icon: 'clock',
  message: `Already paid? ${PENDING_MESSAGE}, so there's no need to pay again.`,
};
