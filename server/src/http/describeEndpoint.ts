import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';

import { ERROR_STATUSES, errorResponseSchema, type ErrorCode } from './apiError.ts';

export const BEARER_SCHEME_NAME = 'bearerToken';

interface Endpoint {
  operationId: string;
  method: RouteConfig['method'];
  path: string;
  summary: string;
  authentication?: 'required' | 'optional';
  headers?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  success: { status: number; description: string; schema?: z.ZodType; mediaType?: string };
  /** Codes beyond those implied by `authentication`, `headers`, `query` and `body`. */
  errorCodes: ErrorCode[];
}

function listErrorCodes({ authentication, headers, query, body, errorCodes }: Endpoint) {
  const codes: ErrorCode[] = [];
  if (headers ?? query ?? body) codes.push('invalid_request');
  if (body) codes.push('malformed_json', 'payload_too_large', 'unsupported_media_type');
  if (authentication) codes.push('unauthorized', 'database_unavailable');
  return [...new Set([...codes, ...errorCodes])];
}

function describeResponses(endpoint: Endpoint): RouteConfig['responses'] {
  const { status, description, schema, mediaType = 'application/json' } = endpoint.success;
  const responses: RouteConfig['responses'] = {
    [status]: { description, content: schema && { [mediaType]: { schema } } },
  };
  const errorCodes = listErrorCodes(endpoint);
  for (const errorStatus of new Set(errorCodes.map((code) => ERROR_STATUSES[code]))) {
    responses[errorStatus] = {
      description: errorCodes.filter((code) => ERROR_STATUSES[code] === errorStatus).join(', '),
      content: { 'application/json': { schema: errorResponseSchema } },
    };
  }
  return responses;
}

function describeSecurity({ authentication }: Endpoint): RouteConfig['security'] {
  if (!authentication) return [];
  const bearer = { [BEARER_SCHEME_NAME]: [] };
  return authentication === 'required' ? [bearer] : [bearer, {}];
}

/** Builds an OpenAPI operation from the schemas that its route validates with. */
export function describeEndpoint(endpoint: Endpoint): RouteConfig {
  const { operationId, method, path, summary, headers, query, body } = endpoint;
  return {
    operationId,
    method,
    path,
    summary,
    security: describeSecurity(endpoint),
    request: {
      headers,
      query,
      body: body && { required: true, content: { 'application/json': { schema: body } } },
    },
    responses: describeResponses(endpoint),
  };
}
