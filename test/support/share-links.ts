import { createHash } from 'node:crypto';

import { buildJpeg, createTeam, insertSopEvents, TEST_SOP_ID } from '@sop/dev-server/testing';
import { TEAM_ENDPOINTS } from '@sop/domain';
import {
  buildApprovalEvent,
  buildEvent,
  buildPhoto,
  buildSopContent,
  buildStep,
  buildSubmissionEvent,
} from '@sop/fakes';
import { strFromU8, unzipSync } from 'fflate';

export async function buildContentWithPhoto() {
  const jpeg = await buildJpeg();
  const photo = buildPhoto({ sha256: createHash('sha256').update(jpeg).digest('hex') });
  return { jpeg, photo, contentWithPhoto: buildSopContent({ steps: [buildStep({ photo })] }) };
}

/** Returns `start` with the events that submit and approve its revision. */
export function buildApprovedRevision(start, content = buildSopContent()) {
  const submission = buildSubmissionEvent(start.id, content);
  return [start, submission, buildApprovalEvent(submission)];
}

export function createShareLink(member, revisionId) {
  const params = { workspaceId: member.workspaceId, sopId: TEST_SOP_ID };
  return member.call(TEAM_ENDPOINTS.createShareLink, { params, body: { revisionId, lifetimeDays: 7 } });
}

/** Creates a team with `content` as an approved revision, and a link to it that is valid for 7 days. */
export async function shareRevision(server, content = buildSopContent(), teamOptions = {}) {
  const owner = await createTeam(await server.signIn(), teamOptions);
  const start = buildEvent({ kind: 'sopCreated' });
  const appendEvents = (...events) => insertSopEvents(server, owner.workspaceId, events);
  await appendEvents(...buildApprovedRevision(start, content));
  return { owner, appendEvents, link: await createShareLink(owner, start.id) };
}

export function readDocxXml({ rawPayload }) {
  return strFromU8(unzipSync(rawPayload)['word/document.xml']);
}
