import type { Day } from '@tenon/domain';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../hooks/useDates';

/** "Follow-up point · due 21 Jan". The date, kept on one line, tells one template's activities apart. */
export function useDatedTitle(): (title: string, dueDate: Day) => string {
  const { t } = useTranslation();
  const { short } = useDates();
  return (title, dueDate) =>
    `${title} · ${t('activities.due', { day: short(dueDate).replaceAll(' ', '\u00a0') })}`;
}
