import { z } from 'zod';

export const DEFAULT_PORT = 4000;

const PAYMENT_VARIABLE_NAMES = [
  'PUBLIC_URL',
  'CHECKOUT_URL',
  'PAYMENT_WEBHOOK_SECRET',
  'MODULE_1_PRICE_PENCE',
  'MODULE_2_PRICE_PENCE',
] as const;

function createIntegerSchema(min: number, max: number) {
  const error = `must be an integer from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
}

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http(s):// URL' });
const priceSchema = createIntegerSchema(1, 100_000);

export const portSchema = createIntegerSchema(0, 65_535);

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgresql:// URL' }),
});

export const serverEnvironmentSchema = databaseEnvironmentSchema
  .extend({
    DATABASE_POOL_SIZE: createIntegerSchema(1, 100).default(10),
    HOST: z.string().optional(),
    PORT: portSchema.default(DEFAULT_PORT),
    TRUSTED_PROXY_COUNT: createIntegerSchema(0, 10).default(0),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp(s):// URL' }),
    MAIL_FROM: z
      .string({ error: 'must be an email address, or "Name <address>"' })
      .regex(/^([^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/),
    PUBLIC_URL: httpUrlSchema.optional(),
    CHECKOUT_URL: httpUrlSchema.optional(),
    PAYMENT_WEBHOOK_SECRET: z
      .string({ error: 'must be "whsec_" followed by at least 24 bytes in base64' })
      .regex(/^whsec_([A-Za-z0-9+/]{4}){8,}([A-Za-z0-9+/]{2}==|[A-Za-z0-9+/]{3}=)?$/)
      .optional(),
    MODULE_1_PRICE_PENCE: priceSchema.optional(),
    MODULE_2_PRICE_PENCE: priceSchema.optional(),
  })
  .superRefine((environment, context) => {
    const missingNames = PAYMENT_VARIABLE_NAMES.filter((name) => environment[name] === undefined);
    if (missingNames.length === PAYMENT_VARIABLE_NAMES.length) return;
    for (const name of missingNames) {
      const message = 'is required when another payment variable is set';
      context.addIssue({ code: 'custom', path: [name], message });
    }
  });

export type ServerEnvironment = z.infer<typeof serverEnvironmentSchema>;

/** Treats an empty variable as unset. The error names each invalid variable, never its value. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  variables: NodeJS.ProcessEnv,
): z.output<Schema> {
  const setVariables = Object.entries(variables).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(setVariables));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  throw new Error(`Invalid configuration: ${problems.join('; ')}.`);
}
