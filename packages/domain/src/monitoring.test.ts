import { expect, test } from 'vitest';
import { tallyOfStandings, withQuietMonths } from './monitoring';

test('a time axis gets its quiet months, but not those up to a mistyped year', () => {
  const tally = tallyOfStandings(['todo']);
  const months = ['2026-11-01', '2027-02-01', '2027-03-01', '2127-03-01'].map((month) => ({ month, tally }));
  expect(withQuietMonths(months).map((bar) => `${bar.month} ${bar.tally.todo}`)).toEqual([
    '2026-11-01 1',
    '2026-12-01 0',
    '2027-01-01 0',
    '2027-02-01 1',
    '2027-03-01 1',
    '2127-03-01 1',
  ]);
});
