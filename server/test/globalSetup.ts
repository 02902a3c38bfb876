import { runMaintenanceQuery } from '../dev/localDatabase.ts';

/** Fails the run with one message when PostgreSQL cannot be reached. */
export async function setup(): Promise<void> {
  await runMaintenanceQuery('SELECT 1');
}
