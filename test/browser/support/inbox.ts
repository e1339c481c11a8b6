import { randomBytes } from 'node:crypto';

import { expect } from '@playwright/test';
import { getSignInCode, type ReceivedMail } from '@sop/dev-server';

const MAIL_TIMEOUT_MS = 10_000;

/** Returns an address that no other test or run uses. */
export function createEmail(prefix: string): string {
  return `${prefix.toLowerCase()}-${randomBytes(4).toString('hex')}@example.com`;
}

/** The development server's inbox, as one test sees it. */
export class Inbox {
  private readonly readMessageCounts = new Map<string, number>();

  constructor(private readonly inboxUrl: string) {}

  /** Returns the mail to `email`, oldest first. */
  async listMail(email: string): Promise<ReceivedMail[]> {
    const response = await fetch(`${this.inboxUrl}/messages`);
    const messages: ReceivedMail[] = await response.json();
    return messages.filter(({ to }) => to === email.toLowerCase());
  }

  /** Waits for a sign-in code to `email` that arrived after the one that this method last returned. */
  async readSignInCode(email: string): Promise<string> {
    let code = '';
    await expect(async () => {
      const messages = await this.listMail(email);
      code = getSignInCode({ messages: messages.slice(this.readMessageCounts.get(email)) }, email);
      this.readMessageCounts.set(email, messages.length);
    }).toPass({ timeout: MAIL_TIMEOUT_MS });
    return code;
  }
}
