import { z } from 'zod';

import { describeEndpoint } from '../http/describeEndpoint.ts';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

export type Health = z.infer<typeof healthSchema>;

export const healthEndpoint = describeEndpoint({
  operationId: 'getHealth',
  method: 'get',
  path: '/health',
  summary: 'Check that the server can reach its database',
  success: { status: 200, description: 'Healthy', schema: healthSchema },
  errorCodes: ['database_unavailable'],
});
