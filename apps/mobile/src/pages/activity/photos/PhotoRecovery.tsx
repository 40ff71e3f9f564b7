import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/toast';
import { useAccount, useDevice, useEngine } from '../../../hooks/useServices';
import { selectActivityView } from '../../../redux/booklets';

/** At start, gives its question the photo that was being taken when Android ended the app. */
export function PhotoRecovery(): ReactNode {
  const { t } = useTranslation();
  const { photoPicker } = useDevice();
  const { store } = useEngine();
  const { notes, writes } = useAccount();

  const recover = useEffectEvent(async () => {
    const awaited = notes.get('awaitedPhoto');
    const view = awaited && selectActivityView(store.getState(), awaited.activityId);
    if (!view) return;
    try {
      const uri = await photoPicker.recover();
      if (uri) await writes.attachPhoto(awaited.activityId, awaited.questionId, uri);
      await notes.set('awaitedPhoto', null);
      if (uri) showToast(t('form.photo.recovered', { title: view.template.title }));
    } catch {
      showToast(t('form.photo.failed'), 'error');
    }
  });
  useEffect(() => void recover(), []);

  return null;
}
