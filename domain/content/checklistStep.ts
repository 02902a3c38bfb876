export interface ChecklistStep {
  id: string;
  title: string;
  shortTitle: string;
  summary: string;
  body: string;
  externalUrl: string | null;
  linkLabel: string | null;
  guideId: string | null;
}
