import { expect, it } from 'vitest';

import { createPaymentSettings } from './createPaymentSettings.ts';
import { parseEnvironment, serverEnvironmentSchema } from './environment.ts';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgresql://nearside@database.example/nearside',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'Nearside <no-reply@example.com>',
};

const PAYMENT_VARIABLES = {
  PUBLIC_URL: 'https://api.example',
  CHECKOUT_URL: 'https://pay.example/checkout',
  PAYMENT_WEBHOOK_SECRET: `whsec_${'A'.repeat(32)}`,
  MODULE_1_PRICE_PENCE: '999',
  MODULE_2_PRICE_PENCE: '499',
};

const parseVariables = (overrides: NodeJS.ProcessEnv) =>
  parseEnvironment(serverEnvironmentSchema, { ...REQUIRED_VARIABLES, ...overrides });

it('applies the default to an empty variable', () => {
  expect(parseVariables({ PORT: '' }).PORT).toBe(4000);
});

it('names every invalid variable', () => {
  const overrides = { DATABASE_URL: undefined, PORT: 'abc', SMTP_URL: 'http://x', MAIL_FROM: 'x' };
  expect(() => parseVariables(overrides)).toThrow(/DATABASE_URL.*PORT.*SMTP_URL.*MAIL_FROM must/);
});

it('names the missing variable of an incomplete provider', () => {
  expect(() => parseVariables({ ...PAYMENT_VARIABLES, PUBLIC_URL: '' })).toThrow(/PUBLIC_URL/);
});

it('refuses a short webhook secret without quoting it', () => {
  const overrides = { ...PAYMENT_VARIABLES, PAYMENT_WEBHOOK_SECRET: 'whsec_c2hvcnQ=' };
  expect(() => parseVariables(overrides)).toThrow(/^(?!.*c2hvcnQ).*PAYMENT_WEBHOOK_SECRET/);
});

it('builds payment settings from a complete provider', () => {
  const settings = createPaymentSettings(parseVariables(PAYMENT_VARIABLES));
  expect(settings?.pricesInPence).toEqual({ 1: 999, 2: 499 });
});
