import type { SyncEngine } from '@/services/sync/syncEngine';

import { createRequiredContext } from './createRequiredContext';

export const [SyncContext, useSyncEngine] = createRequiredContext<SyncEngine>('SyncContext');
