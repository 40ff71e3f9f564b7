import { issueCodes } from '../../apps/server/src/auth/codes';
import { migrate } from '../../apps/server/src/db/migrate';
import { createLog } from '../../apps/server/src/log';
import { closeServices, createServices, type Services } from '../../apps/server/src/services';
import type { Settings } from '../../apps/server/src/settings';
import { createDatabase, databaseExists, dropDatabase } from '../database';
import { sampleEmail, sampleNames, seedSampleCenter } from './center';

async function withServices<Result>(
  settings: Settings,
  work: (services: Services) => Promise<Result>,
): Promise<Result> {
  const services = createServices(settings, createLog('warn'), () => new Date());
  try {
    await migrate(services);
    return await work(services);
  } finally {
    await closeServices(services);
  }
}

/** Seeds under another name first, so that an interrupted start leaves no half-filled center. */
export async function ensureSampleDatabase(name: string, settings: Settings): Promise<void> {
  if (await databaseExists(name)) return;
  console.log(`Creating the database ${name} with a sample center…`);
  const draft = `${name}_draft`;
  await dropDatabase(draft);
  await withServices({ ...settings, DATABASE_URL: await createDatabase(draft) }, seedSampleCenter);
  await createDatabase(name, draft);
  await dropDatabase(draft);
}

/** A fresh code for the sample's unused invitation, since codes are stored hashed and the inbox starts empty. */
export function renewSampleInvitation(settings: Settings): Promise<string | undefined> {
  return withServices(settings, async (services) => {
    const invitee = await services.db
      .selectFrom('users')
      .select(['id', 'orgId'])
      .where((user) => user.and({ email: sampleEmail(sampleNames.invitee), status: 'invited' }))
      .executeTakeFirst();
    if (!invitee) return undefined;
    const [code] = await services.writeSynced(invitee.orgId, (write) =>
      issueCodes(services, write, { purpose: 'invitation', userIds: [invitee.id], inviterId: null }),
    );
    return code;
  });
}
