import { openTaskOf } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAccount } from '../../hooks/useServices';
import { useWrite } from '../../hooks/useWrite';
import { ActionPair } from './ActionPair';
import { ReviewActions } from './ReviewActions';
import { useActivity, useForm, useReadActivity } from './useActivity';

export function FormFooter({ onSubmit }: { onSubmit(): void }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { activityId, role, readOnly } = useForm();
  const readActivity = useReadActivity();
  const write = useWrite();
  const task = useActivity(({ activity, template }) => openTaskOf(role, activity, template));

  // Answers are saved as they are given. This also starts an activity that has none yet, and sends at once.
  async function saveDraft(): Promise<void> {
    Keyboard.dismiss();
    if (readActivity()?.state !== 'inProgress') await account.writes.answer(activityId, {});
    await account.saveDrafts();
  }

  if (readOnly || !task) return null;
  if (task === 'validate') return <ReviewActions />;
  return (
    <ActionPair
      secondary={{ label: t('form.saveDraft'), onPress: () => void write(saveDraft(), t('form.draftSaved')) }}
      primary={{ label: t('form.submit'), onPress: onSubmit }}
    />
  );
}
