import { OpenAPIRegistry, OpenApiGeneratorV31 } from '@asteasolutions/zod-to-openapi';

import { accountEndpoints } from './accounts/contract.ts';
import { healthEndpoint } from './health/contract.ts';
import { BEARER_SCHEME_NAME } from './http/describeEndpoint.ts';
import { passwordResetEndpoints } from './passwordReset/contract.ts';
import { purchaseEndpoints } from './purchases/endpoints.ts';
import { syncEndpoints } from './sync/contract.ts';

export const endpoints = [
  healthEndpoint,
  ...accountEndpoints,
  ...passwordResetEndpoints,
  ...syncEndpoints,
  ...purchaseEndpoints,
];

export function createOpenApiDocument() {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', BEARER_SCHEME_NAME, {
    type: 'http',
    scheme: 'bearer',
  });
  for (const endpoint of endpoints) registry.registerPath(endpoint);
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Nearside API',
      version: '1.0.0',
      description: 'Accounts, sync and purchases. Times are epoch milliseconds.',
    },
  });
}
