import { createSqlDatabase, type SqlDatabase, type SqlValue } from '@/database/sqlDatabase';
import Database from 'libsql';

/** Opens real SQLite in Node, for tests and benchmarks. */
export function openNodeDatabase(filePath = ':memory:'): SqlDatabase {
  const connection = new Database(filePath);
  return createSqlDatabase({
    async execute(sql) {
      connection.exec(sql);
    },
    async run(sql, parameters = []) {
      connection.prepare(sql).run(parameters);
    },
    async getAll<Row>(sql: string, parameters: SqlValue[] = []) {
      return connection.prepare(sql).all(parameters) as Row[];
    },
  });
}
