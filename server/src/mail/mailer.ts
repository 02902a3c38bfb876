import nodemailer from 'nodemailer';

import { ApiError } from '../http/apiError.ts';

const SMTP_TIMEOUT_MS = 4_000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

/** Both methods throw `mail_unavailable` when the SMTP server fails. */
export interface Mailer {
  sendMessage: (message: MailMessage) => Promise<void>;
  verifyConnection: () => Promise<void>;
}

function throwMailUnavailable(cause: unknown): never {
  throw new ApiError('mail_unavailable', 'The SMTP server is unavailable. Retry later.', { cause });
}

export function createMailer(smtpUrl: string, from: string): Mailer {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMessage(message) {
      await transport.sendMail({ ...message, from }).catch(throwMailUnavailable);
    },
    async verifyConnection() {
      await transport.verify().catch(throwMailUnavailable);
    },
  };
}
