import { ReferenceTicket } from '@/components/Purchases/ReferenceTicket';
import type { Order } from '@/domain/purchases/order';
import { useReferenceSaving } from '@/hooks/purchases/useReferenceSaving';

export interface OrderReferenceProps {
  label: string;
  order: Order;
}

export function OrderReference({ label, order }: OrderReferenceProps) {
  const { isCopied, errorMessage, copyReference, shareReference } = useReferenceSaving(order);
  return (
    <ReferenceTicket
      label={label}
      reference={order.reference}
      isCopied={isCopied}
      errorMessage={errorMessage}
      onCopy={copyReference}
      onShare={shareReference}
    />
  );
}
