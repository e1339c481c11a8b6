import type { Photo } from '../content/schema';
import { isJsonEqual } from '../draft/field-map';
import { diffWords, type TextSegment } from './diff-words';

export type ChangeAction = 'added' | 'removed' | 'edited' | 'moved';

export type ChangeDetail =
  /** `label` is empty for the subject's main text. */
  | { kind: 'text'; label: string; segments: TextSegment[] }
  | { kind: 'photo'; before: Photo | null; after: Photo | null }
  | { kind: 'ppe'; name: string };

/** One thing that a reviewer must look at: a header field, a PPE item, a note, an energy source, a step or a reference. */
export interface ContentChange {
  key: string;
  /** Text such as "Step 4" or "Energy source E-1". A removed step has its old number. */
  subject: string;
  action: ChangeAction;
  /** The old position, from 1, of an item that moved. An edited item can have moved too. */
  movedFromNumber: number | null;
  isCritical: boolean;
  details: ChangeDetail[];
}

export function compareText(label: string, before = '', after = ''): ChangeDetail[] {
  return before === after ? [] : [{ kind: 'text', label, segments: diffWords(before, after) }];
}

/** Compares values that only make sense whole, such as a signal word or a category. */
export function compareValue(label: string, before = '', after = ''): ChangeDetail[] {
  if (before === after) return [];
  const segments: TextSegment[] = [
    { kind: 'removed', text: before },
    { kind: 'added', text: after },
  ];
  return [{ kind: 'text', label, segments: segments.filter((segment) => segment.text !== '') }];
}

export function comparePhoto(before: Photo | null = null, after: Photo | null = null): ChangeDetail[] {
  const isSamePhoto =
    before?.sha256 === after?.sha256 && isJsonEqual(before?.annotations, after?.annotations);
  return isSamePhoto ? [] : [{ kind: 'photo', before, after }];
}
