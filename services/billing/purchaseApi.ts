import type { BillingFailure } from './billing';
import type { ApiClient } from '../api/apiClient';
import { hasErrorCode } from '../api/apiError';
import type { ApiSchemas } from '../api/apiTypes';

export type Payment = ApiSchemas['Payment'];

/** Each call rejects with an `ApiError`, and carries the account's token when signed in. */
export interface PurchaseApi {
  getPrices(): Promise<ApiSchemas['Prices']>;
  startCheckout(module: Payment['module'], references: string[]): Promise<ApiSchemas['Checkout']>;
  getPayments(references: string[], paymentIds: string[]): Promise<Payment[]>;
  /** Registers `references` on this device. When signed in, it also links them to the account. */
  restore(references: string[]): Promise<ApiSchemas['RestoreResult'][]>;
  /** Links `references` to the account of `token`, even if the session has changed since. */
  link(references: string[], token: string): Promise<void>;
}

export function createPurchaseApi(api: ApiClient, getDeviceId: () => Promise<string>): PurchaseApi {
  async function postRestore(references: string[], token?: string) {
    const body = { deviceId: await getDeviceId(), references };
    return (await api.request('post', '/restore', { body, token, replyField: 'results' })).results;
  }

  return {
    getPrices: () => api.request('get', '/prices', { replyField: 'module1Pence' }),

    async startCheckout(module, references) {
      const body = { module, references, deviceId: await getDeviceId() };
      return retrySignedOut(() =>
        api.request('post', '/checkout', { body, replyField: 'reference' }),
      );
    },

    async getPayments(references, paymentIds) {
      const headers = {
        ...(references.length > 0 && {
          'x-device-id': await getDeviceId(),
          'x-payment-references': references.join(','),
        }),
        ...(paymentIds.length > 0 && { 'x-payment-ids': paymentIds.join(',') }),
      };
      const { payments } = await retrySignedOut(() =>
        api.request('get', '/entitlement', { headers, replyField: 'payments' }),
      );
      return payments;
    },

    restore: (references) => retrySignedOut(() => postRestore(references)),

    async link(references, token) {
      await postRestore(references, token);
    },
  };
}

/** Purchases need no account. A refused token ends the session, so the retry carries none. */
async function retrySignedOut<Reply>(sendRequest: () => Promise<Reply>): Promise<Reply> {
  try {
    return await sendRequest();
  } catch (error) {
    if (!hasErrorCode(error, 'unauthorized')) throw error;
    return sendRequest();
  }
}

export function convertToFailure(error: unknown): BillingFailure {
  return { status: hasErrorCode(error, 'offline') ? 'offline' : 'unavailable' };
}
