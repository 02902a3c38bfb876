import type { ModuleId } from '@/domain/access/access';
import type { AppStorage } from '@/services/storage/appStorage';

export function unlockModules(storage: AppStorage, moduleIds: ModuleId[]): Promise<void> {
  return storage.entitlements.grant(
    moduleIds.map((module) => ({
      module,
      source: 'purchase',
      paymentId: `fake-module-${module}`,
      grantedAt: 0,
    })),
  );
}
