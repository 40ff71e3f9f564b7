import { expect, test } from 'vitest';
import { canRateIn, openTaskOf } from './status';

const roles = ['apprentice', 'tutor', 'referent'];
const template = {
  place: 'company',
  questions: [
    { respondent: 'apprentice', required: true },
    { respondent: 'supervisor', required: false },
  ],
};

test.each([
  ['todo', [], ['answer', 'answer', null], [true, true, true]],
  ['inProgress', ['supervisor'], ['answer', null, null], [true, true, true]],
  ['submitted', ['apprentice'], [null, 'validate', 'validate'], [false, true, true]],
  ['validated', ['apprentice'], [null, null, null], [false, false, false]],
])('what each role may do on a form that is %s, handed in by %j', (state, handedIn, tasks, rates) => {
  expect(roles.map((role) => openTaskOf(role, { state, handedIn }, template))).toEqual(tasks);
  expect(roles.map((role) => canRateIn(role, { state, handedIn }, template))).toEqual(rates);
});
