import type { ModuleId } from '@/domain/access/access';
import type { Entitlement } from '@/domain/access/entitlement';

import type { ProgressDatabase } from './progressDatabase';

export function createEntitlementRepository(database: ProgressDatabase) {
  /** Grants and revokes in one transaction. */
  function update(granted: Entitlement[], revokedPaymentIds: string[]): Promise<void> {
    return database.write(async (transaction) => {
      for (const { paymentId, module, source, grantedAt } of granted) {
        await transaction.run(
          `INSERT INTO entitlements (payment_id, module, source, granted_at) VALUES (?, ?, ?, ?)
           ON CONFLICT (payment_id) DO NOTHING`,
          [paymentId, module, source, grantedAt],
        );
      }
      for (const paymentId of revokedPaymentIds) {
        await transaction.run('DELETE FROM entitlements WHERE payment_id = ?', [paymentId]);
      }
    });
  }

  return {
    update,
    grant: (entitlements: Entitlement[]) => update(entitlements, []),

    async getOwnedModules(): Promise<ModuleId[]> {
      const rows = await database.getAll<{ module: ModuleId }>(
        'SELECT DISTINCT module FROM entitlements ORDER BY module',
      );
      return rows.map((row) => row.module);
    },

    async getPaymentIds(): Promise<string[]> {
      const rows = await database.getAll<{ payment_id: string }>(
        'SELECT payment_id FROM entitlements ORDER BY granted_at DESC',
      );
      return rows.map((row) => row.payment_id);
    },
  };
}

export type EntitlementRepository = ReturnType<typeof createEntitlementRepository>;
