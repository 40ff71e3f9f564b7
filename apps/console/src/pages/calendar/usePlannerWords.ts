import { upperFirst } from '@mantine/hooks';
import {
  hasDefaultTitle,
  highlightTitle,
  limits,
  type Day,
  type Language,
  type PlannedHighlight,
} from '@tenon/domain';
import dayjs from 'dayjs';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { FailureWords } from '../../api/failures';
import type { PlanDay } from './plan';

interface PlannerWords {
  language: Language;
  failures: FailureWords;
  title(highlight: PlannedHighlight): string;
  /** "Sep" */
  month(day: Day): string;
  /** "Monday" */
  weekday(weekday: number): string;
  /** All that a day shows. */
  spoken(day: PlanDay): string;
}

export function usePlannerWords(): PlannerWords {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;
  return useMemo(() => {
    const format = (day: dayjs.ConfigType, pattern: string): string =>
      upperFirst(dayjs(day).locale(language).format(pattern));
    const labelled = (label: string, value: string): string => t('calendar.labelled', { label, value });
    const title = (highlight: PlannedHighlight): string => highlightTitle(highlight, language);
    return {
      language,
      failures: {
        edit_conflict: t('calendar.conflict'),
        too_large: t('calendar.tooMany', { limit: limits.highlightsPerCohort }),
      },
      title,
      month: (day) => format(day, 'MMM').replace('.', ''),
      weekday: (weekday) => format(dayjs().day(weekday), 'dddd'),
      spoken({ day, highlights, dues }) {
        const parts = [
          ...highlights.map((item) =>
            hasDefaultTitle(item) ? title(item) : labelled(t(`calendar.kinds.${item.kind}`), item.title),
          ),
          ...dues.map((due) => labelled(t(`calendar.marks.${due.mark}`), due.title)),
        ];
        return `${format(day, 'dddd D MMMM YYYY')}. ${parts.join('. ') || t('calendar.nothingPlanned')}`;
      },
    };
  }, [t, language]);
}
