import type { SqlDatabase } from '@/database/sqlDatabase';
import type { SearchResult, SearchResultKind } from '@/domain/search/searchResults';

type SearchRow = [kind: SearchResultKind, id: string, title: string, mentionCount: number];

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
    `WITH terms AS MATERIALIZED (SELECT value AS term FROM json_each(?))
     SELECT json_group_array(json_array(
       kind, id, title,
       CASE WHEN kind IN ('studyTopic', 'guide') THEN (
         SELECT MIN((length(search_text) - length(replace(search_text, term, ''))) / length(term))
         FROM terms
       ) ELSE 0 END
     )) AS rowsJson
     FROM search_entries
     WHERE (
         kind IN ('studyTopic', 'guide')
         OR bank_id IN (SELECT value FROM json_each(?))
         OR case_id IN (SELECT value FROM json_each(?))
       )
       AND NOT EXISTS (SELECT 1 FROM terms WHERE instr(search_text, term) = 0)`,
    [terms, scope.bankIds, scope.caseIds].map((values) => JSON.stringify(values)),
  );
  const rows = JSON.parse(result?.rowsJson ?? '[]') as SearchRow[];
  return rows.map(([kind, id, title, mentionCount]) => ({ kind, id, title, mentionCount }));
}
