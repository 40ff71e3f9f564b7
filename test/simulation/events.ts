import { addDays } from '@tenon/domain';
import { editAssignment } from '../../apps/server/src/distributions/edit';
import { simpleTemplate } from '../support/center';
import { whileCommitIsSlow } from '../support/slowWrite';
import { diskError, nth, on, refused } from '../support/virtualPhone/faults';
import { syncMishap } from './mishaps';
import { readServerCopy, restoreServerCopy } from './serverCopy';
import { signInOn } from './world';

// What happens to phones and to the server. Like a user's action, each returns what it did in words.

const yearMs = 365 * 24 * 3_600_000;

export async function sync({ random }, phone) {
  const [mishap, fault] = syncMishap(random);
  return ['syncs', mishap, (await phone.sync(fault)) ? 'done' : 'failed'].filter(Boolean).join(', ');
}

export async function restart({ random }, phone) {
  const ordinal = random.number.int({ min: 1, max: 40 });
  phone.clockErrorMs = random.helpers.arrayElement([0, 0, yearMs, -yearMs]);
  phone.fault = on('read', nth(ordinal, diskError));
  await phone.launch();
  phone.fault = undefined;
  return `restarts with its clock ${phone.clockErrorMs / yearMs} years off, read ${ordinal} fails`;
}

export async function damageKey({ random }, phone) {
  const { items } = phone.device;
  const key = random.helpers.arrayElement([...items.keys()]);
  items.set(key, `${items.get(key)}}`);
  await phone.launch();
  return `restarts with ${key.replace(/[0-9a-f-]{36}/g, '*')} damaged`;
}

export async function changeHands(world, phone) {
  const { user } = world.random.helpers.arrayElement(world.people);
  await phone.sync(on('request', refused('unauthorized')));
  await signInOn(phone, user, world);
  return `is forced out, and ${user.displayName} signs in, ${(await phone.sync()) ? 'synced' : 'not synced'}`;
}

export async function overtakeSlowCommit({ server, orgId, random, activities, today, journal }, phone) {
  const activity = activities.findLast((candidate) => phone.shown(candidate));
  if (!activity) return undefined;
  const entry = journal.add(phone, { booklet: activity.booklet, saved: true });
  await phone.writes.sendMessage(activity.booklet.id, entry.mark);
  const dueDate = addDays(today, random.number.int({ min: 1, max: 200 }));
  const move = (write) => editAssignment(write, activity.id, { dueDate }).catch(ignoreIfValidated);
  await whileCommitIsSlow(server.services, orgId, move, () => phone.sync());
  return `sends ${entry.mark} and syncs while a slow commit moves ${activity.name}`;
}

function ignoreIfValidated(error) {
  if (error.code !== 'wrong_state') throw error;
}

export async function changePairing({ admin, random, booklets, tutor }) {
  const booklet = random.helpers.arrayElement(booklets);
  booklet.tutorIds = booklet.tutorIds.length > 0 ? [] : [tutor.id];
  await admin.patch(`/admin/enrollments/${booklet.id}`, { tutorIds: booklet.tutorIds });
  return `waits while the tutor is ${booklet.tutorIds.length > 0 ? 'paired with' : 'taken off'} ${booklet.name}`;
}

export async function withdraw({ admin, random, activities }) {
  const activity = random.helpers.arrayElement(activities);
  const withdrawn = (activity.withdrawn = !activity.withdrawn);
  await admin.send('PATCH', `/admin/activities/${activity.id}`, { withdrawn });
  return `waits while ${activity.name} is ${withdrawn ? 'withdrawn' : 'given back'}`;
}

export async function distribute(world) {
  if (world.backup) return undefined;
  await world.distribute(simpleTemplate);
  return 'waits while a form is distributed';
}

export async function backUpOrRestore(world) {
  const { journal, backup, booklets } = world;
  const current = await readServerCopy(world);
  world.backup = backup ? undefined : current;
  if (!backup) return 'waits while the server is backed up';

  await restoreServerCopy(world, backup);
  const written = ({ activity_events, ratings, messages }) =>
    journal.foundIn([activity_events, ratings, messages]);
  const inBackup = written(backup);
  journal.release(written(current).filter((entry) => !inBackup.includes(entry)));
  for (const booklet of booklets)
    booklet.tutorIds = backup.enrollments.find(({ id }) => id === booklet.id).tutor_ids;
  world.restored = true;
  return 'waits while the backup is restored';
}
