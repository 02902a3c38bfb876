import axios, { isAxiosError, type AxiosResponse } from 'axios';

import { ApiError } from './apiError';
import type {
  ApiMethod,
  ApiOperation,
  ApiPath,
  ApiReply,
  ApiRequest,
  ApiSchemas,
} from './apiTypes';
import type { TokenStore } from '../account/tokenStore';

const REQUEST_TIMEOUT_MS = 10_000;
const BEARER_PREFIX = 'Bearer ';

export interface ApiClient {
  /** Rejects with an `ApiError`. A refused token is also reported to the token store. */
  request<Method extends ApiMethod, Path extends ApiPath<Method>>(
    method: Method,
    path: Path,
    request: ApiRequest<ApiOperation<Method, Path>>,
  ): Promise<ApiReply<ApiOperation<Method, Path>>>;
}

export interface ApiClientOptions {
  getBaseUrl(): Promise<string>;
  tokenStore: Pick<TokenStore, 'getToken' | 'reportRefusal'>;
  timeoutMs?: number;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { getBaseUrl, tokenStore, timeoutMs = REQUEST_TIMEOUT_MS } = options;
  const http = axios.create({ timeout: timeoutMs });

  http.interceptors.request.use(async (config) => {
    const token = tokenStore.getToken();
    if (token && !config.headers.has('Authorization')) {
      config.headers.set('Authorization', BEARER_PREFIX + token);
    }
    config.baseURL = await getBaseUrl();
    return config;
  });

  http.interceptors.response.use(undefined, (error: unknown) => {
    const apiError = createApiError(error);
    const authorization = isAxiosError(error) && error.config?.headers.get('Authorization');
    if (apiError.code === 'unauthorized' && typeof authorization === 'string') {
      tokenStore.reportRefusal(authorization.slice(BEARER_PREFIX.length));
    }
    throw apiError;
  });

  return {
    async request(method, path, { replyField, query, headers, token, body }) {
      const response = await http.request({
        method,
        url: path,
        params: query,
        data: body,
        headers: { ...(headers ?? {}), ...(token && { Authorization: BEARER_PREFIX + token }) },
      });
      if (!isExpectedReply(response, replyField)) {
        throw new ApiError('offline', `${path} got an unexpected reply, status ${response.status}`);
      }
      return response.data;
    },
  };
}

function isExpectedReply({ status, data }: AxiosResponse<unknown>, field: PropertyKey | null) {
  if (field === null) return status === 204;
  return typeof data === 'object' && data !== null && field in data;
}

function createApiError(error: unknown): ApiError {
  const reply = isAxiosError<Partial<ApiSchemas['ErrorResponse']> | null>(error)
    ? error.response?.data?.error
    : undefined;
  if (typeof reply?.code !== 'string') return new ApiError('offline', String(error));
  return new ApiError(reply.code, reply.message, reply.retryAfterSeconds);
}
