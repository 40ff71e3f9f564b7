import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { settleChanges } from '../ledger';
import { applyAction } from './applyAction';

fc.configureGlobal({ seed: 20_270_107, numRuns: 200 });

const at = '2027-01-07T08:00:00.000Z';
const untouched = {
  id: 'activity',
  enrollmentId: 'booklet',
  state: 'todo',
  answers: {},
  handedIn: [],
  timeline: [],
  rev: 1,
};
const authors = [
  { userId: 'léa', role: 'apprentice', deviceId: 'phone' },
  { userId: 'léa', role: 'apprentice', deviceId: 'tablet' },
  { userId: 'marc', role: 'tutor', deviceId: 'tablet' },
  { userId: 'nadia', role: 'referent', deviceId: 'office' },
];
const questionIds = { apprentice: ['hardest', 'goal'], supervisor: ['advice'] };

const templates = fc
  .record({ place: fc.constantFrom('company', 'center'), required: fc.subarray(['hardest', 'advice']) })
  .map(({ place, required }) => ({
    place,
    questions: Object.entries(questionIds).flatMap(([respondent, ids]) =>
      ids.map((id) => ({ id, type: 'text', respondent, required: required.includes(id) })),
    ),
  }));

const attemptsBy = (author) =>
  fc.record({
    author: fc.constant(author),
    revisionsBehind: fc.constantFrom(0, 0, 1, 2, 6),
    payload: fc.oneof(
      fc.record({
        action: fc.constant('save'),
        answers: fc.dictionary(
          fc.constantFrom(...(questionIds[author.role] ?? questionIds.supervisor)),
          fc.constantFrom('Oven', 'Dough', 'Hours', ' ', null),
        ),
      }),
      fc.record({
        action: fc.constantFrom('submit', 'submit', 'validate', 'reopen'),
        comment: fc.constant('Again'),
      }),
    ),
  });

/** Checks a rule at every step of random histories. `writes` is a plain log to judge the timeline's findings by. */
function atEveryStep(check, writers = authors) {
  const histories = fc.array(fc.constantFrom(...writers).chain(attemptsBy), { minLength: 10, maxLength: 40 });
  fc.assert(
    fc.property(templates, histories, (template, history) => {
      let before = untouched;
      const writes = [];
      for (const [index, { author, revisionsBehind, payload }] of history.entries()) {
        const baseRev = Math.max(1, before.rev - revisionsBehind);
        const change = {
          clientId: `change-${index}`,
          entity: 'activity',
          recordId: before.id,
          baseRev,
          payload,
        };
        const outcome = applyAction({ activity: before, template, change, author, at });
        check({ ...outcome, template, before, after: outcome.activity ?? before, change, author, writes });
        if (outcome.status === 'rejected') continue;
        before = outcome.activity;
        writes.push({ author, rev: before.rev, applied: outcome.applied });
      }
    }),
  );
}

describe('merging', () => {
  test('an unseen answer from another device beats a blank, loses to an answer, and is reported either way', () => {
    atEveryStep(({ status, conflicts, before, after, change, author, writes }) => {
      if (status === 'rejected') return;
      const expected = { answers: { ...before.answers }, met: [] };
      for (const [id, edit] of Object.entries(change.payload.answers ?? {})) {
        const answer = edit?.trim() || undefined;
        const last = writes.findLast(({ applied }) => id in applied);
        const meets =
          before.answers[id] &&
          before.answers[id] !== answer &&
          last.rev > change.baseRev &&
          last.author !== author;
        if (meets) expected.met.push(before.answers[id]);
        if (answer || !meets) expected.answers[id] = answer;
      }
      expect({ answers: after.answers, met: conflicts.map(({ otherAnswer }) => otherAnswer) }).toEqual(
        expected,
      );
      expect(status).toBe(expected.met.length > 0 ? 'conflict' : 'accepted');
    });
  });

  test('a device never conflicts with itself, however old its revision', () => {
    atEveryStep(({ status }) => expect(status).not.toBe('conflict'), authors.slice(0, 1));
  });

  test('a conflict never leaves the timeline', () => {
    const conflictsIn = ({ timeline }) => timeline.flatMap(({ conflict }) => conflict ?? []);
    atEveryStep(({ before, after }) =>
      expect(conflictsIn(after)).toEqual(expect.arrayContaining(conflictsIn(before))),
    );
  });
});

describe('states', () => {
  const moves = {
    save: ['todo>inProgress', 'reopened>inProgress'],
    submit: [
      'todo>inProgress',
      'reopened>inProgress',
      'todo>submitted',
      'inProgress>submitted',
      'reopened>submitted',
    ],
    validate: ['submitted>validated'],
    reopen: ['submitted>reopened'],
  };

  test('each action makes only its own moves, and a validated activity never changes', () => {
    atEveryStep(({ before, after, change }) => {
      if (before.state === 'validated') expect(after).toBe(before);
      if (before.state !== after.state)
        expect(moves[change.payload.action]).toContain(`${before.state}>${after.state}`);
    });
  });

  test('what is submitted or validated has every required answer', () => {
    atEveryStep(({ after, template }) => {
      const gaps = template.questions.filter(({ id, required }) => required && !after.answers[id]);
      if (['submitted', 'validated'].includes(after.state)) expect(gaps).toEqual([]);
    });
  });

  test('a review passes exactly when its author may review and has seen what everyone else wrote', () => {
    atEveryStep(({ status, before, change, author, template, writes }) => {
      if (!['validate', 'reopen'].includes(change.payload.action)) return;
      const entitled =
        author.role === 'referent' || (author.role === 'tutor' && template.place === 'company');
      const upToDate = writes.every((write) => write.rev <= change.baseRev || write.author === author);
      expect(status).toBe(entitled && upToDate && before.state === 'submitted' ? 'accepted' : 'rejected');
    });
  });

  test('a change that comes twice takes effect once, and gets the same status', () => {
    atEveryStep(({ status, before, after, change, author, template }) => {
      const ledger = {
        activities: new Map([[before.id, before]]),
        receipts: new Map(),
        templateOf: () => template,
        isMember: () => true,
        nextArrival: () => ({ at, sequence: 0 }),
      };
      const { results } = settleChanges(ledger, author, [change, change]);
      expect(results.map((result) => result.status)).toEqual([status, status]);
      expect(ledger.activities.get(before.id).rev).toBe(after.rev);
    });
  });
});
