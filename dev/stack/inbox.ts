// A local SMTP server that keeps the received mail in memory.

import { buffer } from 'node:stream/consumers';
import type { Readable } from 'node:stream';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { InboxMail } from './devApi';
import { listenOnLoopback, LOOPBACK_HOST } from './loopback';

const SIGN_IN_URL_PATTERN = /http\S+#token=[\w-]+/;
const CLOSE_TIMEOUT_MS = 100;

export interface Inbox {
  smtpUrl: string;
  /** Newest first. */
  mails: InboxMail[];
  stop(): Promise<void>;
}

async function parseMail(
  stream: Readable,
  recipient: string
): Promise<InboxMail> {
  const {
    subject = '',
    text = '',
    html = '',
  } = await PostalMime.parse(await buffer(stream));
  return {
    id: crypto.randomUUID(),
    recipient,
    subject,
    receivedAt: new Date().toISOString(),
    text,
    html,
    signInUrl: SIGN_IN_URL_PATTERN.exec(text)?.[0] ?? null,
  };
}

export async function startInbox(): Promise<Inbox> {
  const mails: InboxMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onData(stream, { envelope }, callback) {
      parseMail(stream, envelope.rcptTo[0].address).then(mail => {
        mails.unshift(mail);
        callback();
      }, callback);
    },
  });
  const port = await listenOnLoopback(smtpServer.server, 0);
  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${port}`,
    mails,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
