import { randomBytes } from 'node:crypto';
import { httpClient } from './http';

export const newPassword = 'flour on the workbench';

export const codeIn = (mail) => /^[A-Z0-9]{4}-[A-Z0-9]{4}$/m.exec(mail.text)[0];
export const linkIn = (mail) => /^http\S+$/m.exec(mail.text)[0];
export const newAddress = (name = 'person') => `${name}.${randomBytes(3).toString('hex')}@example.org`;
export const daysFromNow = (days) => new Date(Date.now() + days * 24 * 3_600_000);

/** Invites someone as an admin would, and reads their code from the mail that SMTP delivered. */
export async function invite(server, admin, fields = {}) {
  const person = { email: newAddress(), displayName: 'Inès Moreau', role: 'apprentice', ...fields };
  const user = await admin.post('/admin/users', person);
  const mail = await server.inbox.waitFor(user.email);
  return { ...user, mail, code: codeIn(mail) };
}

let networks = 0;

/**
 * Someone who is not signed in, on a network of their own if the server trusts loopback as its proxy.
 * Each call gives the reply's body, whose `error` says how it was refused.
 */
export function visitor(server, ip = `2001:db8:${++networks}::1`) {
  return async (route, payload) => {
    const { body } = await httpClient(server.url).send('POST', `/auth/${route}`, payload, {
      'x-forwarded-for': ip,
    });
    return body;
  };
}

export const behindProxy = { TRUST_PROXY: '127.0.0.1' };

/** An invitation that was sent three weeks ago. */
export async function inviteLongAgo(server, admin, fields) {
  server.clock.now = daysFromNow(-21);
  return invite(server, admin, fields).finally(() => (server.clock.now = undefined));
}
