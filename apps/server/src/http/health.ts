import { sql } from 'kysely';
import { anyone } from '../auth/access';
import type { Services } from '../services';
import type { Api } from './api';

export function healthRoutes(api: Api, { db }: Services): void {
  api.get('/health', { config: anyone, schema: { summary: '200 when the database answers' } }, async () => {
    await sql`select 1`.execute(db);
    return { status: 'ok' };
  });
}
