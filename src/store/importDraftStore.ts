import { create } from 'zustand';
import type { NewQuiz } from '../database/Repository';
import type { Backup } from '../domain/backup';
import type { Language } from '../domain/entities';
import { DEFAULT_QUESTION_COUNT } from '../domain/limits';
import type { DocumentInfo, PageRange } from '../extraction/TextExtractor';
import { deleteFileCopy } from '../services/deleteFileCopy';
import type { LocalFile } from '../services/DeviceServices';

export type FileContent =
  | { kind: 'checking' }
  | { kind: 'rejected'; error: unknown }
  | { kind: 'document'; info: DocumentInfo }
  | { kind: 'quiz'; quiz: NewQuiz }
  | { kind: 'backup'; backup: Backup };

export interface ImportDraft {
  file: LocalFile | null;
  content: FileContent;
  title: string;
  questionCount: number;
  language: Language;
  /** Undefined selects all pages. */
  pageRange: PageRange | undefined;
}

/** What Import collects and Generation Progress reads. */
export const useImportDraftStore = create<ImportDraft>(() => ({
  file: null,
  content: { kind: 'checking' },
  title: '',
  questionCount: DEFAULT_QUESTION_COUNT,
  language: 'en',
  pageRange: undefined,
}));

export function updateImportDraft(changes: Partial<ImportDraft>): void {
  useImportDraftStore.setState(changes);
}

/** Resets the draft and deletes its file's copy. */
export function discardImportDraft(): void {
  const { file } = useImportDraftStore.getState();
  useImportDraftStore.setState(useImportDraftStore.getInitialState());
  if (file) {
    deleteFileCopy(file);
  }
}
