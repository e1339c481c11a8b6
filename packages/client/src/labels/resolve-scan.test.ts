import { createPrintedCopy, MS_PER_DAY, TRASH_RETENTION_DAYS } from '@sop/domain';
import {
  approveNextRevision,
  createApprovedSop,
  createDraftSop,
  createTestClient,
  reviseSop,
  suspendApprovedRevision,
} from '@sop/fakes';
import { describe, expect, it } from 'vitest';

import {
  approveReview,
  archiveSop,
  deleteSop,
  getRevisionView,
  purgeExpiredSops,
  resolveScan,
  submitForReview,
} from '..';

/** Returns the link on a page that is printed now from the SOP's default revision. */
async function printPage(client, sopId) {
  const { revision } = await getRevisionView(client, sopId);
  return { sopId, copy: createPrintedCopy(revision.number, revision.approval) };
}

async function createPrintedSop(createSop = createApprovedSop) {
  const client = await createTestClient();
  const sopId = await createSop(client);
  return { client, sopId, pageLink: await printPage(client, sopId), labelLink: { sopId, copy: null } };
}

const approveRevision = (client, sopId) => approveNextRevision(client, sopId, { scope: 'All' });

async function deleteForGood(client, sopId) {
  await deleteSop(client, sopId);
  client.clock.advance((TRASH_RETENTION_DAYS + 1) * MS_PER_DAY);
  await purgeExpiredSops(client);
}

describe.each([
  ['is unchanged', async () => {}, 'current', 'current', 1],
  ['has a new draft', (client, sopId) => reviseSop(client, sopId, { scope: 'All' }), 'current', 'current', 1],
  ['has a new approved revision', approveRevision, 'superseded', 'current', 2],
  ['is suspended', suspendApprovedRevision, 'suspended', 'suspended', undefined],
  ['is archived', archiveSop, 'archived', 'archived', undefined],
  ['is in Trash', deleteSop, 'in_trash', 'in_trash', undefined],
  ['is purged', deleteForGood, 'purged', 'purged', undefined],
])('when the SOP %s', (_name, changeSop, expectedPageVerdict, expectedLabelVerdict, expectedUsableNumber) => {
  it(`reports a printed page as ${expectedPageVerdict}`, async () => {
    const { client, sopId, pageLink } = await createPrintedSop();
    await changeSop(client, sopId);

    const result = await resolveScan(client, pageLink);

    expect(result).toMatchObject({
      verdict: expectedPageVerdict,
      code: 'LOTO-001',
      title: 'Pump P-3 lockout',
    });
    expect(result.usableRevision?.number).toBe(expectedUsableNumber);
  });

  it(`reports a label as ${expectedLabelVerdict}`, async () => {
    const { client, sopId, labelLink } = await createPrintedSop();
    await changeSop(client, sopId);

    expect(await resolveScan(client, labelLink)).toMatchObject({ verdict: expectedLabelVerdict });
  });
});

describe('resolveScan', () => {
  it('reports the page of a draft as a draft after that revision is approved', async () => {
    const { client, sopId, pageLink } = await createPrintedSop(createDraftSop);
    await approveReview(client, await submitForReview(client, sopId));

    expect(await resolveScan(client, pageLink)).toMatchObject({
      verdict: 'draft_copy',
      usableRevision: { number: 1 },
    });
  });

  it('reports the label of a draft as not approved', async () => {
    const { client, labelLink } = await createPrintedSop(createDraftSop);

    expect(await resolveScan(client, labelLink)).toMatchObject({ verdict: 'not_approved' });
  });

  it('offers no revision for a superseded page whose successor is suspended', async () => {
    const { client, sopId, pageLink } = await createPrintedSop();
    await approveRevision(client, sopId);
    await suspendApprovedRevision(client, sopId);

    expect(await resolveScan(client, pageLink)).toMatchObject({
      verdict: 'superseded',
      usableRevision: null,
    });
  });

  it('offers no revision for a page that is newer than the device knows', async () => {
    const { client, sopId } = await createPrintedSop();

    const result = await resolveScan(client, { sopId, copy: { revisionNumber: 2, hashPrefix: '0123abcd' } });

    expect(result).toMatchObject({ verdict: 'newer_copy', usableRevision: null });
  });

  it('reports a mismatch for the current revision number with other content', async () => {
    const { client, sopId } = await createPrintedSop();

    const result = await resolveScan(client, { sopId, copy: { revisionNumber: 1, hashPrefix: '0123abcd' } });

    expect(result).toMatchObject({ verdict: 'mismatched_copy' });
  });

  it('returns null for an unknown SOP', async () => {
    expect(await resolveScan(await createTestClient(), { sopId: 'unknown', copy: null })).toBeNull();
  });
});
