import {
  addCategory,
  addComment,
  approveReview,
  archiveSop,
  ClientError,
  createSop,
  deleteSop,
  discardRevision,
  getDraftContent,
  getDraftEditor,
  getWorkspace,
  loadSopState,
  purgeExpiredSops,
  reinstateRevision,
  renameCategory,
  restoreSop,
  returnReview,
  saveTypedAnswer,
  findInterview,
  setFavourite,
  startRevision,
  submitForReview,
  suspendRevision,
  unarchiveSop,
  updateDraft,
  withdrawReview,
} from '@sop/client';
import { canEditDraft, MS_PER_DAY, TRASH_RETENTION_DAYS } from '@sop/domain';
import { buildSopContent, buildStep, recordVoiceNote } from '@sop/fakes';

import { drawContentEdit } from '../../teams/support/simulation/content-edits';
import {
  acknowledge,
  recordReview,
  resolveFirstProblem,
  runChecklist,
} from '../../teams/support/simulation/record-actions';
import { dumpStoredText } from './final-checks';
import type { SimulatedDevice, World } from './world';

const MAX_SOP_COUNT = 3;

async function addSop({ world: { ledger, random }, device, client }) {
  const steps = [0, 1].map(() => buildStep({ id: random.drawId(), text: ledger.createToken() }));
  const content = buildSopContent({
    code: `SOP-${random.drawInteger(20)}`,
    title: ledger.createToken(),
    steps,
  });
  ledger.recordEdit(device, await createSop(client, content), {}, content);
}

/** Records how `change` alters the draft. A category's name belongs to the settings. */
async function changeDraft({ world, device, client, sopId }, change: () => Promise<unknown>) {
  const readContent = async () => ({ ...(await getDraftContent(client, sopId)), category: null });
  const before = await readContent();
  await change();
  world.ledger.recordEdit(device, sopId, before, await readContent());
}

async function editDirectly(scene) {
  const { name, update } = await drawContentEdit(scene.world, scene.device, scene.sopId);
  scene.world.trace.push(`    ${name}`);
  await changeDraft(scene, () => updateDraft(scene.client, scene.sopId, update));
}

/** The edit stays unsaved until `finishTyping`. It can be made during a sync, on content that the merge has replaced. */
export async function typeInEditor({ world, device, client, sopId }) {
  const { name, update } = await drawContentEdit(world, device, sopId);
  const editor = await getDraftEditor(client, sopId);
  return () => {
    world.trace.push(`    ${name}`);
    const before = editor.getContent();
    editor.edit(update);
    world.ledger.recordEdit(
      device,
      sopId,
      { ...before, category: null },
      { ...editor.getContent(), category: null },
    );
    device.finishTyping = async () => {
      device.finishTyping = undefined;
      if (!(await editor.flush())) throw editor.store.getState().saveError;
    };
  };
}

async function recordVoice({ world: { ledger }, device, client, sopId }) {
  const speech = ledger.createToken();
  await recordVoiceNote(client, sopId, { answerKey: 'steps' }, { speech, liveTranscript: speech });
  ledger.recordEdit(device, sopId, {}, speech);
}

async function typeAnswer({ world: { ledger }, device, client, sopId }) {
  const before = (await findInterview(client, sopId))?.answers.find(({ answerKey }) => answerKey === 'steps');
  const text = ledger.createToken();
  await saveTypedAnswer(client, sopId, 'steps', text);
  ledger.recordEdit(device, sopId, before?.typedText ?? '', text);
}

async function editCategories({ world: { ledger, random }, device, client }) {
  const before = (await getWorkspace(client)).categories;
  if (random.drawBoolean()) await addCategory(client, ledger.createToken());
  else await renameCategory(client, before[0].id, ledger.createToken());
  ledger.recordEdit(device, null, before, (await getWorkspace(client)).categories);
}

/** A purge may erase what its device held, and nothing else. */
async function purgeTrash({ world: { ledger }, device, client }) {
  const textBefore = await dumpStoredText(client);
  device.dependencies.clock.advance(TRASH_RETENTION_DAYS * MS_PER_DAY);
  await purgeExpiredSops(client);
  for (const values of [ledger.savedValues, ledger.savedEvents]) {
    for (const [key, { sopId }] of values) {
      const wasHeld = textBefore.includes(key);
      if (sopId && wasHeld && (await loadSopState(client, sopId)).isPurged) values.delete(key);
    }
  }
}

