export type MarkKind = 'checklistTick' | 'bookmark' | 'readMark';

export interface Mark {
  kind: MarkKind;
  itemId: string;
  isSet: boolean;
  updatedAt: number;
  deletedAt: number | null;
}
