import { randomUUID } from 'node:crypto';

import type { ModuleId } from '@/domain/access/access';
import type { PaymentStatus } from '@/domain/purchases/order';
import { compactReference } from '@/domain/purchases/paymentReference';
import { ApiError, type ApiErrorCode } from '@/services/api/apiError';
import type { Payment, PurchaseApi } from '@/services/billing/purchaseApi';

const MAX_DEVICE_COUNT = 5;

export interface FakeOrder {
  paymentId: string;
  reference: string;
  module: ModuleId;
  status: PaymentStatus;
  userId: string | null;
  deviceIds: Set<string>;
}

export interface FakeBuyer {
  deviceId: string;
  getToken(): string | null;
}

/** The purchase endpoints in memory, for tests that need a fake clock. A token is its user's id. */
export function createFakePurchaseServer() {
  const server = {
    /** Oldest first. Set an order's `status` in place of the provider's webhook. */
    orders: [] as FakeOrder[],
    requestCount: 0,
    /** While set, every request fails with this code. */
    errorCode: null as ApiErrorCode | null,
    connect,
  };

  function acceptRequest(): void {
    server.requestCount++;
    if (server.errorCode) throw new ApiError(server.errorCode, 'Set by the test');
  }

  function createOrder(module: ModuleId, buyer: FakeBuyer): FakeOrder {
    const order: FakeOrder = {
      paymentId: randomUUID(),
      reference: `7K2M-9QXD-4TBW-${String(server.orders.length).padStart(4, '0')}`,
      module,
      status: 'pending',
      userId: buyer.getToken(),
      deviceIds: new Set([buyer.deviceId]),
    };
    server.orders.push(order);
    return order;
  }

  function connect(buyer: FakeBuyer): PurchaseApi {
    const isHeld = (order: FakeOrder, references: string[]) =>
      (order.userId !== null && order.userId === buyer.getToken()) ||
      (references.includes(order.reference) && order.deviceIds.has(buyer.deviceId));

    function restoreOrder(input: string, token: string | null) {
      const order = server.orders.find(
        ({ reference }) => compactReference(reference) === compactReference(input),
      );
      if (!order) return { status: 'unknownReference' } as const;
      if (order.deviceIds.size >= MAX_DEVICE_COUNT && !order.deviceIds.has(buyer.deviceId)) {
        return { status: 'deviceLimitReached' } as const;
      }
      order.deviceIds.add(buyer.deviceId);
      order.userId ??= token;
      return {
        status: 'found',
        reference: order.reference,
        payment: convertToPayment(order, true),
        belongsToOtherAccount: token !== null && order.userId !== token,
      } as const;
    }

    return {
      async getPrices() {
        acceptRequest();
        return { currency: 'GBP', module1Pence: 799, module2Pence: 599 };
      },
      async startCheckout(module, references) {
        acceptRequest();
        const orders = server.orders.filter(
          (order) => order.module === module && isHeld(order, references),
        );
        if (orders.some(({ status }) => status === 'paid')) {
          throw new ApiError('already_owned', `Module ${module} is already owned`);
        }
        const { paymentId, reference } =
          orders.find(({ status }) => status === 'pending') ?? createOrder(module, buyer);
        return { url: `https://provider.example/?order_id=${paymentId}`, paymentId, reference };
      },
      async getPayments(references, paymentIds) {
        acceptRequest();
        if (paymentIds.some((id) => id.startsWith('fake-'))) {
          throw new ApiError('invalid_request', 'x-payment-ids: Expected a lower-case UUID');
        }
        return server.orders
          .filter((order) => isHeld(order, references) || paymentIds.includes(order.paymentId))
          .map((order) => convertToPayment(order, isHeld(order, references)));
      },
      async restore(references) {
        acceptRequest();
        return references.map((reference) => restoreOrder(reference, buyer.getToken()));
      },
      async link(references, token) {
        acceptRequest();
        references.forEach((reference) => restoreOrder(reference, token));
      },
    };
  }

  return server;
}

function convertToPayment({ paymentId, module, status }: FakeOrder, isHeld: boolean): Payment {
  return { paymentId, module, status, grantsAccess: isHeld && status === 'paid', paidAt: null };
}

export type FakePurchaseServer = ReturnType<typeof createFakePurchaseServer>;
