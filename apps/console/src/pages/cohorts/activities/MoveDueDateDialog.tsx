import { assignmentEditSchema, type AssignmentEdit, type DistributionRow } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DayInput } from '../../../components/forms/DayInput';
import { FormDialog } from '../../../components/forms/FormDialog';
import { useEditor } from '../../../components/forms/useEditor';
import { notifyDone } from '../../../components/notify';
import { Titled } from '../../../components/Titled';

export interface AssignmentProps {
  scope: 'cohort' | 'apprentice';
  assignment: Pick<DistributionRow, 'id' | 'rev' | 'title' | 'dueDate' | 'withdrawn'>;
  /** The mutation that changes a distribution, or one activity. */
  edit(change: AssignmentEdit & { id: string }): { unwrap(): Promise<unknown> };
}

export function MoveDueDateDialog({
  scope,
  assignment,
  edit,
  onClose,
}: AssignmentProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { id, rev, title, dueDate } = assignment;
  const editor = useEditor({
    schema: assignmentEditSchema,
    values: { dueDate },
    rev,
    save: (input, baseRev) => edit({ ...input, id, baseRev }).unwrap(),
    onSaved() {
      notifyDone(t('distributions.move.done'));
      onClose();
    },
  });
  return (
    <FormDialog title={t('distributions.move.action')} editor={editor} onClose={onClose}>
      <Titled title={title} detail={t(`distributions.move.effect.${scope}`)} />
      <DayInput label={t('distributions.dueDate')} {...editor.form.getInputProps('dueDate')} />
    </FormDialog>
  );
}
