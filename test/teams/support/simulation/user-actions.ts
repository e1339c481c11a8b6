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
  getReviewView,
  getWorkspace,
  listConflicts,
  loadSopState,
  reinstateRevision,
  removeCategory,
  renameCategory,
  restoreConflictValue,
  restoreSop,
  returnReview,
  saveDraftChanges,
  startRevision,
  submitForReview,
  suspendRevision,
  unarchiveSop,
  withdrawReview,
  type Client,
} from '@sop/client';
import { canEditDraft, computeFieldChanges, hasPermission, isOwnSubmission, type Member } from '@sop/domain';
import { buildSopContent, buildStep } from '@sop/fakes';

import { syncAll } from '../team-devices';
import { drawContentEdit } from './content-edits';
import { assertStoredOnDevice } from './invariants';
import { acknowledge, recordReview, resolveFirstProblem, runChecklist } from './record-actions';
import type { Scene, SimulatedDevice, World } from './world';

const MAX_SOP_COUNT = 3;

interface Action {
  name: string;
  weight: number;
  run(): Promise<unknown>;
}

async function addSop({ world: { ledger, random }, device, client }: Omit<Scene, 'sopId' | 'state'>) {
  const steps = [0, 1].map(() => buildStep({ id: random.drawId(), text: ledger.createToken() }));
  const content = buildSopContent({ code: '', title: ledger.createToken(), steps });
  const sopId = await createSop(client, content);
  ledger.recordEdit(device, sopId, {}, content);
  return sopId;
}

async function editDirectly({ world, device, client, sopId }: Scene) {
  const { name, update } = await drawContentEdit(world, device, sopId);
  world.trace.push(`    ${name}`);
  const before = await getDraftContent(client, sopId);
  await saveDraftChanges(client, sopId, computeFieldChanges(before, update(before)));
  await assertStoredOnDevice(device, recordDraftEdit(world, device, sopId, before, update(before)));
}

function recordDraftEdit(
  { ledger }: World,
  device: SimulatedDevice,
  sopId: string,
  before: object,
  after: object,
) {
  return ledger.recordEdit(device, sopId, { ...before, category: null }, { ...after, category: null });
}

/** The edit stays unsaved until `saveEditor`, so a sync in between makes the editor's content stale. */
async function typeInEditor({ world, device, client, sopId }: Scene) {
  const { name, update } = await drawContentEdit(world, device, sopId);
  const editor = await getDraftEditor(client, sopId);
  const before = editor.getContent();
  const isUndo = editor.store.getState().canUndo && world.random.drawBoolean(0.4);
  world.trace.push(`    ${isUndo ? 'undo' : name}`);
  if (isUndo) editor.undo();
  else editor.edit(update);
  const tokens = recordDraftEdit(world, device, sopId, before, editor.getContent());
  device.finishTyping = async () => {
    device.finishTyping = undefined;
    if (!(await editor.flush())) throw editor.store.getState().saveError;
    await assertStoredOnDevice(device, tokens);
  };
}

async function submit({ world, device, client, sopId, state }: Scene) {
  const { submissionId } = await submitForReview(client, sopId, world.ledger.createToken());
  const { content, review } = await getReviewView(client, { sopId, submissionId });
  world.ledger.submissions.set(submissionId, {
    contentJson: JSON.stringify(content),
    changeSummary: review.submission.changeSummary,
    authorIds: [device.memberId, state.openRevision?.start.actor.memberId ?? ''],
  });
  return { sopId, submissionId };
}

async function revise({ world, device, client, sopId }: Scene) {
  const before = await getDraftContent(client, sopId);
  await startRevision(client, sopId, { keepDraftChanges: world.random.drawBoolean() });
  recordDraftEdit(world, device, sopId, before, await getDraftContent(client, sopId));
}

async function restoreConflict({ world, device, client, sopId, state }: Scene) {
  const conflict = world.random.drawItem(await listConflicts(client, sopId, state.openRevision?.id ?? ''));
  if (!conflict) return;
  world.trace.push(`    ${conflict.event.fieldPath} = ${JSON.stringify(conflict.event.losingValue)}`);
  const before = await getDraftContent(client, sopId);
  await restoreConflictValue(client, conflict.event);
  recordDraftEdit(world, device, sopId, before, await getDraftContent(client, sopId));
}

async function editCategories({ world: { ledger, random }, device, client }: Scene) {
  const before = (await getWorkspace(client)).categories;
  const category = random.drawItem(before);
  if (!category) await addCategory(client, ledger.createToken());
  else if (random.drawBoolean(0.25)) await removeCategory(client, category.id);
  else await renameCategory(client, category.id, ledger.createToken());
  ledger.recordEdit(device, null, before, (await getWorkspace(client)).categories);
}

