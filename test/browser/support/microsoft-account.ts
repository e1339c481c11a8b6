import type { Page } from '@playwright/test';
import type { DriveConditions } from '@sop/fakes';

/** An account on the preview's fake Microsoft server. */
export class MicrosoftAccount {
  constructor(
    private readonly serverUrl: string,
    readonly email: string,
  ) {}

  /** Waits for the sign-in page that the app opens, and consents. */
  async acceptSignIn(page: Page): Promise<void> {
    const frame = page.frameLocator('iframe[title="Microsoft sign-in"]');
    await frame.getByLabel('Email').fill(this.email);
    await frame.getByRole('button', { name: 'Accept' }).click();
  }

  setConditions(conditions: Partial<DriveConditions>): Promise<void> {
    return this.sendControlRequest('conditions', conditions);
  }

  revokeTokens(): Promise<void> {
    return this.sendControlRequest('revoke', {});
  }

  private async sendControlRequest(name: string, body: object): Promise<void> {
    const url = new URL(`/control/${name}?${new URLSearchParams({ email: this.email })}`, this.serverUrl);
    const { ok, status } = await fetch(url, { method: 'POST', body: JSON.stringify(body) });
    if (!ok) throw new Error(`The control request "${name}" has status ${status}`);
  }
}
