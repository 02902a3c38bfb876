import type { ApiClient } from '../api/apiClient';
import type { ApiSchemas } from '../api/apiTypes';

/** Each call rejects with an `ApiError`. */
export interface SyncApi {
  pushChanges(
    token: string,
    request: ApiSchemas['PushRequest'],
  ): Promise<ApiSchemas['PushResponse']>;
  pullChanges(token: string, cursor: string | null): Promise<ApiSchemas['PullResponse']>;
}

export function createSyncApi(api: ApiClient): SyncApi {
  return {
    pushChanges: (token, body) =>
      api.request('post', '/sync/push', { token, body, replyField: 'cursor' }),
    pullChanges: (token, cursor) =>
      api.request('get', '/sync/pull', {
        token,
        query: { since: cursor ?? undefined },
        replyField: 'cursor',
      }),
  };
}
