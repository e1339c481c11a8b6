import {
  findStepHandover,
  formatCheckAnswer,
  formatReadingLimits,
  formatRunTime,
  type CheckAnswer,
  type ChecklistItem,
  type RunEvent,
  type Step,
} from '@sop/domain';

import { renderInlineText } from '../export/pdf/html';
import { renderText } from '../export/pdf/render-body';
import { cleanText } from '../export/text';
import { COLORS } from '../export/theme';
import type { RunRecordDocument } from './types';

const COLUMNS = [
  { heading: 'No.', widthPercent: 6 },
  { heading: 'Step or check', widthPercent: 45 },
  { heading: 'Result', widthPercent: 20 },
  { heading: 'By', widthPercent: 18 },
  { heading: 'Time', widthPercent: 11 },
];

export const STEP_TABLE_RULES = `
.steps td { border-width: 0.75pt 0 0; }
.steps { border-bottom: 0.75pt solid ${COLORS.border}; }
.steps th { border-width: 0.75pt 0; }
.steps .check-row td { border-top-color: transparent; padding-top: 2pt; }
.steps .check-row td:nth-child(2) { padding-left: 16pt; }
.steps .step-line td:first-child, .steps .section-row td { font-weight: 700; }
.steps .section-row td { color: ${COLORS.link}; }
.steps .not-done td { color: ${COLORS.textMuted}; }
.steps .failed td { background: ${COLORS.dangerSubtle}; }
.steps .failed td:nth-child(3) { color: ${COLORS.danger}; font-weight: 700; }
`;

function renderRow(className: string, cells: string[]): string {
  return `<tr class="${className}">${cells.map((text) => `<td>${renderInlineText(cleanText(text))}</td>`).join('')}</tr>`;
}

function renderCheckRow(
  item: ChecklistItem,
  answer: CheckAnswer | undefined,
  event: RunEvent,
  suffix = '',
): string {
  return renderRow(`check-row ${answer?.result ?? 'not-done'}`, [
    '',
    item.reading ? `${item.text}\n${formatReadingLimits(item.reading)}` : item.text,
    formatCheckAnswer(item, answer) + suffix,
    '',
    answer ? formatRunTime(answer.answeredAtMs, event.time) : '',
  ]);
}

interface StepResult {
  className: string;
  /** The result, the member and the time. */
  cells: string[];
}

/** A step has two results when one shift completed it and a later one found it failed. */
function listStepResults(step: Step, stepIndex: number, { run, actor, time }: RunEvent): StepResult[] {
  const completionTimeMs = run.stepCompletionTimesMs[step.id];
  const results: StepResult[] = [];
  if (completionTimeMs !== undefined) {
    const memberName = findStepHandover(run, stepIndex)?.memberName ?? actor.name;
    results.push({ className: 'done', cells: ['Done', memberName, formatRunTime(completionTimeMs, time)] });
  }
  if (step.id === run.failedStepId)
    results.push({
      className: 'failed',
      cells: ['Step failed', actor.name, formatRunTime(time.timeMs, time)],
    });
  return results.length > 0 ? results : [{ className: 'not-done', cells: ['Not done', '', ''] }];
}

function renderStepRows(step: Step, stepIndex: number, event: RunEvent): string[] {
  const { answers, replacedFailures } = event.run;
  const text = step.isCritical ? `CRITICAL: ${step.text}` : step.text;
  const sectionCell = `<td colspan="${COLUMNS.length}">${renderInlineText(cleanText(step.sectionTitle))}</td>`;
  return [
    step.sectionTitle && `<tr class="section-row">${sectionCell}</tr>`,
    ...listStepResults(step, stepIndex, event).map(({ className, cells }) =>
      renderRow(`step-line ${className}`, [String(stepIndex + 1), text, ...cells]),
    ),
    ...step.checklist.flatMap((item) => [
      ...replacedFailures
        .filter(({ itemId }) => itemId === item.id)
        .map((answer) => renderCheckRow(item, answer, event, ', then changed')),
      renderCheckRow(item, answers[item.id], event),
    ]),
  ];
}

export function renderStepTable({ content, event }: RunRecordDocument): string {
  const headings = COLUMNS.map(
    ({ heading, widthPercent }) => `<th style="width: ${widthPercent}%">${heading}</th>`,
  );
  // A group per step keeps its section title and its checks on the page with it.
  const groups = content.steps.map(
    (step, index) => `<tbody class="unbroken">${renderStepRows(step, index, event).join('')}</tbody>`,
  );
  return `${renderText('h2', 'Steps')}<table class="steps"><thead><tr>${headings.join('')}</tr></thead>${groups.join('')}</table>`;
}
