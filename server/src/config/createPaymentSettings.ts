import type { PaymentSettings } from '../purchases/paymentSettings.ts';
import type { ServerEnvironment } from './environment.ts';

/** Returns null when no payment provider is configured. */
export function createPaymentSettings(environment: ServerEnvironment): PaymentSettings | null {
  const {
    PUBLIC_URL: publicUrl,
    CHECKOUT_URL: checkoutUrl,
    PAYMENT_WEBHOOK_SECRET: webhookSecret,
    MODULE_1_PRICE_PENCE: module1Price,
    MODULE_2_PRICE_PENCE: module2Price,
  } = environment;
  if (!publicUrl || !checkoutUrl || !webhookSecret || !module1Price || !module2Price) return null;
  return {
    pricesInPence: { 1: module1Price, 2: module2Price },
    webhookSecret,
    getUrls: () => ({ publicUrl, checkoutUrl }),
  };
}
