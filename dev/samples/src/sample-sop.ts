import type { ChecklistItem, DocumentType, EnergySource, SafetyLevel } from '@sop/domain';

import type { IllustrationName } from './illustrations/illustrations';

export const CATEGORY_NAMES = ['Utilities', 'Production', 'Press shop', 'Warehouse', 'Site-wide'] as const;

export type MemberName = 'Maintenance Tech' | 'Line Operator' | 'Shift Supervisor' | 'Safety Lead';

export interface SampleNote {
  level: SafetyLevel;
  text: string;
}

export interface SampleStep {
  /** Identifies the step across the revisions of its SOP. */
  id: string;
  text: string;
  sectionTitle?: string;
  illustration?: IllustrationName;
  isCritical?: boolean;
  checks?: (string | Omit<ChecklistItem, 'id'>)[];
  note?: SampleNote;
}

export type SampleEnergySource = Omit<EnergySource, 'id' | 'photo'> & { illustration?: IllustrationName };

export interface SampleReference {
  title: string;
  url?: string;
  illustration?: IllustrationName;
}

/** An SOP's content in a short form, without ids and with illustrations in place of photos. */
export interface SampleContent {
  code: string;
  title: string;
  documentType: DocumentType;
  categoryName: (typeof CATEGORY_NAMES)[number];
  tags: string[];
  equipment: string;
  purpose: string;
  scope: string;
  ppe: string[] | 'not_required';
  notes?: SampleNote[];
  energySources?: SampleEnergySource[];
  references?: SampleReference[];
  steps: SampleStep[];
}

export type SampleAction =
  /** Starts the next revision, with `content`. */
  | { type: 'revise'; content: SampleContent }
  | { type: 'edit'; content: SampleContent }
  | { type: 'submit'; changeSummary?: string }
  | { type: 'comment'; text: string }
  | { type: 'approve' }
  | { type: 'return'; reason: string }
  | { type: 'suspend'; reason: string }
  | { type: 'completeRun'; problem?: string }
  /** The last check of the step `failedStepId` fails, and the run stops there. */
  | { type: 'stopRun'; failedStepId: string; reason: string }
  | { type: 'archive' }
  | { type: 'delete' };

export interface SampleMoment {
  daysAgo: number;
  /** Local time as "HH:MM". */
  time: string;
  by: MemberName;
}

export interface SampleSop {
  content: SampleContent;
  created: SampleMoment;
  /** Oldest first. */
  history: (SampleMoment & SampleAction)[];
  isFavourite?: boolean;
}
