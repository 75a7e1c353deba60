// Sends e-mail by SMTP.

import { createTransport } from 'nodemailer';
import type { Config } from '../../config/config';

export interface Mail {
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
  html?: string;
  attachments?: { filename: string; content: string }[];
}

export interface Mailer {
  /** Resolves once the mail server has accepted the message. */
  sendMail(mail: Mail): Promise<unknown>;
}

// A rider waits for this call, and Nodemailer's defaults are minutes long.
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer({
  smtpUrl,
  mailFrom,
}: Pick<Config, 'smtpUrl' | 'mailFrom'>): Mailer {
  return createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: mailFrom }
  );
}
