import { randomUUID } from 'node:crypto';
import { isLongEnough, normalizeCode, type SignedIn, type Tokens, type User } from '@tenon/domain';
import { refuseClosedAccount } from '../../apps/server/src/auth/callers';
import { Refusal } from '../../apps/server/src/http/refusal';
import { samplePassword } from '../people';

export interface Invitation {
  email: string;
  code: string;
  expiresAt: string;
}

interface Session {
  user: User;
  id: string;
}

/** Sign-in without a database. Users who are already active have the sample password. */
export class Accounts {
  private readonly passwords = new Map<User, string>();
  private readonly sessions = { access: new Map<string, Session>(), refresh: new Map<string, Session>() };

  constructor(
    private readonly users: User[],
    private readonly invitations: Invitation[],
  ) {}

  redeem(email: string, code: string, password: string): SignedIn {
    const user = this.users.find((known) => known.email === email);
    const invitation = this.invitations.find(
      (sent) => sent.email === email && normalizeCode(sent.code) === code,
    );
    if (!user || !invitation) throw new Refusal('invalid_credentials', 'The e-mail or the code is wrong.');
    if (user.status !== 'invited') throw new Refusal('code_used', 'This code has been used.');
    if (Date.parse(invitation.expiresAt) < Date.now())
      throw new Refusal('code_expired', 'This code has expired.');
    if (!isLongEnough(password)) throw new Refusal('weak_password', 'This password is too short.');
    user.status = 'active';
    this.passwords.set(user, password);
    return this.login(email, password);
  }

  login(email: string, password: string): SignedIn {
    const user = this.users.find((known) => known.email === email && known.status !== 'invited');
    if (!user || password !== (this.passwords.get(user) ?? samplePassword)) {
      throw new Refusal('invalid_credentials', 'The e-mail or the password is wrong.');
    }
    refuseClosedAccount(user);
    return { ...this.issue({ user, id: randomUUID() }), user };
  }

  refresh(refreshToken: string): Tokens {
    return this.issue(this.sessionOf('refresh', refreshToken));
  }

  sessionOf(kind: 'access' | 'refresh', token: string): Session {
    const session = this.sessions[kind].get(token);
    if (!session) throw new Refusal('unauthorized', 'This sign-in is unknown.');
    refuseClosedAccount(session.user);
    return session;
  }

  private issue(session: Session): Tokens {
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
    this.sessions.access.set(tokens.accessToken, session);
    this.sessions.refresh.set(tokens.refreshToken, session);
    return tokens;
  }
}
