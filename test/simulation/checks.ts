import { isDeepStrictEqual } from 'node:util';
import { photoIdsOf } from '../../apps/mobile/src/sync/outbox/pendingChange';
import { mayRead } from './world';

// Each check yields `[kind, sentence]` for what it finds wrong.

export const problemKinds = ['lost', 'duplicated', 'diverged', 'leaked'];

/** What was saved is on the server exactly once, in its author's name, or is still shown on their phone. */
export function* checkPromise({ journal }, server, stillOnPhones) {
  const rows = [...server.activity_events, ...server.ratings, ...server.messages].map((row) => ({
    authorId: row.user_id ?? row.rater_id ?? row.author_id,
    text: JSON.stringify(row),
  }));
  const copiesOf = ({ mark }) => rows.filter(({ text }) => text.includes(mark));
  const accountedFor = (entry) =>
    entry.released ||
    stillOnPhones.has(entry) ||
    copiesOf(entry).length > 0 ||
    journal.entries.some((later) => later.typedOver?.includes(entry) && accountedFor(later));

  for (const entry of journal.entries) {
    const copies = copiesOf(entry);
    if (entry.saved && !accountedFor(entry)) yield ['lost', `<${entry.number}> is nowhere`];
    if (copies.length > 1) yield ['duplicated', `<${entry.number}> was applied ${copies.length} times`];
    if (copies.some(({ authorId }) => authorId !== entry.user.id)) {
      yield ['leaked', `<${entry.number}> was sent in another user's name`];
    }
  }
}

/** A form holds the last answer in its history, and no answer was replaced unseen without being offered back. */
export function* checkHistory({ journal, activities, restored }, server) {
  for (const { id, name, template } of activities) {
    const { answers, timeline } = server.activities.find((row) => row.id === id);
    const events = server.activity_events
      .filter((row) => row.activity_id === id)
      .sort((a, b) => a.rev - b.rev);
    const offeredBack = journal.foundIn(timeline.map(({ conflict }) => conflict));
    if (answers.photo && !server.files.some((file) => file.id === answers.photo)) {
      yield ['lost', `the photo of ${name} has no file`];
    }

    for (const question of template.questions) {
      const history = events
        .map((event) => event.answers[question.id])
        .filter((answer) => answer !== undefined);
      if ((history.at(-1) ?? undefined) !== answers[question.id]) {
        yield ['lost', `${question.id} of ${name} is not the last answer in its history`];
      }
      const entries = history.map((answer) => journal.foundIn(answer)[0]);
      for (const [index, later] of entries.entries()) {
        const earlier = entries[index - 1];
        // A phone that has lost its copy cannot tell that revisions were given out again after a restore.
        if (!earlier || !later || restored || offeredBack.includes(earlier)) continue;
        if (!wasSeenBefore(earlier, later, journal))
          yield ['lost', `<${later.number}> replaced <${earlier.number}> in silence`];
      }
    }
  }
}

function wasSeenBefore(earlier, later, { entries }) {
  return entries
    .slice(0, later.number)
    .filter(({ phone, user }) => phone === later.phone && user === later.user)
    .some((own) => own === earlier || own.onScreen?.includes(earlier.mark));
}

/** A phone that has synced holds the server's records, and a queue in which nothing waits without a reason. */
export function* checkAgreement({ booklets, activities }, server, phone) {
  const { cache } = phone.state;
  const visibleIds = booklets.filter((booklet) => mayRead(phone.person, booklet)).map(({ id }) => id);
  const visible = (row) => visibleIds.includes(row.enrollment_id) && !row.withdrawn;
  const answersFor = ({ id, answers }) => {
    const activity = activities.find((candidate) => candidate.id === id);
    return mayRead(phone.person, activity.booklet, activity) ? answers : {};
  };
  const held = (list) => Object.values(cache[list]).flat();
  const pairs = {
    booklets: [cache.enrollments.map(({ id }) => [id]), visibleIds.map((id) => [id])],
    activities: [
      held('activities').map((one) => [
        one.id,
        one.rev,
        one.state,
        one.dueDate,
        one.answers,
        !!phone.shown(one),
      ]),
      server.activities
        .filter(visible)
        .map((row) => [row.id, row.rev, row.state, row.due_date, answersFor(row), true]),
    ],
    ratings: [held('ratings'), server.ratings.filter(visible)].map((list) =>
      list.map(({ id, comment }) => [id, comment]),
    ),
    messages: [held('messages'), server.messages.filter(visible)].map((list) =>
      list.map(({ id, body, sequence }) => [id, body, sequence]),
    ),
  };
  for (const [list, [onPhone, onServer]] of Object.entries(pairs)) {
    if (!isDeepStrictEqual(onPhone.sort(), onServer.sort()))
      yield ['diverged', `${phone.name} has other ${list} than the server`];
  }

  const flagged = new Set();
  for (const change of phone.queue) {
    if (change.rejection) flagged.add(change.recordId);
    if (!flagged.has(change.recordId)) yield ['diverged', `${phone.name} neither sends nor flags a change`];
    if (!photoIdsOf(change).every((id) => phone.device.photos.has(id)))
      yield ['lost', `${phone.name} lacks a queued photo`];
  }
}

/** No reply since the last check told a phone what its user may not read. */
export function* checkReplies(world, phone) {
  const replies = phone.requests.splice(0).filter(({ path }) => path !== '/files');
  yield* leaksIn(replies.map(({ reply }) => reply).join(), world, phone, 'was sent');
}

/** Beside what its users have yet to send, a phone that has synced holds only what its user may read. */
export function* checkHoldings(world, phone) {
  const { outbox, ...shown } = phone.state;
  const stored = [...phone.device.items].filter(([key]) => !/\/(queue|photos)\//.test(key));
  yield* leaksIn([shown, stored], world, phone, 'holds');
  for (const { number, user } of world.journal.foundIn(outbox)) {
    if (user.id !== phone.person.id)
      yield ['leaked', `${phone.name} shows <${number}> from another user's queue`];
  }
}

function* leaksIn(value, { journal }, phone, verb) {
  for (const { number, booklet, activity } of journal.foundIn(value)) {
    if (!mayRead(phone.person, booklet, activity)) yield ['leaked', `${phone.name} ${verb} <${number}>`];
  }
}
