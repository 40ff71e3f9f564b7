import { isLate } from '@tenon/domain';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../hooks/useDates';
import { useToday } from '../../hooks/useToday';
import type { ActivitySummary } from './summaries';

/** "Company · due 21 Jan", or "Company · validated 28 Sep". */
export function useActivityCaption(summary: ActivitySummary): { caption: string; late: boolean } {
  const { t } = useTranslation();
  const { short, dayOf } = useDates();
  const today = useToday();
  const when = summary.validatedAt
    ? t('activities.validatedOn', { day: short(dayOf(summary.validatedAt)) })
    : t('activities.due', { day: short(summary.dueDate) });
  return { caption: `${t(`common.places.${summary.place}`)} · ${when}`, late: isLate(summary, today) };
}
