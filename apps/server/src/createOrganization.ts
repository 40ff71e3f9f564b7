import { parseArgs } from 'node:util';
import { emailSchema, languageSchema, nameSchema, timeZoneSchema } from '@tenon/domain';
import { z } from 'zod';
import { runCommand } from './command';
import { migrate } from './db/migrate';
import { createLog } from './log';
import { insertOrganization } from './organizations/insert';
import { closeServices, createServices } from './services';
import { readSettings } from './settings';
import { inviteUsers } from './users/invite';

const usage =
  'npm run org:create -- --name N --admin-email E --time-zone Z [--admin-name A] [--language en|fr]';

const optionsSchema = z.object({
  name: nameSchema,
  'admin-email': emailSchema,
  'admin-name': nameSchema.optional(),
  'time-zone': timeZoneSchema,
  language: languageSchema.default('en'),
});

function readOptions(): z.infer<typeof optionsSchema> {
  const names = Object.keys(optionsSchema.shape);
  const { values } = parseArgs({
    options: Object.fromEntries(names.map((name) => [name, { type: 'string' } as const])),
  });
  const { data, error } = optionsSchema.safeParse(values);
  if (data) return data;
  const problems = error.issues.map(
    ({ path, message }) => `--${path.join()}: ${path.join() in values ? message : 'missing'}`,
  );
  throw new Error(`${problems.join('\n')}\nUsage: ${usage}`);
}

await runCommand(async () => {
  const {
    name,
    language,
    'time-zone': timeZone,
    'admin-email': email,
    'admin-name': adminName,
  } = readOptions();
  const services = createServices(readSettings(process.env), createLog('warn'), () => new Date());
  await migrate(services);
  // One transaction, so that a taken address leaves no organization behind. Nobody syncs with it yet.
  const [invited] = await services.db.transaction().execute(async (db) => {
    const orgId = await insertOrganization(db, { name, timeZone, language });
    const admin = { email, displayName: adminName ?? email.replace(/@.*/, ''), role: 'admin' } as const;
    return inviteUsers(services, { db, orgId, stamp: 0, tag: '', concerns: () => undefined }, [admin], null);
  });
  await closeServices(services);
  console.log(`Created ${name}. The invitation code for ${email} is ${invited!.code}`);
  console.log(
    `Enter it at ${services.settings.PUBLIC_URL}/console/invitation. The server also sends it by e-mail.`,
  );
});
