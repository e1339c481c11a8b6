import { createChecklistItem, runResultSchema, type RunResult, type Step } from '@sop/domain';

import { buildStep } from './content-builders';

/** Returns the steps "lock", with the check "tag"; "drain", with the reading "level"; and the critical "verify", with the reading "pressure". */
export function buildRunSteps(): Step[] {
  const level = { unit: 'mm', minimum: null, maximum: 100 };
  const pressure = { unit: 'bar', minimum: -0.5, maximum: 0.5 };
  return [
    buildStep({
      id: 'lock',
      text: 'Lock DS-12.',
      checklist: [createChecklistItem({ id: 'tag', text: 'Tag is on' })],
    }),
    buildStep({
      id: 'drain',
      text: 'Open drain V-33.',
      checklist: [createChecklistItem({ id: 'level', text: 'Sump level', reading: level })],
    }),
    buildStep({
      id: 'verify',
      text: 'Read the casing gauge.',
      isCritical: true,
      checklist: [createChecklistItem({ id: 'pressure', text: 'Casing pressure', reading: pressure })],
    }),
  ];
}

/** Returns a valid, completed run of `buildRunSteps`. */
export function buildRunResult(overrides: Partial<RunResult> = {}): RunResult {
  return runResultSchema.parse({
    id: 'run',
    revisionId: 'revision',
    startedAtMs: 1,
    answers: {
      tag: { result: 'passed', answeredAtMs: 2 },
      level: { result: 'passed', answeredAtMs: 3, reading: { text: '40', value: 40 } },
      pressure: { result: 'passed', answeredAtMs: 4, reading: { text: '0,2', value: 0.2 } },
    },
    stepCompletionTimesMs: { lock: 2, drain: 3, verify: 4 },
    outcome: 'completed',
    stopReason: '',
    ...overrides,
  });
}
