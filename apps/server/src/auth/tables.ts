import type { Generated } from 'kysely';

export interface SignInTables {
  sessions: { id: Generated<string>; userId: string; createdAt: Generated<string> };
}
