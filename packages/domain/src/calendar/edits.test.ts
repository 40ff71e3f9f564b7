import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../days';
import { planAdditions } from './additions';
import { copyHighlights, weeksApart } from './copy';
import { changesNothing, planClear, planRhythm, planSave, withEdit } from './edits';
import { highlightsOn, isPeriod } from './highlights';
import { fillRhythm } from './rhythm';
import { coveredDays, covers, daysIn, firstCoveredDay, isWithin, mondayToFriday } from './spans';

const year = { training: { start: '2026-09-01', end: '2027-08-31' }, language: 'en' };
const term = { training: { start: '2026-09-01', end: '2026-11-30' }, language: 'en' };
const holidays = [
  { day: '2026-11-01', title: 'All Saints’ Day' },
  { day: '2026-11-11', title: 'Armistice Day' },
];
const rhythm = {
  pattern: 'weeks',
  centerWeeks: 1,
  companyWeeks: 2,
  centerDays: mondayToFriday,
  companyDays: mondayToFriday,
  firstCenterDay: '2026-09-14',
  until: '2027-06-18',
  closures: [{ start: '2026-12-21', end: '2027-01-01' }],
};

let lastId = 0;
const apply = (highlights, edit) =>
  withEdit(highlights, edit).map((item) => ({ id: String(++lastId), ...item }));
const kindsOn = (highlights, day) => highlightsOn(highlights, day).map(({ kind }) => kind);
const letters = { center: 'C', company: 'e', exam: 'X', other: 'o' };
const drawn = (highlights, start, end) =>
  daysIn({ start, end })
    .map((day) => letters[kindsOn(highlights, day)[0]] ?? '.')
    .join('');
const check = (...parts) => fc.assert(fc.property(...parts), { seed: 5, numRuns: 50 });

const anyWeekdays = fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 });
const anyDay = fc.nat(70).map((offset) => addDays('2026-09-01', offset));
const anyDraft = (source) =>
  fc
    .tuple(fc.constantFrom(...Object.keys(letters)), anyDay, fc.nat(20), fc.option(anyWeekdays))
    .map(([kind, start, length, weekdays]) => ({
      title: kind,
      kind,
      start,
      end: addDays(start, length),
      weekdays,
      source,
    }))
    .filter((draft) => firstCoveredDay(draft) !== undefined);
const anyRhythm = fc
  .record({
    pattern: fc.constantFrom('weeks', 'weekdays'),
    centerWeeks: fc.integer({ min: 1, max: 3 }),
    companyWeeks: fc.integer({ min: 1, max: 3 }),
    centerDays: anyWeekdays,
    companyDays: anyWeekdays,
    firstCenterDay: anyDay,
  })
  .map((choices) => ({ ...rhythm, ...choices }));
const filledTerm = (chosen) => apply([], planRhythm([], chosen, { ...term, holidays }));

test('weeks alternate from the first day at the center, around holidays and closures', () => {
  const filled = fillRhythm(rhythm, { ...year, holidays });
  expect(drawn(filled, '2026-08-31', '2026-10-11')).toBe('.eeee..eeeee..CCCCC..eeeee..eeeee..CCCCC..');
  expect(drawn(filled, '2026-10-26', '2026-11-15')).toBe('CCCCC..eeeee..eeoee..');
  expect(drawn(filled, '2026-12-28', '2027-01-24')).toBe('eeeee..eeeee..eeeee..CCCCC..');
  expect(drawn(filled, '2027-06-19', '2027-08-31')).not.toContain('C');
  expect(highlightsOn(filled, '2026-09-21')).toMatchObject([{ start: '2026-09-21', end: '2026-10-02' }]);
});

test('fixed weekdays and working weekends', () => {
  const baker = { ...rhythm, pattern: 'weekdays', centerDays: [2, 3], companyDays: [2, 3, 5, 6, 7] };
  expect(drawn(fillRhythm(baker, year), '2026-09-07', '2026-09-27')).toBe('.ee.eee.CC.eee.CC.eee');
  const fromSunday = {
    ...rhythm,
    centerDays: [1, 2, 3, 4, 7],
    companyDays: [1, 2, 3, 4, 7],
    firstCenterDay: '2026-09-13',
  };
  expect(drawn(fillRhythm(fromSunday, year), '2026-09-13', '2026-09-26')).toBe('CCCCC..eeeee..');
});

test('a rhythm gives each day one place, keeps what was set by hand, and changes nothing the second time', () => {
  check(anyRhythm, anyRhythm, anyDraft('manual'), (first, second, manual) => {
    const earlier = filledTerm(first);
    const marked = apply(earlier, planSave(earlier, manual));
    const refilled = apply(marked, planRhythm(marked, second, { ...term, holidays }));
    const placed = refilled.filter(isPeriod).flatMap(coveredDays);
    expect(new Set(placed).size).toBe(placed.length);
    for (const day of coveredDays(manual))
      expect(highlightsOn(refilled, day)[0]).toMatchObject({ kind: manual.kind, source: 'manual' });
    expect(changesNothing(planRhythm(refilled, second, { ...term, holidays }))).toBe(true);
  });
});

test('marking and clearing touch no other day', () => {
  check(anyRhythm, anyDraft('manual'), (chosen, draft) => {
    const earlier = filledTerm(chosen);
    const marked = apply(earlier, planSave(earlier, draft));
    const cleared = apply(earlier, planClear(earlier, draft));
    for (const day of daysIn(term.training)) {
      if (covers(draft, day)) expect(kindsOn(marked, day)).toContain(draft.kind);
      else expect(kindsOn(marked, day)).toEqual(kindsOn(earlier, day));
      expect(kindsOn(cleared, day)).toEqual(isWithin(draft, day) ? [] : kindsOn(earlier, day));
    }
  });
});

test('imported highlights all show, and importing them again adds nothing', () => {
  check(anyRhythm, fc.array(anyDraft('import'), { maxLength: 5 }), (chosen, drafts) => {
    const earlier = filledTerm(chosen);
    const imported = apply(earlier, planAdditions(earlier, drafts));
    for (const draft of drafts) {
      for (const day of coveredDays(draft)) expect(kindsOn(imported, day)).toContain(draft.kind);
    }
    expect(changesNothing(planAdditions(imported, drafts))).toBe(true);
  });
});

test('last year’s calendar is copied onto the same weekdays, without last year’s holidays', () => {
  const next = { start: '2027-09-01', end: '2028-06-30' };
  const weeks = weeksApart(year.training.start, next.start);
  const copied = copyHighlights(fillRhythm(rhythm, { ...year, holidays }), next, weeks);
  expect(drawn(copied, '2027-08-30', '2027-09-19')).toBe('..eee..eeeee..CCCCC..');
  expect(drawn(copied, '2027-11-08', '2027-11-14')).toBe('eeeee..');
  expect(drawn(copied, '2028-06-26', '2028-07-09')).toBe('eeeee.........');
});
