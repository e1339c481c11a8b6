import { acknowledgeRevision, getRevisionView, recordPeriodicReview, type Client } from '@sop/client';
import { getCalendarDate, type LockoutInspection, type PeriodicReview } from '@sop/domain';

export function buildInspection(overrides: Partial<LockoutInspection> = {}): LockoutInspection {
  return {
    machine: 'Pump P-3',
    date: '2027-01-10',
    employeeNames: ['Line Operator', 'Electrician'],
    inspectorName: 'Safety Lead',
    ...overrides,
  };
}

/** Records "reviewed, no change" on the approved revision, with an inspection of today. */
export async function reviewApprovedRevision(
  client: Client,
  sopId: string,
  overrides: Partial<PeriodicReview> = {},
): Promise<void> {
  const { revision } = await getRevisionView(client, sopId);
  const inspection = buildInspection({ date: getCalendarDate(client.clock.getTime()) });
  await recordPeriodicReview(client, sopId, revision.id, {
    outcome: 'no_change',
    findings: '',
    inspection,
    ...overrides,
  });
}

export async function acknowledgeApprovedRevision(client: Client, sopId: string): Promise<void> {
  await acknowledgeRevision(client, sopId, (await getRevisionView(client, sopId)).revision.id);
}
