import { Trash, type Icon } from 'iconsax-reactjs';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useFileDeletionMutation } from '../../api/deletionRequests';
import { confirmAndRun } from '../../components/confirm';

/** Files a request for someone who asked outside the app, and leads to where it is decided. */
export function useDeletionAction(
  userId: string,
  name: string,
): { label: string; icon: Icon; run(): Promise<boolean> } {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [file] = useFileDeletionMutation();
  const words = t('deletion.file', { returnObjects: true, name });

  async function run(): Promise<boolean> {
    const filed = await confirmAndRun(words, () => file(userId));
    if (filed) await navigate('/deletion-requests');
    return filed;
  }

  return { label: words.action, icon: Trash, run };
}
