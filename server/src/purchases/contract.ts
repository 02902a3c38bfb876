import { z } from 'zod';

import { identifierSchema, timestampSchema, uuidSchema } from '../http/validation.ts';

export const CURRENCY = 'GBP';
const MAX_LIST_LENGTH = 50;
const MAX_REFERENCE_INPUT_LENGTH = 64;

const moduleSchema = z.union([z.literal(1), z.literal(2)]).meta({ id: 'Module' });
const referencesSchema = z.array(z.string().max(MAX_REFERENCE_INPUT_LENGTH)).max(MAX_LIST_LENGTH);

function createListHeaderSchema(listSchema: z.ZodType<string[], string[]>, itemName: string) {
  return z
    .string()
    .transform((header) => header.split(',').flatMap((item) => item.trim() || []))
    .pipe(listSchema)
    .optional()
    .describe(`At most ${MAX_LIST_LENGTH} ${itemName}, separated by commas.`);
}

export const pricesSchema = z
  .object({
    currency: z.literal(CURRENCY),
    module1Pence: z.int().positive(),
    module2Pence: z.int().positive(),
  })
  .meta({ id: 'Prices' });

export const checkoutRequestSchema = z
  .object({
    module: moduleSchema,
    deviceId: uuidSchema,
    references: referencesSchema.optional().describe('The references stored on the device.'),
  })
  .meta({ id: 'CheckoutRequest' });

export const checkoutSchema = z
  .object({
    url: z.string().describe("The provider's checkout page for this order."),
    paymentId: uuidSchema,
    reference: z.string().describe('Secret. Store it before opening `url`.'),
  })
  .meta({ id: 'Checkout' });

const paymentStatusSchema = z
  .enum(['pending', 'paid', 'failed', 'refunded'])
  .meta({ id: 'PaymentStatus' });

const paymentSchema = z
  .object({
    paymentId: uuidSchema,
    module: moduleSchema,
    status: paymentStatusSchema,
    grantsAccess: z
      .boolean()
      .describe('Paid, and held through the account or a reference, not a payment id alone.'),
    paidAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Payment' });

export const entitlementHeadersSchema = z.object({
  'x-device-id': uuidSchema.optional().describe('Required with x-payment-references.'),
  'x-payment-references': createListHeaderSchema(referencesSchema, 'payment references'),
  'x-payment-ids': createListHeaderSchema(z.array(uuidSchema).max(MAX_LIST_LENGTH), 'payment ids'),
});

export const entitlementSchema = z
  .object({
    module1: z.boolean(),
    module2: z.boolean(),
    status: z
      .enum(['paid', 'pending', 'failed', 'none'])
      .describe('Of the newest payment. A refund reads `failed`; no payment reads `none`.'),
    payments: z.array(paymentSchema).describe('Newest first.'),
  })
  .meta({ id: 'Entitlement' });

export const restoreRequestSchema = z
  .object({
    deviceId: uuidSchema,
    references: referencesSchema.describe('Stored or typed, in any letter case or spacing.'),
  })
  .meta({ id: 'RestoreRequest' });

const restoreResultSchema = z
  .union([
    z.object({
      status: z.literal('found'),
      reference: z.string().describe('The canonical spelling, to store and show.'),
      payment: paymentSchema,
      belongsToOtherAccount: z
        .boolean()
        .describe('The request is signed in, and the reference is linked to another account.'),
    }),
    z.object({ status: z.literal('unknownReference') }),
    z.object({ status: z.literal('deviceLimitReached') }),
  ])
  .meta({ id: 'RestoreResult' });

export const restoreResponseSchema = z
  .object({
    results: z.array(restoreResultSchema).describe('One result per reference, in request order.'),
    entitlement: entitlementSchema,
  })
  .meta({ id: 'RestoreResponse' });

export const returnQuerySchema = z.object({
  outcome: z.string().optional().describe('paid, failed, cancelled or pending (the default).'),
});

export const webhookHeadersSchema = z.object({
  'webhook-id': identifierSchema.min(1),
  'webhook-timestamp': z.string(),
  'webhook-signature': z.string(),
});

export const paymentEventSchema = z
  .object({
    type: z.enum(['payment.paid', 'payment.failed', 'payment.refunded']),
    data: z.object({
      orderId: uuidSchema.describe("The checkout URL's `order_id`."),
      providerPaymentId: identifierSchema.min(1).describe('A refund repeats that of its payment.'),
      amountPence: z.int32().min(0),
      currency: z.string().regex(/^[A-Z]{3}$/, 'Expected an ISO 4217 code'),
    }),
  })
  .meta({ id: 'PaymentEvent' });

export const webhookResponseSchema = z
  .object({ result: z.enum(['recorded', 'duplicate', 'amountMismatch']) })
  .meta({ id: 'WebhookResponse' });

export type ModuleNumber = z.infer<typeof moduleSchema>;
export type Prices = z.infer<typeof pricesSchema>;
export type Checkout = z.infer<typeof checkoutSchema>;
export type PaymentStatus = z.infer<typeof paymentStatusSchema>;
export type Payment = z.infer<typeof paymentSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
export type RestoreResult = z.infer<typeof restoreResultSchema>;
export type RestoreResponse = z.infer<typeof restoreResponseSchema>;
export type PaymentEvent = z.infer<typeof paymentEventSchema>;
export type WebhookResponse = z.infer<typeof webhookResponseSchema>;
