import { createHash, randomUUID } from 'node:crypto';

import { addMember, buildJpeg, createTeam, type TestMember, type TestServer } from '@sop/dev-server/testing';
import {
  applyFieldChanges,
  computeContentHash,
  getMediaUrlPath,
  SYNC_ENDPOINTS,
  TEAM_ENDPOINTS,
  type FieldChanges,
  type Role,
  type SopContent,
} from '@sop/domain';
import { buildPhoto, buildSopContent } from '@sop/fakes';

export type ApiTeam = Awaited<ReturnType<typeof createApiTeam>>;

/**
 * A team whose members call the API directly, without a client's checks. `founder` and `reviewer` are for
 * set-up. `removed` was an owner, and `outsider` owns another team; both address this one.
 */
export async function createApiTeam(server: TestServer) {
  const founder = await createTeam(await server.signIn(undefined, 'Founder'));
  const { workspaceId } = founder;
  const addNamedMember = async (name: string, role: Role, inviter = founder) =>
    addMember(inviter, await server.signIn(undefined, name), [role]);
  const team = {
    founder,
    reviewer: await addNamedMember('Reviewer', 'approver'),
    reader: await addNamedMember('Operator', 'reader'),
    author: await addNamedMember('Maintenance Tech', 'author'),
    approver: await addNamedMember('Shift Supervisor', 'approver'),
    owner: await addNamedMember('Plant Manager', 'owner'),
    removed: await addNamedMember('Former Owner', 'owner'),
    outsider: { ...(await addNamedMember('Other Owner', 'owner', await createTeam(founder))), workspaceId },
  };
  await founder.call(TEAM_ENDPOINTS.removeMember, {
    params: { workspaceId, memberId: team.removed.memberId },
  });
  return team;
}

export function pullPage(member: TestMember, since?: string) {
  return member.call(SYNC_ENDPOINTS.pull, {
    query: { workspaceId: member.workspaceId, ...(since && { since }) },
  });
}

/** Returns what a pull from the start gives `member` of `sopId`. */
export async function pullSop(member: TestMember, sopId: string) {
  return (await pullPage(member)).sops.find((sop) => sop.sopId === sopId);
}

/** Returns "accepted", the change's rejection, or the reason for which the request was refused. */
export async function pushChange(member: TestMember, change: object, since?: string): Promise<string> {
  const { workspaceId } = member;
  const cursor = since ?? (await member.send(SYNC_ENDPOINTS.pull, { query: { workspaceId } })).json().cursor;
  const body = (
    await member.send(SYNC_ENDPOINTS.push, { body: { workspaceId, since: cursor, changes: [change] } })
  ).json();
  return body.reason ?? body.results[0].rejection ?? 'accepted';
}

export function buildMemberEvent<Payload extends object>(
  member: TestMember,
  sopId: string,
  payload: Payload,
) {
  const actor = { memberId: member.memberId, name: member.user.displayName };
  return {
    id: randomUUID(),
    sopId,
    actor,
    time: { timeMs: 1, utcOffsetMinutes: 0 },
    timestampMs: 1,
    ...payload,
  };
}

export function buildEventChange(member: TestMember, sopId: string, payload: object) {
  const event = buildMemberEvent(member, sopId, payload);
  return { id: event.id, kind: 'event', event };
}

export function pushEvent(member: TestMember, sopId: string, payload: object) {
  return pushChange(member, buildEventChange(member, sopId, payload));
}

export function buildFields(changes: FieldChanges) {
  return applyFieldChanges({}, changes, { deviceId: 'direct', timeMs: Date.now() });
}

export function pushFields(member: TestMember, sopId: string, fields: object) {
  return pushChange(member, { id: randomUUID(), kind: 'draft', sopId, fields });
}

/** Stores an event that a test builds on, and returns its id. */
export async function storeEvent(member: TestMember, sopId: string, payload: object) {
  const change = buildEventChange(member, sopId, payload);
  const answer = await pushChange(member, change);
  if (answer !== 'accepted') throw new Error(`event ${JSON.stringify(payload)} was answered with ${answer}`);
  return change.id;
}

export async function storeDraft(member: TestMember) {
  const sopId = randomUUID();
  return { sopId, revisionId: await storeEvent(member, sopId, { kind: 'sopCreated' }) };
}

export function buildSubmission(revisionId: string, overrides: Partial<SopContent> = {}) {
  const contentJson = JSON.stringify(buildSopContent({ code: randomUUID().slice(0, 18), ...overrides }));
  const contentHash = computeContentHash(contentJson);
  return {
    kind: 'reviewSubmitted',
    revisionId,
    contentJson,
    contentHash,
    changeSummary: 'Updated.',
    approverId: null,
  };
}

export function buildApproval({ submissionId, contentHash }: { submissionId: string; contentHash: string }) {
  return { kind: 'reviewApproved', submissionId, contentHash, isSelfApproval: false };
}

type Draft = Awaited<ReturnType<typeof storeDraft>>;

export async function storeSubmission(member: TestMember, draft: Draft, overrides: Partial<SopContent> = {}) {
  const submission = buildSubmission(draft.revisionId, overrides);
  return {
    ...draft,
    contentHash: submission.contentHash,
    submissionId: await storeEvent(member, draft.sopId, submission),
  };
}

export async function storeApprovedSop(
  { founder, reviewer }: ApiTeam,
  draft?: Draft,
  overrides: Partial<SopContent> = {},
) {
  const sop = await storeSubmission(founder, draft ?? (await storeDraft(founder)), overrides);
  await storeEvent(reviewer, sop.sopId, buildApproval(sop));
  return sop;
}

/** Uploads new bytes as `mediaId`. Returns the response with the value for a content's `photo` field. */
export async function uploadPhoto(
  { app }: TestServer,
  { workspaceId, headers }: TestMember,
  sopId: string,
  mediaId: string = randomUUID(),
) {
  const body = await buildJpeg();
  const url = getMediaUrlPath({ workspaceId, sopId, mediaId });
  const response = await app.inject({
    method: 'PUT',
    url,
    body,
    headers: { ...headers, 'content-type': 'image/jpeg' },
  });
  return {
    response,
    url,
    photo: buildPhoto({ mediaId, sha256: createHash('sha256').update(body).digest('hex') }),
  };
}

export const ACTOR_NAMES = ['reader', 'author', 'approver', 'owner', 'removed', 'outsider'] as const;

/** Returns the answer that each actor must get: `success` for `roles`, and a refusal for the others. */
export function buildExpectedAnswers(roles: Role[], success: string) {
  const getAnswer = (role: Role) => (roles.includes(role) ? success : 'role_missing');
  return {
    reader: getAnswer('reader'),
    author: getAnswer('author'),
    approver: getAnswer('approver'),
    owner: getAnswer('owner'),
    removed: 'member_removed',
    outsider: 'workspace_unknown',
  };
}
