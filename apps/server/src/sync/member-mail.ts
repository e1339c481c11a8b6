import type { Member } from '@sop/domain';

import { enqueueMail } from '../mail/outbox';
import type { WorkspaceWrite } from './workspace-write';

type Recipient = Pick<Member, 'id' | 'roles'> & { email: string };

export function listMemberAddresses({ transaction, workspaceId }: WorkspaceWrite): Promise<Recipient[]> {
  return transaction
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['members.id', 'roles', 'email'])
    .where('workspaceId', '=', workspaceId)
    .where('removedAtMs', 'is', null)
    .execute();
}

/** Returns one line, as a subject needs, such as "LOTO-003 rev 2, Pump P-3 lockout". */
export function formatRevisionName(
  { code, title }: { code: string; title: string },
  revisionNumber: number,
): string {
  return `${code} rev ${revisionNumber}, ${title}`.replace(/\s+/g, ' ');
}

/** Empty `paragraphs` are left out. */
export async function enqueueMemberMail(
  { transaction }: WorkspaceWrite,
  recipients: Recipient[],
  subject: string,
  paragraphs: string[],
): Promise<void> {
  for (const { email } of recipients)
    await enqueueMail(transaction, { to: email, subject, text: paragraphs.filter(Boolean).join('\n\n') });
}
