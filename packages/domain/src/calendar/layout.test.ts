import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { addDays, dayIn } from '../days';
import { agendaOf, highlightsUntil, nextMove, staysIn } from './agenda';
import { dueMarkOf } from './dues';
import { highlightTitle, positionIn } from './highlights';
import { bandsOf, layOutDays, layOutMonth, trainingYears, weekOfTraining } from './layout';
import { coveredDays, foldDays, mondayToFriday, weekdayOf } from './spans';

const highlight = (kind, start, end = start, weekdays = null) => ({
  title: kind,
  kind,
  start,
  end,
  weekdays,
});
const fortnight = highlight('company', '2027-01-04', '2027-01-15', mondayToFriday);
const centerWeek = highlight('center', '2027-01-18', '2027-01-22');
const exam = highlight('exam', '2027-01-22');
const january = [fortnight, centerWeek, exam, highlight('company', '2027-01-25', '2027-01-29')];

afterEach(() => vi.unstubAllEnvs());

describe.each(['Europe/Paris', 'America/Martinique', 'America/Santiago', 'Pacific/Auckland'])(
  'on a device in %s',
  (zone) => {
    test.each([
      ['2027-03', 31],
      ['2027-04', 30],
      ['2027-08', 31],
      ['2027-09', 30],
      ['2027-10', 31],
      ['2028-02', 29],
    ])('%s shows each of its %i days once, under its weekday', (month, length) => {
      vi.stubEnv('TZ', zone);
      const expected = Array.from({ length }, (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`);
      for (const firstWeekday of [1, 6, 7]) {
        const cells = layOutMonth({ highlights: [], dues: [] }, `${month}-01`, firstWeekday).flat();
        expect(cells.flatMap((cell) => cell?.day ?? [])).toEqual(expected);
        const misplaced = cells.filter(
          (cell, at) => cell && new Date(cell.day).getUTCDay() !== (firstWeekday + at) % 7,
        );
        expect(misplaced).toEqual([]);
      }
    });

    test('an activity turns late at the center’s midnight', () => {
      vi.stubEnv('TZ', zone);
      const markAt = (instant) =>
        dueMarkOf({ state: 'todo', dueDate: '2027-03-28' }, dayIn('Europe/Paris', new Date(instant)));
      expect([markAt('2027-03-28T23:59+02:00'), markAt('2027-03-29T00:01+02:00')]).toEqual(['open', 'late']);
    });
  },
);

test('a day shows exam, then other, then center, then company, and lists them all', () => {
  const order = ['exam', 'other', 'center', 'company'];
  const day = '2027-01-22';
  fc.assert(
    fc.property(fc.shuffledSubarray(order, { minLength: 1 }), (kinds) => {
      const highlights = kinds.map((kind) => highlight(kind, day));
      const [cell] = layOutDays({ highlights, dues: [] }, { start: day, end: day });
      const expected = order.filter((kind) => kinds.includes(kind));
      expect([cell.kind, cell.highlights.map(({ kind }) => kind)]).toEqual([expected[0], expected]);
    }),
    { seed: 5 },
  );
});

test('a day with several due dates takes the most pressing mark', () => {
  const dues = ['done', 'late', 'open'].map((mark) => ({ dueDate: '2027-01-05', mark }));
  expect(layOutDays({ highlights: [], dues }, { start: '2027-01-05', end: '2027-01-05' })[0].mark).toBe(
    'late',
  );
});

test('bands run over days of one kind and stop at days off', () => {
  const weeks = layOutMonth({ highlights: january, dues: [] }, '2027-01-01', 1);
  expect(bandsOf(weeks[1])).toEqual([{ kind: 'company', from: 0, length: 5 }]);
  expect(bandsOf(weeks[3])).toEqual([
    { kind: 'center', from: 0, length: 4 },
    { kind: 'exam', from: 4, length: 1 },
  ]);
});

test('folded days cover exactly those days', () => {
  const weekdays = fc.option(fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }));
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(40), { size: 'large' }), weekdays, (offsets, allowed) => {
      const days = offsets
        .map((offset) => addDays('2028-02-10', offset))
        .filter((day) => allowed?.includes(weekdayOf(day)) ?? true);
      expect(foldDays(days, allowed).flatMap(coveredDays)).toEqual(days.sort());
    }),
    { seed: 5 },
  );
});

test('a training is shown a year at a time', () => {
  const lengths = (start, end) =>
    trainingYears({ start, end }, { highlights: [], dues: [] }).map(({ months }) => months.length);
  expect(lengths('2026-09-01', '2029-06-30')).toEqual([12, 12, 10]);
  expect(lengths('2026-09-14', '2027-09-13')).toEqual([13]);
  expect(lengths('2026-09-14', '2026-09-14')).toEqual([1]);
  expect(weekOfTraining({ start: '2026-09-01', end: '2027-08-31' }, '2027-01-07', 1)).toEqual({
    week: 19,
    weeks: 53,
  });
});

test('what is planned outside a training gets a year of its own', () => {
  const schedule = {
    highlights: [highlight('exam', '2027-09-06')],
    dues: [{ dueDate: '2024-10-01', mark: 'late' }],
  };
  const years = trainingYears({ start: '2026-09-01', end: '2027-06-30' }, schedule);
  expect(years.map(({ start }) => start)).toEqual(['2024-09-01', '2026-09-01', '2027-07-01']);
});

test('the agenda lists fixed weekdays one stay at a time', () => {
  const highlights = [
    highlight('center', '2027-01-04', '2027-01-16', [1]),
    highlight('company', '2027-01-04', '2027-01-16', [2, 3, 4, 5, 6]),
  ];
  const { ahead } = agendaOf({ highlights, dues: [] }, '2027-01-07');
  expect(ahead.map(({ start, end }) => `${start.slice(8)}–${end.slice(8)}`)).toEqual([
    '05–09',
    '11–11',
    '12–16',
  ]);
});

test('the agenda sets overdue apart and starts with what runs today', () => {
  const dues = [
    { dueDate: '2027-01-15', mark: 'open' },
    { dueDate: '2027-01-05', mark: 'late' },
    { dueDate: '2026-12-11', mark: 'done' },
  ];
  const agenda = agendaOf({ highlights: [exam, fortnight], dues }, '2027-01-07');
  expect(Object.values(agenda).map((entries) => entries.map(({ start }) => start))).toEqual([
    ['2027-01-05'],
    ['2026-12-11'],
    ['2027-01-04', '2027-01-15', '2027-01-22'],
  ]);
  expect(positionIn(fortnight, '2027-01-11')).toEqual({ position: 6, length: 10 });
});

test('the next move is to the place where the apprentice is not', () => {
  expect(nextMove(january, '2027-01-07')).toEqual({ kind: 'center', day: '2027-01-18' });
  expect(nextMove(january, '2027-01-19')).toEqual({ kind: 'company', day: '2027-01-25' });
  expect(nextMove(january, '2027-01-26')).toBeUndefined();
  const allYear = highlight('company', '2026-09-01', '2027-08-31', mondayToFriday);
  expect(nextMove([allYear, centerWeek], '2027-01-19')).toEqual({ kind: 'company', day: '2027-01-25' });
});

test('a split week gives each place with its days', () => {
  const highlights = [
    fortnight,
    highlight('center', '2027-01-01', '2027-06-30', [1, 2]),
    highlight('exam', '2027-01-05'),
  ];
  expect(staysIn(layOutDays({ highlights, dues: [] }, { start: '2027-01-04', end: '2027-01-10' }))).toEqual([
    { kind: 'center', days: ['2027-01-04', '2027-01-05'] },
    { kind: 'company', days: ['2027-01-06', '2027-01-07', '2027-01-08'] },
  ]);
});

test('highlights stop when a contract ends early', () => {
  expect(highlightsUntil(january, '2027-01-06')).toEqual([{ ...fortnight, end: '2027-01-06' }]);
});

test('a default title is translated, and an admin’s own is not', () => {
  expect(highlightTitle({ kind: 'center', title: 'At the center' }, 'fr')).toBe('Au centre');
  expect(highlightTitle({ kind: 'center', title: 'Pastry week' }, 'fr')).toBe('Pastry week');
});
