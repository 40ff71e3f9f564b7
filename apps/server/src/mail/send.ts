import { sql, type Selectable, type UpdateObject } from 'kysely';
import type { Db } from '../db/connect';
import type { Tables } from '../db/tables';
import { adminsOf } from '../live/nudges';
import { readOrganization } from '../organizations/read';
import type { Services } from '../services';
import { readUser } from '../users/read';
import { DeliveryError, type Delivery } from './delivery';
import { writers } from './writers';

type Mail = Selectable<Tables['mails']>;
type Outcome = UpdateObject<Tables, 'mails'> & Pick<Mail, 'state'>;

const mailsAtOnce = 5;
const longestPauseSeconds = 5 * 60;
const patienceMs = 5 * 24 * 3_600_000;

/** Taking a mail only puts it off, so it comes due again if this process is killed before it is sent. */
async function takeDueMails(db: Db): Promise<Mail[]> {
  const { rows } = await sql<Mail>`
    with due as (
      select id from mails where state = 'queued' and due_at <= now()
      order by awaited desc, due_at limit ${mailsAtOnce} for update skip locked
    )
    update mails set attempts = attempts + 1, due_at = now() + interval '90 seconds'
    from due where mails.id = due.id returning mails.*`.execute(db);
  return rows;
}

function afterFailure({ attempts, createdAt }: Mail, error: unknown): Outcome {
  const { failure = null, permanent = false } = error instanceof DeliveryError ? error : {};
  if (permanent || Date.now() - Date.parse(createdAt) > patienceMs) return { state: 'failed', failure };
  const pauseSeconds = Math.min(1.5 ** attempts, longestPauseSeconds);
  return { state: 'queued', failure, dueAt: sql`now() + make_interval(secs => ${pauseSeconds})` };
}

async function record(db: Db, { id, aboutId }: Mail, outcome: Outcome): Promise<void> {
  await db
    // A code is kept readable only while its mail waits.
    .with('forgotten', (query) =>
      query
        .updateTable('codes')
        .set({ sealed: null })
        .where('id', '=', aboutId)
        .where(sql.lit(outcome.state !== 'queued')),
    )
    .updateTable('mails')
    .set(outcome)
    .where('id', '=', id)
    .execute();
}

async function send(services: Services, delivery: Delivery, mail: Mail): Promise<void> {
  const { db, log, nudges } = services;
  const recipient = await readUser(db, mail.userId);
  const organization = await readOrganization({ db, orgId: recipient.orgId });
  let outcome: Outcome = { state: 'sent', failure: null };
  try {
    const letter = await writers[mail.kind](services, { recipient, organization, aboutId: mail.aboutId });
    if (letter) await delivery.send(recipient, letter);
    else await db.deleteFrom('mails').where('id', '=', mail.id).execute();
  } catch (err) {
    log.warn({ err, mailId: mail.id }, 'A mail was not sent');
    outcome = afterFailure(mail, err);
  }
  await record(db, mail, outcome);
  if (outcome.state !== mail.state || outcome.failure !== mail.failure)
    nudges.send([adminsOf(organization.id)]);
}

/** Sends a few mails and books the next run, so that neither other jobs nor a shutdown wait for a long queue. */
export function createMailTask(services: Services, delivery: Delivery): () => Promise<void> {
  return async () => {
    const mails = await takeDueMails(services.db);
    await Promise.all(mails.map((mail) => send(services, delivery, mail)));
    await sql`
      select graphile_worker.add_job('sendMail', run_at => greatest(min(due_at), now()), job_key => 'nextMail')
      from mails where state = 'queued' having count(*) > 0`.execute(services.db);
  };
}