function listSopActions(scene) {
  const { world, client, sopId, state } = scene;
  const { openRevision, approvedRevision } = state;
  const target = { sopId, submissionId: openRevision?.reviews.at(-1)?.submission.id ?? '' };
  const suspensionId = approvedRevision?.suspension?.id;
  const isEditable = canEditDraft(state);
  const isInReview = openRevision?.state === 'in_review';
  const submit = () => submitForReview(client, sopId, 'Updated.');
  const revise = () => startRevision(client, sopId, { keepDraftChanges: world.random.drawBoolean() });
  const candidates: [isOffered: unknown, name: string, weight: number, run: () => Promise<unknown>][] = [
    [isEditable, 'edit', 14, () => editDirectly(scene)],
    [isEditable, 'type', 6, async () => (await typeInEditor(scene))()],
    [isEditable, 'record', 2, () => recordVoice(scene)],
    [isEditable, 'type answer', 2, () => typeAnswer(scene)],
    [isEditable, 'submit', 4, submit],
    [isEditable, 'submit and approve', 8, async () => approveReview(client, await submit())],
    [isEditable && approvedRevision, 'discard', 1, () => discardRevision(client, sopId, openRevision.id)],
    [isInReview, 'approve', 12, () => approveReview(client, target)],
    [isInReview, 'return', 3, () => returnReview(client, target, 'Too vague.')],
    [isInReview, 'withdraw', 3, () => withdrawReview(client, target)],
    [isInReview, 'comment', 3, () => addComment(client, target, 'Check the tag.')],
    [!openRevision, 'revise', 14, () => changeDraft(scene, revise)],
    [approvedRevision, 'run', 5, () => runChecklist(scene)],
    [approvedRevision, 'resolve problem', 3, () => resolveFirstProblem(scene)],
    [approvedRevision, 'acknowledge', 2, () => acknowledge(scene)],
    [approvedRevision, 'periodic review', 2, () => recordReview(scene)],
    [
      approvedRevision,
      'suspend',
      1,
      () => suspendRevision(client, sopId, approvedRevision.id, 'Wrong breaker.'),
    ],
    [suspensionId, 'reinstate', 6, () => reinstateRevision(client, sopId, suspensionId, 'Checked.')],
    [true, 'favourite', 1, () => setFavourite(client, sopId, world.random.drawBoolean())],
    [true, 'archive', 1, () => archiveSop(client, sopId)],
    [state.archival, 'unarchive', 20, () => unarchiveSop(client, sopId)],
    [true, 'delete', 2, () => deleteSop(client, sopId)],
    [state.deletion, 'restore', 12, () => restoreSop(client, sopId)],
    [state.deletion, 'purge', 6, () => purgeTrash(scene)],
  ];
  return candidates
    .filter(([isOffered]) => isOffered)
    .map(([, name, weight, run]) => ({ name, weight, run }));
}

/** Chooses an SOP of `device`, most often the first, so that devices meet in it. */
export async function drawScene(world: World, device: SimulatedDevice) {
  const { client } = device;
  const rows = await client.database.selectFrom('libraryRows').select('sopId').orderBy('sopId').execute();
  const sopId = (world.random.drawBoolean(0.7) ? rows[0] : world.random.drawItem(rows))?.sopId ?? '';
  return { world, device, client, sopId, state: await loadSopState(client, sopId), sopCount: rows.length };
}

function listEvents({ client }: SimulatedDevice) {
  return client.database.selectFrom('events').select(['id', 'sopId', 'kind']).execute();
}

/** Does one thing that a user could do on `device`. */
export async function runUserAction(world: World, device: SimulatedDevice) {
  await device.finishTyping?.();
  const scene = await drawScene(world, device);
  const { name, run } = world.random.drawWeighted([
    {
      name: 'create',
      weight: scene.sopId ? Number(scene.sopCount < MAX_SOP_COUNT) : 20,
      run: () => addSop(scene),
    },
    { name: 'edit categories', weight: 2, run: () => editCategories(scene) },
    ...(scene.sopId ? listSopActions(scene) : []),
  ]);
  world.trace.push(`  ${device.name}: ${name} ${scene.sopId}`);
  const previousIds = (await listEvents(device)).map(({ id }) => id);
  try {
    await run();
  } catch (error) {
    if (!(error instanceof ClientError) || error.reason === 'not_found') throw error;
    world.trace.push(`    refused: ${error.reason}`);
  }
  // A second deletion or purge of an SOP holds no work, so a merge may drop it.
  for (const { id, sopId, kind } of await listEvents(device))
    if (!previousIds.includes(id) && kind !== 'sopDeleted' && kind !== 'sopPurged')
      world.ledger.savedEvents.set(id, { device, sopId });
}
