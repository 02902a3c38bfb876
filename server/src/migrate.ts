import { databaseEnvironmentSchema, parseEnvironment } from './config/environment.ts';
import { applyMigrations } from './database/applyMigrations.ts';
import { runEntryPoint } from './runEntryPoint.ts';

await runEntryPoint(async () => {
  await applyMigrations(parseEnvironment(databaseEnvironmentSchema, process.env).DATABASE_URL);
  console.log('The database schema is up to date.');
});
