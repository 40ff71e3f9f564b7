import { layOutDays, staysIn, weekAround, weekdayOf, type Highlight } from '@tenon/domain';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDates } from '../../hooks/useDates';
import { useToday } from '../../hooks/useToday';
import type { Booklet } from '../../redux/booklets';
import { selectHighlights } from './schedule';
import { useCalendarWords } from './useCalendarWords';

/** "At the company this week", or nothing when the calendar does not say. */
export function useWhereThisWeek(booklet: Booklet | undefined): string | undefined {
  const { t } = useTranslation();
  const words = useCalendarWords();
  const highlights = useAppSelector((state) => booklet && selectHighlights(state, booklet));
  const week = weekAround(useToday(), useDates().firstWeekday);
  const stays = staysIn(layOutDays({ highlights: highlights ?? [], dues: [] }, week));
  const daysAt = (wanted: Highlight['kind']): string =>
    words.weekdays(stays.find(({ kind }) => kind === wanted)?.days.map(weekdayOf) ?? []);

  const [center, company] = [daysAt('center'), daysAt('company')];
  if (center && company) return t('calendar.thisWeek.split', { center, company });
  const place = (['center', 'company', 'exam'] as const).find(daysAt);
  return place && t(`calendar.thisWeek.${place}`);
}
