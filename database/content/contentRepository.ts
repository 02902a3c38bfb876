import type { SqlDatabase, SqlValue } from '@/database/sqlDatabase';
import type { Article, GuideSummary, StudyTopic } from '@/domain/content/article';
import type { Catalogue } from '@/domain/content/catalogue';
import type { ChecklistStep } from '@/domain/content/checklistStep';
import type { HazardClip } from '@/domain/content/hazardClip';
import type { Question } from '@/domain/content/question';
import type { RoadSign } from '@/domain/content/roadSign';

import { CATALOGUE_ID, type DocumentTable, type Scenario } from './contentSchema';

export type ContentRepository = ReturnType<typeof createContentRepository>;

export function createContentRepository(database: SqlDatabase) {
  async function queryDocuments<Value>(sql: string, parameters?: SqlValue[]): Promise<Value[]> {
    const rows = await database.getAll<{ document: string }>(sql, parameters);
    return rows.map((row) => JSON.parse(row.document) as Value);
  }

  function getAllDocuments<Value>(table: DocumentTable): Promise<Value[]> {
    return queryDocuments(`SELECT document FROM ${table} ORDER BY rowid`);
  }

  function getDocuments<Value>(table: DocumentTable, ids: readonly string[]): Promise<Value[]> {
    return queryDocuments(
      `SELECT document FROM json_each(?) AS requested
       JOIN ${table} ON ${table}.id = requested.value
       ORDER BY requested.key`,
      [JSON.stringify(ids)],
    );
  }

  async function getDocument<Value>(table: DocumentTable, id: string): Promise<Value | null> {
    const [document] = await getDocuments<Value>(table, [id]);
    return document ?? null;
  }

  return {
    async getCatalogue(): Promise<Catalogue> {
      const catalogue = await getDocument<Catalogue>('catalogue', CATALOGUE_ID);
      if (!catalogue) throw new Error('The content database has no catalogue row');
      return catalogue;
    },

    /** Keeps the order of `ids`, and leaves out unknown ones. */
    getQuestions: (ids: readonly string[]) => getDocuments<Question>('questions', ids),

    /** Returns the scenario text of each known case, by case id. */
    async getScenarios(caseIds: readonly string[]): Promise<Record<string, string>> {
      const scenarios = await getDocuments<Scenario>('scenarios', caseIds);
      return Object.fromEntries(scenarios.map(({ id, text }) => [id, text]));
    },

    getClip: (id: string) => getDocument<HazardClip>('clips', id),

    getStudyTopic: (id: string) => getDocument<StudyTopic>('study_topics', id),

    async getGuides(): Promise<GuideSummary[]> {
      const guides = await getAllDocuments<Article>('guides');
      return guides.map(({ id, title, summary }) => ({ id, title, summary }));
    },

    getGuide: (id: string) => getDocument<Article>('guides', id),

    getChecklistSteps: () => getAllDocuments<ChecklistStep>('checklist_steps'),

    getRoadSigns: () => getAllDocuments<RoadSign>('road_signs'),
  };
}
