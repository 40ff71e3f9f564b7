import { bookletRoles, roles, type Role } from '@tenon/domain';

/** Who may call a route. Every route gives one of these as its `config`. */
interface AccessRule {
  access: 'anyone' | readonly Role[];
}

export const anyone: AccessRule = { access: 'anyone' };
export const signedIn: AccessRule = { access: roles };
export const bookletMembers: AccessRule = { access: bookletRoles };
export const apprentices: AccessRule = { access: ['apprentice'] };
export const admins: AccessRule = { access: ['admin'] };

/** Who is calling, as the database has it at this request. */
export interface Caller {
  sessionId: string;
  userId: string;
  orgId: string;
  role: Role;
  lastSyncAt: string | null;
  /** The tag of the organization's latest write, which lets a poll with nothing new end here. */
  latestTag: string;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessRule['access'];
  }
  interface FastifyRequest {
    caller: Caller;
  }
}
