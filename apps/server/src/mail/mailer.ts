import { createTransport } from 'nodemailer';

import type { ServerConfig } from '../config';

const SMTP_TIMEOUT_MS = 10_000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves when the SMTP server has accepted `message`. */
  sendMail(message: MailMessage): Promise<void>;
}

export function createSmtpMailer({ smtpUrl, mailFrom }: ServerConfig): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from: { name: 'SOP Builder', address: mailFrom } });
    },
  };
}
