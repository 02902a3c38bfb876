import type { RandomSource } from '@/domain/attempts/questionSelection';

import type { AccountApi } from './account/accountApi';
import type { TokenStore } from './account/tokenStore';
import type { ApiClient } from './api/apiClient';
import type { Billing } from './billing/billing';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { Links } from './links';
import type { SpeechEngine } from './speech/speechEngine';
import type { Databases } from './storage/deviceDatabases';
import type { KeyValueStore } from './storage/keyValueStore';
import type { SyncApi } from './sync/syncApi';

/** Every outside dependency of the app. An entry point builds these and hands them to `App`. */
export interface Services {
  openDatabases(): Promise<Databases>;
  keyValueStore: KeyValueStore;
  secureStore: KeyValueStore;
  clock: Clock;
  /** Returns a random UUID. */
  createId(): string;
  getRandom: RandomSource;
  connectivity: Connectivity;
  links: Links;
  speech: SpeechEngine;
  tokenStore: TokenStore;
  api: ApiClient;
  accountApi: AccountApi;
  syncApi: SyncApi;
  billing: Billing;
}
