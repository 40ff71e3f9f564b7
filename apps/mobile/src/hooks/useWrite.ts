import { useTranslation } from 'react-i18next';
import { showToast } from '../components/toast';
import { RefusedWrite } from '../sync/writes';

/** Waits until a write is stored, and only then confirms it. Resolves with whether it was. */
export function useWrite(): (write: Promise<unknown>, confirmation?: string) => Promise<boolean> {
  const { t } = useTranslation();
  return async (write, confirmation) => {
    try {
      await write;
      if (confirmation) showToast(confirmation);
      return true;
    } catch (error) {
      showToast(t(error instanceof RefusedWrite ? 'form.refused' : 'common.notStored'), 'error');
      return false;
    }
  };
}
