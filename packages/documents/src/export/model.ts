import type { Photo, SafetyLevel } from '@sop/domain';

import type { PageMarks, StatusBanner } from './page-marks';
import type { Size } from './theme';

export interface PrintedPhoto extends Size {
  source: Photo;
  altText: string;
  caption: string;
}

export type GetPhotoUrl = (photo: PrintedPhoto) => string;

export interface NoteBlock {
  kind: 'note';
  level: SafetyLevel;
  signalWord: string;
  text: string;
}

export interface TableBlock {
  kind: 'table';
  /** `widthFraction` values add up to 1. */
  columns: { heading: string; widthFraction: number }[];
  rows: string[][];
  hasRowHeadings: boolean;
}

export interface StepBlock {
  kind: 'step';
  number: number;
  sectionTitle: string;
  notes: NoteBlock[];
  text: string;
  criticalLabel: string | null;
  checklist: string[];
  photo: PrintedPhoto | null;
}

export interface ReferenceBlock {
  kind: 'reference';
  title: string;
  address: string;
  /** Null unless `address` is an http or https URL. */
  href: string | null;
}

export interface PhotoRowBlock {
  kind: 'photoRow';
  columnCount: number;
  photos: PrintedPhoto[];
}

export type Block =
  | { kind: 'paragraph'; text: string }
  | { kind: 'detail'; label: string; text: string }
  | { kind: 'columns'; columns: { heading: string; text: string }[] }
  | { kind: 'ppe'; names: string[] }
  | NoteBlock
  | TableBlock
  | StepBlock
  | ReferenceBlock
  | PhotoRowBlock;

export interface Section {
  heading: string | null;
  blocks: Block[];
}

/** What both formats print, in order. Every string has passed through `cleanText`, and none is escaped. */
export interface PrintModel {
  title: string;
  /** The workspace and the document type, above the title. */
  overline: string;
  authorName: string;
  marks: PageMarks;
  banner: StatusBanner | null;
  sections: Section[];
  /** The last line of an approved revision. */
  approvalRecord: string | null;
}
