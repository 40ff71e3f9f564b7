import { isBlank, limits } from '@tenon/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { LongText } from '../../components/LongText';
import { Sheet } from '../../components/Sheet';
import { useDraft } from '../../hooks/useDraft';
import { ActionPair } from './ActionPair';
import { useForm, useReadActivity } from './useActivity';
import { useCommand } from './useCommand';

interface Decision {
  action: 'validate' | 'reopen';
  /** What was on screen when the user decided. If it changes behind the dialog, the decision is refused. */
  seenRev: number;
}

export function ReviewActions(): ReactNode {
  const { t } = useTranslation();
  const readActivity = useReadActivity();
  const command = useCommand();
  const [decision, setDecision] = useState<Decision>();
  const [comment, setComment] = useDraft('commentDrafts', useForm().activityId);
  const [blocked, setBlocked] = useState(false);

  const begin = (action: Decision['action']): void =>
    setDecision({ action, seenRev: readActivity()?.rev ?? 0 });
  const dismiss = (): void => setDecision(undefined);

  async function confirm({ action, seenRev }: Decision): Promise<void> {
    if (action === 'reopen' && isBlank(comment)) return setBlocked(true);
    dismiss();
    if (await command(action, seenRev, action === 'reopen' ? comment : undefined)) setComment('');
  }

  return (
    <>
      <ActionPair
        secondary={{ label: t('form.reopen'), onPress: () => begin('reopen') }}
        primary={{ label: t('form.validate'), onPress: () => begin('validate') }}
      />
      {decision?.action === 'validate' && (
        <Dialog
          title={t('form.validateTitle')}
          message={t('form.validateHint')}
          onDismiss={dismiss}
          actions={[
            { label: t('form.validate'), onPress: () => confirm(decision) },
            { label: t('common.cancel'), variant: 'soft', onPress: dismiss },
          ]}
        />
      )}
      {decision?.action === 'reopen' && (
        <Sheet
          title={t('form.reopenTitle')}
          caption={t('form.reopenHint')}
          onDismiss={dismiss}
          footer={<Button label={t('form.reopen')} onPress={() => confirm(decision)} />}
        >
          <LongText
            autoFocus
            label={t('form.comment')}
            limit={limits.commentLength}
            value={comment}
            onChangeText={setComment}
            error={blocked && isBlank(comment) ? t('form.commentMissing') : undefined}
          />
        </Sheet>
      )}
    </>
  );
}
