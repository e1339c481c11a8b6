import {
  buildEvent,
  buildPhoto,
  buildRunResult,
  buildRunSteps,
  buildSopContent,
  buildStep,
} from '@sop/fakes';
import { buildExportOptions } from '@sop/fakes/export-builders';
import { extractPdfPageTexts } from '@sop/fakes/pdf-text';
import { describe, expect, it } from 'vitest';

import { exportRunRecord } from './export-run-record';

const CHROMIUM_TIMEOUT_MS = 60_000;
const PROBLEM = { id: 'leak', stepId: 'drain', note: 'V-33 leaks.', photo: buildPhoto(), reportedAtMs: 5 };

async function exportText(runOverrides, resolutions = [], steps = buildRunSteps()) {
  const document = {
    event: buildEvent({ kind: 'checklistRunEnded', run: buildRunResult(runOverrides) }, 'Operator'),
    revision: { number: 2, approval: null },
    content: buildSopContent({ steps }),
    resolutions,
    continuations: [],
    workspaceName: 'North Plant',
    exportTime: { timeMs: 0, utcOffsetMinutes: 0 },
  };
  const pageTexts = await extractPdfPageTexts(await exportRunRecord(document, buildExportOptions()));
  return pageTexts.join(' ').replace(/\s+/g, ' ');
}

describe('exportRunRecord', { timeout: CHROMIUM_TIMEOUT_MS }, () => {
  it('never breaks a line inside a tag', async () => {
    const text = Array.from({ length: 50 }, (_, index) => `${'i'.repeat(index % 7)}x DS-12`).join(' ');

    expect((await exportText({}, [], [buildStep({ text })])).match(/DS-12/g)).toHaveLength(50);
  });

  it('prints a reading with its limits and its typed text', async () => {
    expect(await exportText({})).toMatch(
      /Casing pressure ?-0\.5 to 0\.5 bar ?Passed · 0\.2 bar ?\(typed ?"0,2"\)/,
    );
  });

  it('starts a failed run with its step, its reason and the warning about locks', async () => {
    const text = await exportText({
      outcome: 'failed',
      failedStepId: 'verify',
      stopReason: 'V-31 is passing.',
    });

    expect(text).toMatch(/CRITICAL STEP 3 FAILED ?V-31 is passing\. ?Locks may still be on/);
  });

  it('names who did each step of a continued run', async () => {
    const handover = {
      runId: 'first',
      memberName: 'Day Tech',
      handedOverAtMs: 2,
      note: 'On.',
      completedStepCount: 1,
    };

    expect(await exportText({ handovers: [handover] })).toMatch(
      /Lock DS-12\. ?Done ?Day Tech.*V-33\. ?Done ?Operator/,
    );
  });

  it('prints a problem with its resolution', async () => {
    const resolution = buildEvent(
      { kind: 'problemResolved', runId: 'run', problemId: 'leak', note: 'New seal.' },
      'Lead',
    );

    expect(await exportText({ problems: [PROBLEM] }, [resolution])).toMatch(
      /V-33 leaks\..*Resolved by Lead.*New seal\./,
    );
  });

  it('prints markup in a note as text', async () => {
    expect(await exportText({ outcome: 'stopped', stopReason: '<b>Hot</b> & wet' })).toContain(
      '<b>Hot</b> & wet',
    );
  });
});
