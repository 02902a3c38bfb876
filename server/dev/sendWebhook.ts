import { randomUUID } from 'node:crypto';

import { Webhook } from 'standardwebhooks';

import type { PaymentEvent } from '../src/purchases/contract.ts';

export function createWebhookHeaders(
  secret: string,
  body: string,
  { webhookId = `msg_${randomUUID()}`, sentAt = new Date() } = {},
): Record<string, string> {
  return {
    'content-type': 'application/json',
    'webhook-id': webhookId,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(webhookId, sentAt, body),
  };
}

/** Posts a signed event to the API on this machine's `port`, as a provider would. */
export async function sendWebhook(port: number, secret: string, event: PaymentEvent) {
  const body = JSON.stringify(event);
  const response = await fetch(`http://127.0.0.1:${port}/webhooks/payment`, {
    method: 'POST',
    headers: createWebhookHeaders(secret, body),
    body,
  });
  const responseText = await response.text();
  if (!response.ok) throw new Error(`The webhook answered ${response.status}: ${responseText}`);
}
