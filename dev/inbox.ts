import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

type Mail = ParsedMail & { recipient: string };

export interface Inbox {
  url: string;
  mailsTo(address: string): Mail[];
  /** Waits for an address's first mail, or its second, and so on. */
  waitFor(address: string, ordinal?: number): Promise<Mail>;
  /** Takes mail unread from now on, since parsing thousands would skew a benchmark. */
  discardAll(): void;
  stop(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it is sent. It refuses addresses that end in `.invalid`. */
export async function startInbox(port: number = 0): Promise<Inbox> {
  const mails: Mail[] = [];
  let discarding = false;
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 50,
    onRcptTo: ({ address }, _session, done) =>
      done(address.endsWith('.invalid') ? new Error(`No mailbox for ${address}`) : null),
    onData(stream, session, done) {
      if (discarding) return void stream.resume().on('end', done);
      simpleParser(stream).then((mail) => {
        mails.push({ ...mail, recipient: session.envelope.rcptTo[0]!.address });
        done();
      }, done);
    },
  });
  smtp.on('error', () => undefined);
  await once(smtp.listen(port, '127.0.0.1'), 'listening');

  const mailsTo = (address: string): Mail[] => mails.filter(({ recipient }) => recipient === address);
  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mailsTo,
    async waitFor(address, ordinal = 1) {
      for (let waited = 0; mailsTo(address).length < ordinal; waited += 25) {
        if (waited > 30_000) throw new Error(`Mail ${ordinal} to ${address} never came.`);
        await sleep(25);
      }
      return mailsTo(address)[ordinal - 1]!;
    },
    discardAll: () => void (discarding = true),
    stop: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
}
