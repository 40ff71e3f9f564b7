import { formatCode } from '@tenon/domain';
import type { Block, Letter } from '../../mail/delivery';
import type { MailOrder } from '../../mail/writers';
import type { Services } from '../../services';
import { unseal } from '../secrets';
import { wordsIn } from './words';

/** The code, its link and its deadline. Null once the code has been used, replaced or revoked. */
async function presentCode(
  { db, settings }: Services,
  { recipient, organization, aboutId }: MailOrder,
): Promise<{ blocks: Block[]; inviter: string | null } | null> {
  const found = await db
    .selectFrom('codes')
    .leftJoin('users', 'users.id', 'codes.inviterId')
    .select(['purpose', 'sealed', 'expiresAt', 'displayName as inviter'])
    .where('codes.id', '=', aboutId)
    .executeTakeFirst();
  if (!found?.sealed) return null;

  const { email, language, role } = recipient;
  const { locale, [found.purpose]: say } = wordsIn(language);
  const code = formatCode(unseal(settings, found.sealed));
  const page = role === 'admin' ? `console/${found.purpose}` : `open/${found.purpose}?language=${language}`;
  const deadline = new Date(found.expiresAt).toLocaleString(locale, {
    dateStyle: 'long',
    timeStyle: 'short',
    timeZone: organization.timeZone,
  });
  return {
    inviter: found.inviter,
    blocks: [
      { type: 'code', text: code },
      // Browsers keep what follows the # to themselves, so the code reaches no proxy's log.
      {
        type: 'button',
        text: say.button,
        url: `${settings.PUBLIC_URL}/${page}#${new URLSearchParams({ email, code })}`,
      },
      { type: 'paragraph', text: say.until(deadline) },
    ],
  };
}

export async function writeInvitation(services: Services, order: MailOrder): Promise<Letter | null> {
  const code = await presentCode(services, order);
  if (!code) return null;
  const { recipient, organization } = order;
  const { hello, invitation: say } = wordsIn(recipient.language);
  const opening = code.inviter
    ? say.fromPerson(code.inviter, organization.name)
    : say.fromOrganization(organization.name);
  return {
    subject: say.subject(organization.name),
    title: hello(recipient.displayName),
    blocks: [
      { type: 'paragraph', text: `${opening} ${say.roles[recipient.role]}` },
      { type: 'paragraph', text: say.code(recipient.email) },
      ...code.blocks,
    ],
    footer: say.footer,
  };
}

export async function writeReset(services: Services, order: MailOrder): Promise<Letter | null> {
  const code = await presentCode(services, order);
  const { hello, reset: say } = wordsIn(order.recipient.language);
  return (
    code && {
      subject: say.subject,
      title: hello(order.recipient.displayName),
      blocks: [{ type: 'paragraph', text: say.code(order.organization.name) }, ...code.blocks],
      footer: say.footer,
    }
  );
}

export async function writePasswordChanged(
  _services: Services,
  { recipient, organization }: MailOrder,
): Promise<Letter> {
  const { hello, passwordChanged: say } = wordsIn(recipient.language);
  return {
    subject: say.subject,
    title: hello(recipient.displayName),
    blocks: [{ type: 'paragraph', text: say.body(organization.name) }],
    footer: say.footer,
  };
}
