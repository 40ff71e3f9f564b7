import { Trash, type Icon } from 'iconsax-reactjs';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useFileDeletionMutation } from '../../api/deletionRequests';
import { confirm } from '../../components/confirm';
import { notifyOutcome } from '../../components/notify';

/** Files a request for someone who asked outside the app, and leads to where it is decided. */
export function useDeletionAction(
  userId: string,
  name: string,
): { label: string; icon: Icon; run(): Promise<boolean> } {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [file] = useFileDeletionMutation();
  const label = t('deletion.file.action');

  async function run(): Promise<boolean> {
    const question = {
      title: t('deletion.file.title', { name }),
      body: t('deletion.file.body'),
      confirmLabel: label,
    };
    const filed = (await confirm(question)) && (await notifyOutcome(file(userId), t('deletion.file.done')));
    if (filed) await navigate('/deletion-requests');
    return filed;
  }

  return { label, icon: Trash, run };
}
