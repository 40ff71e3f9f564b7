import { isLate } from '@tenon/domain';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../hooks/useDates';
import { useToday } from '../../hooks/useToday';
import type { ActivitySummary } from './summaries';

/** "Company · due 21 Jan". The date is what tells one template's activities apart. */
export function useActivityCaption(summary: ActivitySummary): { caption: string; late: boolean } {
  const { t } = useTranslation();
  const { short } = useDates();
  const today = useToday();
  const when = t('activities.due', { day: short(summary.dueDate) });
  return { caption: `${t(`common.places.${summary.place}`)} · ${when}`, late: isLate(summary, today) };
}
