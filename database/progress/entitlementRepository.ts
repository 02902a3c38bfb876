import type { ModuleId } from '@/domain/access/access';
import type { Entitlement } from '@/domain/access/entitlement';

import type { ProgressDatabase } from './progressDatabase';

export function createEntitlementRepository(database: ProgressDatabase) {
  return {
    async getOwnedModules(): Promise<ModuleId[]> {
      const rows = await database.getAll<{ module: ModuleId }>(
        'SELECT DISTINCT module FROM entitlements ORDER BY module',
      );
      return rows.map((row) => row.module);
    },

    grant(entitlements: Entitlement[]): Promise<void> {
      return database.write(async (transaction) => {
        for (const { paymentId, module, source, grantedAt } of entitlements) {
          await transaction.run(
            `INSERT INTO entitlements (payment_id, module, source, granted_at) VALUES (?, ?, ?, ?)
             ON CONFLICT (payment_id) DO NOTHING`,
            [paymentId, module, source, grantedAt],
          );
        }
      });
    },
  };
}

export type EntitlementRepository = ReturnType<typeof createEntitlementRepository>;
