import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import type { MailMessage } from '../src/mail/mailer.ts';

export interface CaughtMessage extends MailMessage {
  /** The first six-digit number in the text. */
  code: string | null;
}

export interface MailCatcher {
  port: number;
  close: () => Promise<void>;
}

async function parseMessage(source: Buffer, to: string): Promise<CaughtMessage> {
  const { subject = '', text = '' } = await PostalMime.parse(source);
  return { to, subject, text, code: /\b\d{6}\b/.exec(text)?.[0] ?? null };
}

/** A loopback SMTP server that delivers nothing. `port` 0 selects a free port. */
export async function startMailCatcher(
  onMessage: (message: CaughtMessage) => void,
  port = 0,
): Promise<MailCatcher> {
  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      buffer(stream)
        .then((source) => parseMessage(source, envelope.rcptTo[0]?.address ?? ''))
        .then(onMessage)
        .then(() => callback(), callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`Mail catcher: ${error.message}`));
  const socketServer = smtpServer.listen(port, '127.0.0.1');
  await once(socketServer, 'listening');
  return {
    port: (socketServer.address() as AddressInfo).port,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
