import type { Organization, User } from '@tenon/domain';
import { writeInvitation, writePasswordChanged, writeReset } from '../auth/mail/letters';
import { writeReminder } from '../reminders/letter';
import type { Services } from '../services';
import type { Letter } from './delivery';

export interface MailOrder {
  recipient: User;
  organization: Organization;
  aboutId: string;
}

/** Writes a queued mail as it leaves. Null drops a mail that has nothing left to say. */
export type MailWriter = (services: Services, order: MailOrder) => Promise<Letter | null>;

export type MailKind = 'invitation' | 'reset' | 'passwordChanged' | 'reminder';

export const writers: Record<MailKind, MailWriter> = {
  invitation: writeInvitation,
  reset: writeReset,
  passwordChanged: writePasswordChanged,
  reminder: writeReminder,
};
