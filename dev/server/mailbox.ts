import { simpleParser } from 'mailparser';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../../server/src/services/mail/mailer';

export interface Mailbox {
  smtpUrl: string;
  /** Oldest first. */
  messages: Mail[];
  /** While false, the SMTP server rejects connections. */
  setAvailable(isAvailable: boolean): void;
  close(): Promise<void>;
}

/** An SMTP server on loopback that keeps what it receives in memory. */
export async function startMailbox(): Promise<Mailbox> {
  const messages: Mail[] = [];
  let isAvailable = true;
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, done) =>
      done(isAvailable ? undefined : new Error('Mailbox unavailable')),
    onData(stream, session, done) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        messages.push(
          ...session.envelope.rcptTo.map(({ address }) => ({
            to: address,
            subject,
            text,
            html: html || '',
          })),
        );
        done();
      }, done);
    },
  });
  await new Promise<void>(resolve =>
    smtpServer.listen(0, '127.0.0.1', resolve),
  );
  const { port } = smtpServer.server.address() as AddressInfo;
  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    messages,
    setAvailable(nextIsAvailable) {
      isAvailable = nextIsAvailable;
    },
    close: () => new Promise(resolve => smtpServer.close(() => resolve())),
  };
}
