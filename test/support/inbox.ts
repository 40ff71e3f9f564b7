import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it is sent. It refuses addresses that end in `.invalid`. */
export async function startInbox(port = 0) {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 50,
    onRcptTo: ({ address }, _session, done) =>
      done(address.endsWith('.invalid') ? new Error(`No mailbox for ${address}`) : null),
    onData(stream, session, done) {
      simpleParser(stream).then((mail) => {
        mails.push({ ...mail, recipient: session.envelope.rcptTo[0].address });
        done();
      }, done);
    },
  });
  smtp.on('error', () => undefined);
  await once(smtp.listen(port, '127.0.0.1'), 'listening');

  const mailsTo = (address) => mails.filter(({ recipient }) => recipient === address);
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    mailsTo,
    /** Waits for an address's first mail, or its second, and so on. */
    async waitFor(address, ordinal = 1) {
      for (let waited = 0; mailsTo(address).length < ordinal; waited += 25) {
        if (waited > 30_000) throw new Error(`Mail ${ordinal} to ${address} never came.`);
        await sleep(25);
      }
      return mailsTo(address)[ordinal - 1];
    },
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
