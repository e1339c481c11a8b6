import {
  countCheckResults,
  findStepNumber,
  formatDate,
  formatDateTime,
  formatHandoverSteps,
  formatZonedDateTime,
  isStepCompleted,
  RUN_OUTCOME_LABELS,
  type Problem,
} from '@sop/domain';

import { createPrintedPhoto } from '../export/create-model';
import { createFileName } from '../export/file-name';
import { listSectionPhotos } from '../export/load-photos';
import type { PrintModel, Section } from '../export/model';
import { createRecordMarks, type StatusBanner } from '../export/page-marks';
import { printPdf } from '../export/pdf/print-pdf';
import { renderBody, renderSection } from '../export/pdf/render-body';
import { cleanLine, cleanText, joinParts } from '../export/text';
import { SMALL_PHOTO_BOX, SMALL_PHOTOS_PER_ROW } from '../export/theme';
import type { PdfExportOptions } from '../export/types';
import { createDetails } from '../records/record-blocks';
import { renderStepTable, STEP_TABLE_RULES } from './render-steps';
import type { RunRecordDocument } from './types';

function createBanner({ event: { run }, content }: RunRecordDocument): StatusBanner | null {
  const advice = `${cleanText(run.stopReason)}\nLocks may still be on: see the steps marked Done.`.trim();
  if (run.outcome === 'failed')
    return {
      heading: `STOPPED: CRITICAL STEP ${findStepNumber(content, run.failedStepId)} FAILED`,
      text: advice,
    };
  if (run.outcome === 'stopped') return { heading: 'STOPPED', text: advice };
  const failedCount = countCheckResults(run, content.steps).failed;
  if (failedCount === 0) return null;
  return {
    heading: `${failedCount} FAILED ${failedCount === 1 ? 'CHECK' : 'CHECKS'}`,
    text: 'See the steps below.',
  };
}

function createSummarySection({ event, content, revision, continuations }: RunRecordDocument): Section {
  const { run, actor, time } = event;
  const { steps } = content;
  const counts = countCheckResults(run, steps);
  const { approval } = revision;
  const checksText = `${counts.passed} passed, ${counts.failed} failed, ${counts.not_applicable} not applicable, ${counts.unanswered} not answered`;
  const blocks = createDetails([
    ['Outcome', RUN_OUTCOME_LABELS[run.outcome]],
    [
      'Procedure',
      `${content.code}, rev ${revision.number}${approval ? `, approved by ${approval.actor.name} on ${formatDate(approval.time)}` : ''}`,
    ],
    ['Equipment', content.equipment],
    ['Run by', actor.name],
    ['Started', formatZonedDateTime({ ...time, timeMs: run.startedAtMs })],
    ['Ended', formatZonedDateTime(time)],
    ['Steps done', `${steps.filter((step) => isStepCompleted(run, step.id)).length} of ${steps.length}`],
    ['Checks', steps.some((step) => step.checklist.length > 0) ? checksText : ''],
    ...run.handovers.map(({ memberName, handedOverAtMs, note }, index): [string, string] => [
      'Taken over from',
      `${memberName}, who did ${formatHandoverSteps(run.handovers, index)}, ${formatZonedDateTime({ ...time, timeMs: handedOverAtMs })}\n${note}`,
    ]),
    ['Handover note', run.handoverNote],
    ...continuations.map(({ memberName, outcome, endedAtMs }): [string, string] => [
      'Continued by',
      joinParts([
        memberName,
        RUN_OUTCOME_LABELS[outcome],
        formatZonedDateTime({ ...time, timeMs: endedAtMs }),
      ]),
    ]),
  ]);
  return { heading: null, blocks };
}

function createProblemSection({ event, content, resolutions }: RunRecordDocument, problem: Problem): Section {
  const stepNumber = findStepNumber(content, problem.stepId);
  const heading = stepNumber === null ? 'Problem' : `Problem at step ${stepNumber}`;
  const resolutionTexts = resolutions
    .filter(({ problemId }) => problemId === problem.id)
    .map(({ actor, time, note }) => `Resolved by ${actor.name}, ${formatZonedDateTime(time)}\n${note}`);
  const blocks = createDetails([
    ['Note', problem.note],
    ['Reported', formatZonedDateTime({ ...event.time, timeMs: problem.reportedAtMs })],
    ['Status', resolutionTexts.join('\n') || 'Open'],
  ]);
  if (problem.photo) {
    const photo = createPrintedPhoto(problem.photo, SMALL_PHOTO_BOX, heading.toLowerCase(), '');
    blocks.push({ kind: 'photoRow', columnCount: SMALL_PHOTOS_PER_ROW, photos: [photo] });
  }
  return { heading, blocks };
}

function createSignatureSection({ event, revision }: RunRecordDocument): Section {
  const { actor, time, receivedAtMs } = event;
  return {
    heading: 'Signature',
    blocks: createDetails([
      ['Signed by', `${actor.name}, as the person who did this run, ${formatZonedDateTime(time)}`],
      [
        'Server received',
        receivedAtMs === undefined ? '' : formatZonedDateTime({ ...time, timeMs: receivedAtMs }),
      ],
      ['Content hash', revision.approval ? `SHA-256 ${revision.approval.contentHash}` : ''],
    ]),
  };
}

export function createRunRecordFileName({ content, event }: RunRecordDocument): string {
  return createFileName(content, ['Run record', formatDateTime(event.time).replace(':', '.')], 'pdf');
}

export function exportRunRecord(document: RunRecordDocument, options: PdfExportOptions): Promise<Uint8Array> {
  const { content, event, revision, workspaceName, exportTime } = document;
  const model: PrintModel = {
    title: cleanLine(content.title),
    overline: joinParts([cleanLine(workspaceName), 'Run record']),
    authorName: cleanLine(event.actor.name),
    marks: createRecordMarks({ ...content, label: `Run record · Rev ${revision.number}`, exportTime }),
    banner: createBanner(document),
    sections: [createSummarySection(document)],
    approvalRecord: null,
  };
  const problemSections = event.run.problems.map((problem) => createProblemSection(document, problem));
  return printPdf(
    {
      ...model,
      photos: listSectionPhotos(problemSections),
      extraRules: `${STEP_TABLE_RULES}.banner { white-space: pre-wrap; }`,
      renderBody: (getPhotoUrl) =>
        [
          renderBody(model, getPhotoUrl),
          renderStepTable(document),
          ...[...problemSections, createSignatureSection(document)].map(
            (section) => `<div class="unbroken">${renderSection(section, getPhotoUrl)}</div>`,
          ),
        ].join('\n'),
    },
    options,
  );
}
