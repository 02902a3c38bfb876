import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Database from 'libsql';

import {
  CATALOGUE_ID,
  CONTENT_SCHEMA,
  type DocumentTable,
  type SearchEntry,
} from '@/database/content/contentSchema';
import type { Catalogue } from '@/domain/content/catalogue';

import type { CompiledContent } from './compileContent';

interface DatabaseContent {
  catalogue: Catalogue;
  content: CompiledContent;
  searchEntries: SearchEntry[];
}

function insertRows(database: Database.Database, databaseContent: DatabaseContent): void {
  const { catalogue, content, searchEntries } = databaseContent;
  const documents: Record<Exclude<DocumentTable, 'catalogue'>, { id: string }[]> = {
    questions: content.questions,
    scenarios: content.scenarios,
    clips: content.clips,
    study_topics: content.studyTopics,
    guides: content.guides,
    checklist_steps: content.checklistSteps,
    road_signs: content.roadSigns,
  };
  database
    .prepare('INSERT INTO catalogue VALUES (?, ?)')
    .run([CATALOGUE_ID, JSON.stringify(catalogue)]);
  for (const [table, items] of Object.entries(documents)) {
    const insertDocument = database.prepare(`INSERT INTO ${table} VALUES (?, ?)`);
    for (const item of items) insertDocument.run([item.id, JSON.stringify(item)]);
  }
  const insertEntry = database.prepare('INSERT INTO search_entries VALUES (?, ?, ?, ?, ?, ?)');
  for (const { kind, id, bankId, caseId, title, searchText } of searchEntries) {
    insertEntry.run([kind, id, bankId, caseId, title, searchText]);
  }
}

/** Returns the bytes of a self-contained SQLite file. */
export function createDatabaseFile(databaseContent: DatabaseContent): Buffer {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'nearside-content-'));
  const filePath = path.join(temporaryDirectory, 'content.db');
  const database = new Database(filePath);
  try {
    database.exec(`PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF; ${CONTENT_SCHEMA}`);
    database.transaction(() => insertRows(database, databaseContent))();
    return readFileSync(filePath);
  } finally {
    database.close();
    rmSync(temporaryDirectory, { recursive: true });
  }
}
