import {
  approveReview,
  createSoloWorkspace,
  createSop,
  getRevisionView,
  openClient,
  setDisplayName,
  startRevision,
  submitForReview,
  suspendRevision,
  updateDraft,
  type Client,
  type ClientDependencies,
  type ReviewTarget,
} from '@sop/client';
import type { SopContent } from '@sop/domain';

import { buildSopContent } from './content-builders';
import { createFakeDependencies } from './fake-dependencies';

export const TEST_MEMBER_NAME = 'Maintenance Tech';

/** Opens a client past onboarding. An empty `displayName` leaves the member unnamed. */
export async function createTestClient(
  dependencies: ClientDependencies = createFakeDependencies(),
  displayName = TEST_MEMBER_NAME,
): Promise<Client> {
  const client = await openClient(dependencies);
  await createSoloWorkspace(client);
  if (displayName) await setDisplayName(client, displayName);
  return client;
}

/** Creates a draft that can be submitted. Without a `code`, it gets the next one: LOTO-001 first. */
export function createDraftSop(client: Client, overrides: Partial<SopContent> = {}): Promise<string> {
  return createSop(client, buildSopContent({ code: '', ...overrides }));
}

export async function createSubmittedSop(
  client: Client,
  overrides: Partial<SopContent> = {},
): Promise<ReviewTarget> {
  return submitForReview(client, await createDraftSop(client, overrides));
}

export async function createApprovedSop(
  client: Client,
  overrides: Partial<SopContent> = {},
): Promise<string> {
  const target = await createSubmittedSop(client, overrides);
  await approveReview(client, target);
  return target.sopId;
}

/** Starts the next revision of an approved SOP, as a draft with `overrides`. */
export async function reviseSop(
  client: Client,
  sopId: string,
  overrides: Partial<SopContent>,
): Promise<void> {
  await startRevision(client, sopId);
  await updateDraft(client, sopId, (content) => ({ ...content, ...overrides }));
}

export async function approveNextRevision(
  client: Client,
  sopId: string,
  overrides: Partial<SopContent>,
): Promise<void> {
  await reviseSop(client, sopId, overrides);
  await approveReview(client, await submitForReview(client, sopId, 'Updated after the walk-down.'));
}

/** Suspends the approved revision with the reason "Wrong breaker." */
export async function suspendApprovedRevision(client: Client, sopId: string): Promise<void> {
  const { revision } = await getRevisionView(client, sopId);
  await suspendRevision(client, sopId, revision.id, 'Wrong breaker.');
}
