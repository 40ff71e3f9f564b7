import {
  addDays,
  dayMoment,
  fillRhythm,
  mondayToFriday,
  toDay,
  type Cohort,
  type Day,
  type HighlightDraft,
} from '@tenon/domain';

const fixedHolidays = {
  '01-01': 'New Year’s Day',
  '05-01': 'Labour Day',
  '07-14': 'Bastille Day',
  '11-11': 'Armistice Day',
  '12-25': 'Christmas Day',
};

/** One week in three at the center, with holidays and exams. */
export function sampleHighlights({ startDate, endDate }: Cohort): HighlightDraft[] {
  const firstCenterDay = toDay(dayMoment(startDate).add(2, 'weeks').startOf('isoWeek'));
  const centerDay = (stay: number, weekday: number): Day => addDays(firstCenterDay, stay * 21 + weekday - 1);
  const holidays = [...new Set([startDate.slice(0, 4), endDate.slice(0, 4)])].flatMap((year) =>
    Object.entries(fixedHolidays).map(([day, title]) => ({ day: `${year}-${day}`, title })),
  );
  const rhythm = fillRhythm(
    {
      pattern: 'weeks',
      centerWeeks: 1,
      companyWeeks: 2,
      centerDays: mondayToFriday,
      companyDays: mondayToFriday,
      firstCenterDay,
      until: centerDay(13, 5),
      closures: [],
    },
    { training: { start: startDate, end: endDate }, language: 'en', holidays },
  );
  const moments = [
    { title: 'Mock exam', kind: 'exam', start: centerDay(6, 5), end: centerDay(6, 5) },
    { title: 'Open day', kind: 'other', start: centerDay(8, 6), end: centerDay(8, 6) },
    { title: 'Final exams', kind: 'exam', start: centerDay(13, 1), end: centerDay(13, 3) },
  ] as const;
  return [...rhythm, ...moments.map((moment) => ({ ...moment, weekdays: null, source: 'manual' as const }))];
}
