import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/toast';
import { useAccount, useDevice } from '../../../hooks/useServices';
import type { PhotoSource } from '../../../infrastructure/device';
import { useForm } from '../useActivity';

/** While a photo is being added, where it comes from. Afterwards, what went wrong, if anything. */
type Status = PhotoSource | 'denied' | 'failed' | null;

export function useAddPhoto(questionId: string): { status: Status; add(source: PhotoSource): void } {
  const { t } = useTranslation();
  const { photoPicker } = useDevice();
  const account = useAccount();
  const { activityId } = useForm();
  const [status, setStatus] = useState<Status>(null);

  async function pickAndAttach(source: PhotoSource): Promise<Status> {
    if (source === 'camera' && !(await photoPicker.mayUseCamera())) return 'denied';
    // Android may end the app while the camera is open. PhotoRecovery then carries on from this note.
    await account.saveDrafts();
    await account.notes.set('awaitedPhoto', { activityId, questionId });
    try {
      const uri = await photoPicker.pick(source);
      if (uri) await account.writes.attachPhoto(activityId, questionId, uri);
      return null;
    } finally {
      await account.notes.set('awaitedPhoto', null);
    }
  }

  return {
    status,
    add(source) {
      setStatus(source);
      pickAndAttach(source).then(setStatus, () => {
        setStatus('failed');
        // The question may have been scrolled away meanwhile.
        showToast(t('form.photo.failed'), 'error');
      });
    },
  };
}