/** Returns the actions that the SOP's state offers. The client refuses those that the member's roles do not allow. */
function listSopActions(scene: Scene, member: Member): Action[] {
  const { world, client, sopId, state } = scene;
  const { openRevision, approvedRevision } = state;
  const target = { sopId, submissionId: openRevision?.reviews.at(-1)?.submission.id ?? '' };
  const revisionId = approvedRevision?.id ?? '';
  const suspensionId = approvedRevision?.suspension?.id ?? '';
  const canEdit = hasPermission(member, 'editDrafts');
  const canApprove =
    hasPermission(member, 'approve') && !isOwnSubmission(state, target.submissionId, member.id);
  const isEditable = canEdit && canEditDraft(state);
  const isInReview = openRevision?.state === 'in_review';
  const candidates: [isOffered: unknown, name: string, weight: number, run: Action['run']][] = [
    [isEditable, 'edit', 14, () => editDirectly(scene)],
    [isEditable, 'type', 14, () => typeInEditor(scene)],
    [isEditable, 'restore conflict', 2, () => restoreConflict(scene)],
    [isEditable, 'submit', 6, () => submit(scene)],
    [
      isEditable && approvedRevision,
      'discard',
      1,
      () => discardRevision(client, sopId, openRevision?.id ?? ''),
    ],
    [isInReview, 'approve', canApprove ? 40 : 1, () => approveReview(client, target)],
    [isInReview, 'return', 3, () => returnReview(client, target, world.ledger.createToken())],
    [isInReview, 'withdraw', 2, () => withdrawReview(client, target)],
    [isInReview, 'comment', 3, () => addComment(client, target, world.ledger.createToken())],
    [canEdit && !openRevision, 'revise', 12, () => revise(scene)],
    [approvedRevision, 'run', 6, () => runChecklist(scene)],
    [approvedRevision, 'resolve problem', 4, () => resolveFirstProblem(scene)],
    [approvedRevision, 'acknowledge', 3, () => acknowledge(scene)],
    [approvedRevision, 'periodic review', 2, () => recordReview(scene)],
    [approvedRevision, 'suspend', 2, () => suspendRevision(client, sopId, revisionId, 'Wrong breaker.')],
    [suspensionId, 'reinstate', 4, () => reinstateRevision(client, sopId, suspensionId, 'Checked.')],
    [true, 'archive', 1, () => archiveSop(client, sopId)],
    [state.archival, 'unarchive', 20, () => unarchiveSop(client, sopId)],
    [true, 'delete', 1, () => deleteSop(client, sopId)],
    [state.deletion, 'restore', 4, () => restoreSop(client, sopId)],
  ];
  return candidates
    .filter(([isOffered]) => isOffered)
    .map(([, name, weight, run]) => ({ name, weight, run }));
}

function listUnsyncedEvents({ database }: Client) {
  return database.selectFrom('events').select(['id', 'sopId']).where('isUnsynced', '=', 1).execute();
}

/** Random actions take long to reach an approval, so some scenarios start from one. */
export async function approveFirstSop(world: World) {
  const [owner, device] = world.devices;
  const { client } = device;
  const sopId = await addSop({ world, device, client });
  const target = await submit({ world, device, client, sopId, state: await loadSopState(client, sopId) });
  await syncAll(device, owner);
  await approveReview(owner.client, target);
  await syncAll(...world.devices);
}

/** Does one thing that a user could do on `device`. */
export async function runUserAction(world: World, device: SimulatedDevice) {
  await device.finishTyping?.();
  const { client } = device;
  const rows = await client.database.selectFrom('libraryRows').select('sopId').orderBy('sopId').execute();
  // The first SOP is chosen most often, so that devices meet in it.
  const sopId = (world.random.drawBoolean() ? rows[0] : world.random.drawItem(rows))?.sopId ?? '';
  const scene = { world, device, client, sopId, state: await loadSopState(client, sopId) };
  const { member } = await getWorkspace(client);
  const { name, run } = world.random.drawWeighted([
    {
      name: 'create',
      weight: rows.length === 0 ? 20 : Number(rows.length < MAX_SOP_COUNT),
      run: () => addSop(scene),
    },
    { name: 'edit categories', weight: 2, run: () => editCategories(scene) },
    ...(sopId ? listSopActions(scene, member) : []),
  ]);

  world.trace.push(`  ${device.name}: ${name} ${sopId}`);
  const previousIds = (await listUnsyncedEvents(client)).map(({ id }) => id);
  try {
    await run();
  } catch (error) {
    if (!(error instanceof ClientError) || error.reason === 'not_found') throw error;
    world.trace.push(`    refused: ${error.reason}`);
  }
  for (const event of await listUnsyncedEvents(client))
    if (!previousIds.includes(event.id))
      world.ledger.savedEvents.set(event.id, { device, sopId: event.sopId });
}
