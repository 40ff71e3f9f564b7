import { weakMapMemoize } from '@reduxjs/toolkit';
import type { FailureCode } from '@tenon/api-client';
import {
  daysIn,
  foldDays,
  hasDefaultTitle,
  highlightTitle,
  monthOf,
  weekAround,
  weekdayOf,
  type CalendarDay,
  type Day,
  type DayRange,
  type Highlight,
} from '@tenon/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../hooks/useDates';
import { useLanguage } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useToday';
import type { DueActivity } from './schedule';

interface CalendarWords {
  title(highlight: Highlight): string;
  /** "January 2027" */
  month(day: Day, pattern?: string): string;
  /** "Today, Thursday 7 January" */
  day(day: Day): string;
  /** "4 – 15 Jan" */
  range(range: DayRange): string;
  /** "Mon, Wed–Fri" */
  weekdays(weekdays: number[]): string;
  /** All that a day shows, for a screen reader. */
  spoken(day: CalendarDay<DueActivity>): string;
  failure(code: FailureCode | null): string | undefined;
}

/** French writes months and weekdays in lower case, except at the start. */
const capitalized = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

// A highlight is named on each of its days, and translating it every time slows a change of month.
const labelled = weakMapMemoize(
  (
    t: TFunction,
    label: `kinds.${Highlight['kind']}` | `marks.${DueActivity['mark']}`,
    value: string,
  ): string => t('calendar.labelled', { label: t(`calendar.${label}`), value }),
);

export function useCalendarWords(): CalendarWords {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const dates = useDates();
  const today = useToday();

  const words: CalendarWords = {
    title: (highlight) => highlightTitle(highlight, language),
    month: (day, pattern = 'MMMM YYYY') => capitalized(dates.format(day, pattern)),
    day: (day) =>
      day === today ? t('calendar.todayIs', { day: dates.long(day) }) : capitalized(dates.long(day)),
    range({ start, end }) {
      if (start === end) return dates.withWeekday(start);
      const sharesMonth = monthOf(start) === monthOf(end) && /^\d/.test(dates.short(end));
      return `${sharesMonth ? dates.format(start, 'D') : dates.short(start)} – ${dates.short(end)}`;
    },
    weekdays(weekdays) {
      const days = daysIn(weekAround(today, dates.firstWeekday)).filter((day) =>
        weekdays.includes(weekdayOf(day)),
      );
      const runs = foldDays(days, null).map(({ start, end }) => [...new Set([start, end])]);
      return runs.map((run) => run.map((day) => dates.format(day, 'ddd')).join('–')).join(', ');
    },
    spoken({ day, highlights, dues }) {
      const parts = [
        ...highlights.map((highlight) =>
          hasDefaultTitle(highlight)
            ? words.title(highlight)
            : labelled(t, `kinds.${highlight.kind}`, highlight.title),
        ),
        ...dues.map(({ mark, template }) => labelled(t, `marks.${mark}`, template.title)),
      ];
      return [words.day(day), ...(parts.length > 0 ? parts : [t('calendar.nothingPlanned')])].join('. ');
    },
    failure: (code) => (code ? t(code === 'no_network' ? 'calendar.offline' : 'calendar.failed') : undefined),
  };
  return words;
}
