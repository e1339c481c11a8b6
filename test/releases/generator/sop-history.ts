import {
  answerCheck,
  answerReading,
  completeRun,
  completeStep,
  continueRun,
  handOverRun,
  reportProblem,
  startRun,
  storePhoto,
  updateDraft,
  type Client,
} from '@sop/client';
import { buildJpeg } from '@sop/dev-server/testing';
import { createEnergySource, createReference, createSafetyNote, type Category } from '@sop/domain';
import { buildRunSteps, createDraftSop } from '@sop/fakes';

const PHOTO_SIZE = { width: 16, height: 12 };

async function createJpeg() {
  return { bytes: new Uint8Array(await buildJpeg(PHOTO_SIZE.width, PHOTO_SIZE.height)), ...PHOTO_SIZE };
}

export async function setFirstStepPhoto(client: Client, sopId: string) {
  const photo = await storePhoto(client, sopId, await createJpeg());
  photo.annotations = [
    { id: 'arrow', shape: 'arrow', start: { x: 0.1, y: 0.2 }, end: { x: 0.5, y: 0.5 } },
    { id: 'label', shape: 'label', start: { x: 0.6, y: 0.6 }, text: 'OFF' },
  ];
  await updateDraft(client, sopId, ({ steps: [firstStep, ...otherSteps], ...content }) => ({
    ...content,
    steps: [{ ...firstStep, sectionTitle: 'Isolate', photo }, ...otherSteps],
  }));
}

/** Creates a draft that has every kind of field, and the steps of `buildRunSteps`. */
export async function createLockoutDraft(client: Client, category: Category) {
  const sopId = await createDraftSop(client, {
    category,
    tags: ['Line 2', 'Ölwechsel'],
    equipment: 'Pump P-3',
    purpose: 'Isolate the pump for a seal change – „Łódź“ 🔧',
    scope: "The mechanics' shift.\nNot contractors.",
    reviewIntervalMonths: 6,
    steps: buildRunSteps(),
    safetyNotes: [createSafetyNote({ id: 'arc', level: 'danger', text: 'Arc flash.', stepId: 'lock' })],
    energySources: [
      createEnergySource({
        id: 'motor',
        type: 'electrical',
        labelNumber: 2,
        magnitude: '480 V',
        isolationPoint: 'DS-12',
        method: 'Open and lock.',
        verification: 'Try the start button.',
      }),
    ],
    references: [
      createReference({ id: 'manual', kind: 'link', title: 'Manual', url: 'https://example.com/' }),
    ],
  });
  await setFirstStepPhoto(client, sopId);
  return sopId;
}

/** Leaves a run unfinished after its first step, with a reported problem that has a photo. */
export async function startRunWithProblem(client: Client, sopId: string, note: string) {
  await startRun(client, sopId);
  await answerCheck(client, sopId, 'tag', 'passed');
  await completeStep(client, sopId, 'lock');
  await reportProblem(client, sopId, { stepId: 'drain', note, jpeg: await createJpeg() });
}

/** Records a run that is handed over, and the run that completes it. */
export async function recordHandedOverRun(client: Client, sopId: string) {
  await startRunWithProblem(client, sopId, 'V-33 leaks.');
  await continueRun(client, await handOverRun(client, sopId, 'My lock is on.'), 'Night Operator');
  await answerReading(client, sopId, 'level', { text: '40', value: 40 });
  await completeStep(client, sopId, 'drain');
  await answerReading(client, sopId, 'pressure', { text: '0,2', value: 0.2 });
  await completeStep(client, sopId, 'verify');
  await completeRun(client, sopId);
}
