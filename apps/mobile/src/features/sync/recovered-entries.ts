import type { RecoveredItem } from '@sop/client';
import {
  formatCheckAnswer,
  formatDateTime,
  formatEnergySourceLabel,
  formatEnergyTypeAndMagnitude,
  isStepCompleted,
  listPeriodicReviewLines,
  PERIODIC_REVIEW_OUTCOME_LABELS,
  SAFETY_LEVEL_STYLES,
  type CheckResult,
  type EnergySource,
  type Photo,
  type RunEvent,
  type SopContent,
  type SopEvent,
} from '@sop/domain';

import { CHECK_APPEARANCES } from '../records/check-result';
import { RUN_APPEARANCES } from '../records/run-badges';
import { CHANGE_LABELS } from './sync-texts';

/** One card of a recovered item. */
export interface RecoveredEntry {
  /** The heading above this entry, which starts a group. */
  sectionTitle?: string;
  label: string;
  text: string;
  photo?: Photo | null;
}

function joinLines(...lines: (string | false)[]): string {
  return lines.filter(Boolean).join('\n');
}

function formatLine(label: string, text: string): string {
  return text && `${label}: ${text}`;
}

function formatEnergySource(source: EnergySource, isComplete: boolean): string {
  return joinLines(
    isComplete ? formatEnergyTypeAndMagnitude(source) : formatLine('Magnitude', source.magnitude),
    formatLine('Isolation point', source.isolationPoint),
    formatLine('Method', source.method),
    formatLine('Verification', source.verification),
  );
}

/** Unless `isComplete`, the numbers, types and levels in `content` may be defaults, so they are left out. */
function listContentEntries(content: SopContent, isComplete: boolean): RecoveredEntry[] {
  const entries: RecoveredEntry[] = [
    { label: 'Title', text: content.title },
    { label: 'Code', text: content.code },
    { label: 'Equipment', text: content.equipment },
    { label: 'Purpose', text: content.purpose },
    { label: 'Scope', text: content.scope },
    { label: 'Category', text: content.category?.name ?? '' },
    { label: 'Tags', text: content.tags.join(', ') },
    {
      label: 'PPE',
      text: joinLines(
        ...content.ppeItems.map(({ name }) => name),
        content.isPpeNotRequired && 'No PPE required',
      ),
    },
    ...content.safetyNotes.map(({ level, text }) => ({
      label: isComplete ? SAFETY_LEVEL_STYLES[level].label : 'Safety note',
      text,
    })),
    ...content.energySources.map((source) => ({
      label: isComplete ? `Energy source ${formatEnergySourceLabel(source)}` : 'Energy source',
      text: formatEnergySource(source, isComplete),
      photo: source.photo,
    })),
    ...content.steps.map(({ sectionTitle, text, isCritical, checklist, photo }, index) => ({
      label: isComplete ? `Step ${index + 1}` : 'Step',
      text: joinLines(
        formatLine('Section', sectionTitle),
        text,
        ...checklist.map((item) => formatLine('Check', item.text)),
        isCritical && 'Marked as critical',
      ),
      photo,
    })),
    ...content.references.map(({ title, url, photo }) => ({
      label: 'Reference',
      text: joinLines(title, url),
      photo,
    })),
    { label: 'Other text', text: content.unassignedText },
  ];
  return entries.filter(({ text, photo }) => text !== '' || photo);
}

/** Without `content`, as after a removal from the team, the answers can only be counted. */
function formatRun({ run, time }: RunEvent, content: SopContent | undefined): string {
  const results = Object.values(run.answers).map(({ result }) => result);
  const formatResultCount = (result: CheckResult): string =>
    `Checks ${CHECK_APPEARANCES[result].label.toLowerCase()}: ${results.filter((other) => other === result).length}`;
  const stepLines = content?.steps.flatMap((step, index) => [
    `${index + 1}. ${step.text} (${isStepCompleted(run, step.id) ? 'done' : 'not done'})`,
    ...step.checklist.map((item) => `${formatCheckAnswer(item, run.answers[item.id])}: ${item.text}`),
  ]);
  return joinLines(
    RUN_APPEARANCES[run.outcome].label,
    run.stopReason,
    run.handoverNote,
    `Started ${formatDateTime({ ...time, timeMs: run.startedAtMs })}`,
    ...(stepLines ?? [
      `Steps done: ${Object.keys(run.stepCompletionTimesMs).length}`,
      ...[...new Set(results)].map(formatResultCount),
    ]),
  );
}

function formatEventText(event: SopEvent, runContents: Record<string, SopContent>): string {
  if (event.kind === 'checklistRunEnded') return formatRun(event, runContents[event.id]);
  if (event.kind === 'problemResolved') return event.note;
  if (event.kind === 'periodicReviewRecorded')
    return joinLines(PERIODIC_REVIEW_OUTCOME_LABELS[event.outcome], ...listPeriodicReviewLines(event));
  if (event.kind === 'commentAdded') return event.text;
  if (event.kind === 'reviewSubmitted') return event.changeSummary;
  if (event.kind === 'conflictLogged') return typeof event.losingValue === 'string' ? event.losingValue : '';
  return 'reason' in event ? event.reason : '';
}

function listProblemEntries(event: SopEvent): RecoveredEntry[] {
  if (event.kind !== 'checklistRunEnded') return [];
  return event.run.problems.map(({ note, photo }) => ({ label: 'Reported problem', text: note, photo }));
}

function createSection(sectionTitle: string, entries: RecoveredEntry[]): RecoveredEntry[] {
  return entries.map((entry, index) => (index === 0 ? { ...entry, sectionTitle } : entry));
}

/** Returns every text and photo of `item`. `runContents` holds the content of its runs' revisions, by run id. */
export function listRecoveredEntries(
  item: RecoveredItem,
  runContents: Record<string, SopContent>,
): RecoveredEntry[] {
  const { events, editedContent, submittedContent, editedSettings } = item;
  const isNewSop = events.some(({ kind }) => kind === 'sopCreated');
  const eventEntries = events.flatMap((event) => [
    {
      label: `${CHANGE_LABELS[event.kind]} · ${event.actor.name}\n${formatDateTime(event.time)}`,
      text: formatEventText(event, runContents),
    },
    ...listProblemEntries(event),
  ]);
  const settingsEntries = [
    { label: 'Team name', text: editedSettings?.name ?? '' },
    { label: 'Categories', text: joinLines(...(editedSettings?.categories.map(({ name }) => name) ?? [])) },
  ].filter(({ text }) => text !== '');
  return [
    ...createSection('What was done', eventEntries),
    ...createSection(
      'What was edited',
      editedContent ? listContentEntries(editedContent, isNewSop) : settingsEntries,
    ),
    ...createSection(
      'What was submitted',
      submittedContent ? listContentEntries(submittedContent, true) : [],
    ),
  ];
}
