import { Textarea } from '@mantine/core';
import { deletionRejectionSchema, type AdminDeletionRequest } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRejectDeletionMutation } from '../../api/deletionRequests';
import { FormDialog } from '../../components/forms/FormDialog';
import { useEditor } from '../../components/forms/useEditor';
import { notifyDone } from '../../components/notify';

interface Props {
  request: AdminDeletionRequest;
  onClose(): void;
}

export function RejectDialog({ request, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [reject] = useRejectDeletionMutation();
  const editor = useEditor({
    schema: deletionRejectionSchema,
    values: { reason: '' },
    save: (rejection) => reject({ ...rejection, id: request.id }).unwrap(),
    onSaved() {
      notifyDone(t('deletion.reject.done'));
      onClose();
    },
  });
  return (
    <FormDialog
      title={t('deletion.reject.title', { name: request.displayName })}
      editor={editor}
      submitLabel={t('deletion.reject.confirm')}
      onClose={onClose}
    >
      <Textarea
        data-autofocus
        autosize
        minRows={3}
        label={t('deletion.reject.reason')}
        description={t('deletion.reject.reasonHint')}
        {...editor.form.getInputProps('reason')}
      />
    </FormDialog>
  );
}
