import type { AccessState } from '@/domain/access/access';
import type { Preferences } from '@/domain/preferences/preferences';

import { openSessionService, type SessionService } from './account/sessionService';
import { loadHomeOverview, type HomeOverview } from './overviews/homeOverview';
import { abandonOutdatedAttempts, submitExpiredAttempts } from './quiz/settleAttempts';
import type { Services } from './services';
import { openAppStorage, type AppStorage } from './storage/appStorage';
import { loadPreferences } from './storage/preferenceStore';
import { createSyncEngine, type SyncEngine } from './sync/syncEngine';

export interface LaunchState {
  storage: AppStorage;
  preferences: Preferences;
  access: AccessState;
  homeOverview: HomeOverview;
  session: SessionService;
  sync: SyncEngine;
}

/** Loads what the first screen needs. */
export async function launchApp(services: Services): Promise<LaunchState> {
  const [storage, preferences] = await Promise.all([
    openAppStorage(services),
    loadPreferences(services.keyValueStore),
  ]);

  const now = services.clock.getNow();
  // A full disk must not stop the learner reading. These writes are tried again at the next launch.
  await submitExpiredAttempts(storage, now)
    .then(() => abandonOutdatedAttempts(storage, now))
    .catch(() => undefined);

  const [session, access, homeOverview] = await Promise.all([
    openSessionService(services, storage.progressDatabase),
    storage.access.getState(),
    loadHomeOverview(storage),
  ]);
  const sync = createSyncEngine(services, storage.progressDatabase, session);
  return { storage, preferences, session, sync, access, homeOverview };
}
