import { useState } from 'react';

import { annotationSchema, type AnnotationContent } from '../../models/annotation';
import {
  createHistory,
  recordChange,
  redoChange,
  undoChange,
  type History,
} from '../../models/history';
import { getDraftSlot } from '../../stores/draftStore';
import { showToast } from '../../stores/toastStore';

export interface AnnotationDraft {
  content: AnnotationContent;
  isDirty: boolean;
  canRedo: boolean;
  /** Refuses, with a message, a change that could not be saved. Returns whether it was applied. */
  changeContent: (changes: Partial<AnnotationContent>) => boolean;
  undoEdit: () => void;
  redoEdit: () => void;
  clearDraft: () => void;
}

/** The unsaved annotation with its undo history. Both are there again after the lock. */
export function useAnnotationDraft(
  mediaId: string,
  savedContent: AnnotationContent,
): AnnotationDraft {
  const draftSlot = getDraftSlot<History<AnnotationContent>>(`annotation:${mediaId}`);
  const [history, setHistory] = useState(
    () => draftSlot.readDraft() ?? createHistory(savedContent),
  );

  function updateHistory(next: History<AnnotationContent>): void {
    setHistory(next);
    if (next.past.length > 0) draftSlot.writeDraft(next);
    else draftSlot.clearDraft();
  }

  function changeContent(changes: Partial<AnnotationContent>): boolean {
    const content = { ...history.present, ...changes };
    const issue = annotationSchema.safeParse(content).error?.issues[0];
    if (issue) showToast({ kind: 'error', message: issue.message });
    else updateHistory(recordChange(history, content));
    return !issue;
  }

  return {
    content: history.present,
    isDirty: history.past.length > 0,
    canRedo: history.future.length > 0,
    changeContent,
    undoEdit: () => updateHistory(undoChange(history)),
    redoEdit: () => updateHistory(redoChange(history)),
    clearDraft: draftSlot.clearDraft,
  };
}
