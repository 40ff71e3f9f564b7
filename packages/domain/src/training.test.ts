import { expect, test } from 'vitest';
import { phaseOf } from './training';

test('a cohort runs from its first day to its last, both included, unless it is closed', () => {
  const cohort = { startDate: '2026-09-01', endDate: '2027-08-31', closed: false };
  const days = ['2026-08-31', '2026-09-01', '2027-08-31', '2027-09-01'];
  expect(days.map((day) => phaseOf(cohort, day))).toEqual(['upcoming', 'running', 'running', 'ended']);
  expect(phaseOf({ ...cohort, closed: true }, '2027-01-07')).toBe('closed');
});
