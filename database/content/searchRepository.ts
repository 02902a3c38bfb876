import type { SqlDatabase } from '@/database/sqlDatabase';
import type { SearchResult, SearchResultKind } from '@/domain/search/searchResults';

export interface SearchScope {
  bankIds: string[];
  caseIds: string[];
}

/** Finds the free articles, and the entries in `scope`, that contain every one of `terms`. */
export async function findSearchEntries(
  database: SqlDatabase,
  terms: string[],
  scope: SearchScope,
): Promise<SearchResult[]> {
  if (terms.length === 0) return [];

  // Unlike LIKE, instr has no wildcards. One JSON value crosses from SQLite faster than many rows.
  const [result] = await database.getAll<{ rowsJson: string }>(
    `SELECT json_group_array(json_array(kind, id, title)) AS rowsJson
     FROM search_entries
     WHERE (
         kind IN ('studyTopic', 'guide')
         OR bank_id IN (SELECT value FROM json_each(?))
         OR case_id IN (SELECT value FROM json_each(?))
       )
       AND ${terms.map(() => 'instr(search_text, ?) > 0').join(' AND ')}`,
    [JSON.stringify(scope.bankIds), JSON.stringify(scope.caseIds), ...terms],
  );
  const rows = JSON.parse(result?.rowsJson ?? '[]') as [SearchResultKind, string, string][];
  return rows.map(([kind, id, title]) => ({ kind, id, title }));
}
