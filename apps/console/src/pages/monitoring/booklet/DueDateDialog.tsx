import { assignmentEditSchema, type Activity } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditActivityMutation } from '../../../api/monitoring';
import { DayInput } from '../../../components/forms/DayInput';
import { FormDialog } from '../../../components/forms/FormDialog';
import { useEditor } from '../../../components/forms/useEditor';
import { notifyDone } from '../../../components/notify';

export function DueDateDialog({ activity, onClose }: { activity: Activity; onClose(): void }): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'booklet.move' });
  const [edit] = useEditActivityMutation();
  const editor = useEditor({
    schema: assignmentEditSchema,
    values: { dueDate: activity.dueDate },
    rev: activity.rev,
    save: (input, baseRev) => edit({ ...input, id: activity.id, baseRev }).unwrap(),
    onSaved() {
      notifyDone(t('done'));
      onClose();
    },
  });
  return (
    <FormDialog title={t('action')} editor={editor} onClose={onClose}>
      <DayInput label={t('label')} description={t('hint')} {...editor.form.getInputProps('dueDate')} />
    </FormDialog>
  );
}
