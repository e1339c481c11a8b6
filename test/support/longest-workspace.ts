import {
  answerReading,
  exportWorkspace,
  getRevisionView,
  handOverRun,
  recordPeriodicReview,
  reportProblem,
  startRun,
  suspendRevision,
  systemClock,
} from '@sop/client';
import {
  createChecklistItem,
  createEnergySource,
  createReference,
  createSafetyNote,
  getCalendarDate,
  MAX_NAME_LENGTH,
  MAX_RUN_NOTE_LENGTH,
  MAX_STEP_COUNT,
  MAX_TITLE_LENGTH,
} from '@sop/domain';
import {
  buildInspection,
  buildStep,
  createApprovedSop,
  createFakeDependencies,
  createTestClient,
} from '@sop/fakes';

const SENTENCE = 'Isolate the hydrodesulfurization recirculation pump P-3104A at disconnect DS-1207. ';

function buildText(length: number, text = SENTENCE) {
  return ''.padEnd(length, text).trim();
}

const LONG_NAME = buildText(MAX_NAME_LENGTH, 'Maximiliana Featherstonehaugh-Cholmondeley de la Cruz Ibáñez');
const LONG_NOTE = buildText(MAX_RUN_NOTE_LENGTH);

function buildLongestContent(codeSuffix: string) {
  const reading = { unit: 'mm/s RMS at 1kHz', minimum: -123456.789, maximum: 987654.321 };
  const firstStep = buildStep({
    id: 'first',
    sectionTitle: buildText(80),
    text: buildText(250),
    isCritical: true,
    checklist: [createChecklistItem({ id: 'vibration', text: buildText(120), reading })],
  });
  const ppeNames = [
    'Self-contained breathing apparatus',
    'Flame-resistant coveralls',
    'Electroconductive footwear',
    'Safety glasses',
    'Arc flash suit, category 4, 40 cal/cm²',
  ];
  return {
    code: `LOTO-HDS-WEST-3104A${codeSuffix}`,
    title: buildText(MAX_TITLE_LENGTH),
    equipment: buildText(100),
    ppeItems: ppeNames.map((name, index) => ({ id: `ppe-${index}`, name })),
    safetyNotes: [createSafetyNote({ id: 'note', level: 'danger', text: buildText(160), stepId: 'first' })],
    energySources: [
      createEnergySource({
        id: 'source',
        type: 'electrical',
        labelNumber: 12,
        magnitude: '4,160 V three-phase, with a 125 V DC control supply',
        isolationPoint: buildText(80),
      }),
    ],
    references: [createReference({ id: 'link', kind: 'link', url: `https://example.com/${'a'.repeat(90)}` })],
    steps: [firstStep, ...Array.from({ length: MAX_STEP_COUNT - 1 }, () => buildStep())],
  };
}

/** Returns a workspace file whose codes, titles, names, notes and step counts are at their limits. */
export async function buildLongestWorkspace() {
  const client = await createTestClient({ ...createFakeDependencies(), clock: systemClock }, LONG_NAME);
  const getRevisionId = async (sopId: string) => (await getRevisionView(client, sopId)).revision.id;

  const sopId = await createApprovedSop(client, buildLongestContent('1'));
  await recordPeriodicReview(client, sopId, await getRevisionId(sopId), {
    outcome: 'revision_needed',
    findings: buildText(300),
    inspection: buildInspection({ date: getCalendarDate(systemClock.getTime()), inspectorName: LONG_NAME }),
  });
  await startRun(client, sopId);
  await answerReading(client, sopId, 'vibration', { text: '123456.789', value: 123456.789 });
  await reportProblem(client, sopId, { stepId: 'first', note: LONG_NOTE, jpeg: null });
  const runId = await handOverRun(client, sopId, buildText(300));

  const suspendedSopId = await createApprovedSop(client, buildLongestContent('2'));
  await suspendRevision(client, suspendedSopId, await getRevisionId(suspendedSopId), buildText(300));

  const chunks: Uint8Array[] = [];
  await exportWorkspace(client, { write: async (bytes) => void chunks.push(bytes.slice()) });
  const file = { name: 'Longest.zip', mimeType: 'application/zip', buffer: Buffer.concat(chunks) };
  return { file, sopId, suspendedSopId, runId };
}
