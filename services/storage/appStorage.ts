import {
  createContentRepository,
  type ContentRepository,
} from '@/database/content/contentRepository';
import {
  createAttemptRepository,
  type AttemptRepository,
} from '@/database/progress/attemptRepository';
import {
  createEntitlementRepository,
  type EntitlementRepository,
} from '@/database/progress/entitlementRepository';
import { createMarkRepository, type MarkRepository } from '@/database/progress/markRepository';
import { openProgressDatabase, type ProgressDatabase } from '@/database/progress/progressDatabase';
import {
  createStatisticsRepository,
  type StatisticsRepository,
} from '@/database/progress/statisticsRepository';
import type { SqlDatabase } from '@/database/sqlDatabase';
import { createContentIndex, type ContentIndex } from '@/domain/content/contentIndex';

import type { Services } from '../services';
import { createAccessStore, type AccessStore } from './accessStore';
import { getOrCreateDeviceId } from './deviceId';

/** Everything stored on the device, opened once at launch. */
export interface AppStorage {
  deviceId: string;
  content: ContentIndex;
  contentDatabase: SqlDatabase;
  contentRepository: ContentRepository;
  progressDatabase: ProgressDatabase;
  attempts: AttemptRepository;
  statistics: StatisticsRepository;
  marks: MarkRepository;
  entitlements: EntitlementRepository;
  access: AccessStore;
}

type StorageServices = Pick<
  Services,
  'openDatabases' | 'keyValueStore' | 'secureStore' | 'createId'
>;

export async function openAppStorage(services: StorageServices): Promise<AppStorage> {
  const [databases, deviceId] = await Promise.all([
    services.openDatabases(),
    getOrCreateDeviceId(services.secureStore, services.createId),
  ]);
  const contentRepository = createContentRepository(databases.content);
  const catalogue = await contentRepository.getCatalogue();
  const progressDatabase = await openProgressDatabase(databases.progress);
  const entitlements = createEntitlementRepository(progressDatabase);

  return {
    deviceId,
    content: createContentIndex(catalogue),
    contentDatabase: databases.content,
    contentRepository,
    progressDatabase,
    attempts: createAttemptRepository(progressDatabase),
    statistics: createStatisticsRepository(progressDatabase),
    marks: createMarkRepository(progressDatabase),
    entitlements,
    access: createAccessStore(services.keyValueStore, entitlements),
  };
}
