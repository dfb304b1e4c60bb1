import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';

import type { MailMessage } from '../src/mail/mailer.js';

export interface SmtpInbox {
  port: number;
  findLatestCode: (email: string) => string | undefined;
  close: () => Promise<void>;
}

/** An SMTP listener on a free loopback port. Like a real one, it rejects `.invalid` domains. */
export async function startSmtpInbox(
  onMessage?: (message: MailMessage) => void,
): Promise<SmtpInbox> {
  const latestTextByRecipient = new Map<string, string>();

  async function storeMessage(
    stream: SMTPServerDataStream,
    session: SMTPServerSession,
  ): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
    for (const { address } of session.envelope.rcptTo) {
      latestTextByRecipient.set(address, text);
      onMessage?.({ to: address, subject, text });
    }
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(address.endsWith('.invalid') ? new Error('Unknown recipient domain') : null);
    },
    onData(stream, session, callback) {
      storeMessage(stream, session).then(() => {
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    port: (listener.address() as AddressInfo).port,
    findLatestCode: (email) => latestTextByRecipient.get(email)?.match(/\b\d{6}\b/)?.[0],
    close: () =>
      new Promise((resolve) => {
        smtpServer.close(resolve);
      }),
  };
}
