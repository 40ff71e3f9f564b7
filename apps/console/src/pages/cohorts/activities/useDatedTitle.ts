import type { Day } from '@tenon/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';

/** Names an activity wherever its due date is not beside it, since one template gives several the same title. */
export function useDatedTitle({ title, dueDate }: { title: string; dueDate: Day }): string {
  const { t } = useTranslation();
  return t('distributions.dated', { title, day: useFormat().day(dueDate) });
}
