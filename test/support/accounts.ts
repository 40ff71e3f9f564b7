import { randomBytes } from 'node:crypto';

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
