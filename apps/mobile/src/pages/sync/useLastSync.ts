import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDates } from '../../hooks/useDates';

/** "Last synced today at 08:12" */
export function useLastSync(): string {
  const { t } = useTranslation();
  const { dayAndTime } = useDates();
  const at = useAppSelector(({ notes }) => notes.lastSyncAt);
  return at ? t('sync.lastSync', { when: dayAndTime(at) }) : t('sync.neverSynced');
}
