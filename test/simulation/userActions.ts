import { canValidate, sideOf } from '@tenon/domain';
import { selectUnsent } from '../../apps/mobile/src/redux/attention';
import { editsOf, isCommand } from '../../apps/mobile/src/sync/outbox/pendingChange';
import { photoUri } from '../support/photo';
import { writingMishap } from './mishaps';

// An action returns what it did in words, or nothing when the phone's state leaves it nothing to do.

const photo = await photoUri();
const isText = (question) => question.type === 'text';

function pick({ random }, choices) {
  return choices.length > 0 ? random.helpers.arrayElement(choices) : undefined;
}

/** An entry is promised from the moment that its write settles, which is when a screen says "saved". */
async function write({ random, journal }, entry, what, work) {
  const { phone, activity } = entry;
  const [mishap, fault] = writingMishap(random);
  // Working on a form again is the user's answer to its rejected submission or review.
  const givenUp = phone.queue.filter(
    (change) => change.recordId === activity?.id && change.rejection && isCommand(change),
  );
  journal.release(journal.foundIn(givenUp));
  const saving = () => work().then(() => (entry.saved = true));
  const outcome = await phone.do(saving, fault).catch((error) => error.message);
  return [`${what} ${entry.mark}`, mishap, entry.saved ? 'saved' : outcome].filter(Boolean).join(', ');
}

function pickForm(world, phone) {
  const open = ({ id, template }) =>
    sideOf(phone.person.role, template) && phone.shown({ id }) && phone.shown({ id }).state !== 'validated';
  const forms = world.activities.filter(open);
  // People crowd on the first form, so that their edits meet.
  return world.random.datatype.boolean() ? forms[0] : pick(world, forms);
}

function beginEdit(world, phone, wanted, activity = pickForm(world, phone)) {
  const own = (question) =>
    wanted(question) && question.respondent === sideOf(phone.person.role, activity.template);
  const questionId = activity && pick(world, activity.template.questions.filter(own))?.id;
  if (!questionId) return undefined;
  const queued = phone.queue.filter(({ recordId }) => recordId === activity.id);
  return world.journal.add(phone, {
    booklet: activity.booklet,
    activity,
    questionId,
    onScreen: phone.shown(activity).answers[questionId],
    typedOver: world.journal.foundIn(queued.map((change) => editsOf(change)[questionId])),
  });
}

export function type(world, phone, entry = beginEdit(world, phone, isText)) {
  if (!entry) return undefined;
  const { activity, questionId, mark } = entry;
  return write(world, entry, `answers ${questionId} of ${activity.name}`, () =>
    phone.writes.answer(activity.id, { [questionId]: `${mark}\0\uD83D` }),
  );
}

export function clear(world, phone) {
  const entry = beginEdit(world, phone, isText);
  if (!entry) return undefined;
  const { activity, questionId } = entry;
  world.journal.release([entry]);
  return write(world, entry, `clears ${questionId} of ${activity.name}`, () =>
    phone.writes.answer(activity.id, { [questionId]: null }),
  );
}

export async function takePhoto(world, phone) {
  const entry = beginEdit(world, phone, (question) => question.type === 'photo');
  if (!entry) return undefined;
  const { activity, questionId } = entry;
  const before = new Set(phone.device.photos.keys());
  const step = await write(world, entry, `adds a photo to ${activity.name}`, () =>
    phone.writes.attachPhoto(activity.id, questionId, photo),
  );
  entry.mark = [...phone.device.photos.keys()].find((fileId) => !before.has(fileId)) ?? entry.mark;
  return step;
}

function command(world, phone, activity, action) {
  if (!activity) return undefined;
  const entry = world.journal.add(phone, { booklet: activity.booklet, activity });
  return write(world, entry, `${action}s ${activity.name}`, () =>
    phone.writes.command(activity.id, action, phone.shown(activity).rev, entry.mark),
  );
}

export function submit(world, phone) {
  const activity = pickForm(world, phone);
  const gap =
    activity &&
    beginEdit(world, phone, ({ id, required }) => required && !phone.shown(activity).answers[id], activity);
  return gap ? type(world, phone, gap) : command(world, phone, activity, 'submit');
}

export function review(world, phone) {
  const due = (activity) =>
    canValidate(phone.person.role, activity.template) && phone.shown(activity)?.state === 'submitted';
  return command(
    world,
    phone,
    pick(world, world.activities.filter(due)),
    pick(world, ['validate', 'reopen']),
  );
}

export function rate(world, phone) {
  const booklet = pick(world, world.booklets);
  const entry = world.journal.add(phone, { booklet });
  const rating = { enrollmentId: booklet.id, skillId: world.skills[0].id, level: 2, activityId: null };
  return write(world, entry, `rates in ${booklet.name}`, () =>
    phone.writes.rate({ ...rating, comment: entry.mark }),
  );
}

export function sendMessage(world, phone) {
  const booklet = pick(world, world.booklets);
  const entry = world.journal.add(phone, { booklet });
  return write(world, entry, `writes in ${booklet.name}`, () =>
    phone.writes.sendMessage(booklet.id, entry.mark),
  );
}

export async function settleRejection(world, phone) {
  const item = pick(world, selectUnsent(phone.state).refused);
  if (!item) return undefined;
  if (world.random.datatype.boolean()) {
    await phone.writes.retry(item[0].clientId);
    return `retries what was rejected as ${item[0].rejection}`;
  }
  world.journal.release(world.journal.foundIn(item));
  await phone.writes.discard(...item.map(({ clientId }) => clientId));
  return `discards what was rejected as ${item[0].rejection}`;
}
