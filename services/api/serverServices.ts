import { createApiClient } from './apiClient';
import { createAccountApi } from '../account/accountApi';
import { createTokenStore } from '../account/tokenStore';
import type { KeyValueStore } from '../storage/keyValueStore';
import { createSyncApi } from '../sync/syncApi';

/** The services that talk to the server, sharing one HTTP client and one token. */
export function createServerServices(
  secureStore: KeyValueStore,
  getBaseUrl: () => Promise<string>,
) {
  const tokenStore = createTokenStore(secureStore);
  const api = createApiClient({ getBaseUrl, tokenStore });
  return { tokenStore, api, accountApi: createAccountApi(api), syncApi: createSyncApi(api) };
}
