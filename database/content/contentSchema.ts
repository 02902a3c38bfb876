/** Content is read-only and read whole, so each row holds one domain object as a JSON document. */
const DOCUMENT_TABLES = [
  'catalogue',
  'questions',
  'scenarios',
  'clips',
  'study_topics',
  'guides',
  'checklist_steps',
  'road_signs',
] as const;

export type DocumentTable = (typeof DOCUMENT_TABLES)[number];

export const CATALOGUE_ID = 'catalogue';

export interface Scenario {
  /** The case id. */
  id: string;
  text: string;
}

export interface SearchEntry {
  kind: 'question' | 'case' | 'studyTopic' | 'guide';
  id: string;
  /** Set for a theory question. */
  bankId: string | null;
  /** Set for a case and for its questions. */
  caseId: string | null;
  title: string;
  /** Normalised by `normaliseSearchText`. */
  searchText: string;
}

/** Rows are inserted in display order, so `rowid` sorts them. */
export const CONTENT_SCHEMA = [
  ...DOCUMENT_TABLES.map(
    (table) => `CREATE TABLE ${table} (id TEXT NOT NULL PRIMARY KEY, document TEXT NOT NULL);`,
  ),
  `CREATE TABLE search_entries (
    kind TEXT NOT NULL CHECK (kind IN ('question', 'case', 'studyTopic', 'guide')),
    id TEXT NOT NULL,
    bank_id TEXT,
    case_id TEXT,
    title TEXT NOT NULL,
    search_text TEXT NOT NULL,
    PRIMARY KEY (kind, id)
  );`,
].join('\n');
