import type { CodePurpose, MailFailure } from '@tenon/domain';
import type { Generated } from 'kysely';
import type { MailKind } from '../mail/writers';

export interface SignInTables {
  sessions: {
    id: Generated<string>;
    userId: string;
    /** Of the newest refresh token given out. */
    tokenHash: string;
    idleDays: number;
    renewedAt: string;
    createdAt: Generated<string>;
  };
  codes: {
    id: Generated<string>;
    userId: string;
    purpose: CodePurpose;
    state: Generated<'open' | 'used' | 'replaced' | 'revoked'>;
    hash: string;
    /** The code, encrypted, for as long as its mail waits. */
    sealed: string | null;
    inviterId: string | null;
    expiresAt: string;
    usedAt: string | null;
  };
  mails: {
    id: Generated<string>;
    userId: string;
    kind: MailKind;
    aboutId: string;
    awaited: Generated<boolean>;
    state: Generated<'queued' | 'sent' | 'failed'>;
    failure: MailFailure | null;
    attempts: Generated<number>;
    dueAt: Generated<string>;
    createdAt: Generated<string>;
  };
  throttles: { key: string; points: number; expire: number };
}
