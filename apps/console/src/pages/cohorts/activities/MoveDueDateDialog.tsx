import { assignmentEditSchema, type AssignmentEdit, type Day, type DistributionRow } from '@tenon/domain';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../api/organization';
import { DayInput } from '../../../components/forms/DayInput';
import { FormDialog } from '../../../components/forms/FormDialog';
import { useEditor } from '../../../components/forms/useEditor';
import { Notice } from '../../../components/Notice';
import { notifyDone } from '../../../components/notify';
import { Titled } from '../../../components/Titled';
import { useDatedTitle } from './useDatedTitle';

export interface AssignmentProps {
  scope: 'cohort' | 'apprentice';
  assignment: Pick<DistributionRow, 'id' | 'rev' | 'title' | 'dueDate' | 'withdrawn'>;
  /** The mutation that changes a distribution, or one activity. */
  edit(change: AssignmentEdit & { id: string }): { unwrap(): Promise<unknown> };
}

interface MoveDueDateDialogProps extends AssignmentProps {
  /** A date that the admin has already chosen, by dragging. */
  proposed?: Day;
  onClose(): void;
}

export function MoveDueDateDialog(props: MoveDueDateDialogProps): ReactNode {
  const { scope, assignment, edit, proposed, onClose } = props;
  const today = useToday();
  const { t } = useTranslation();
  const { id, rev, dueDate } = assignment;
  const title = useDatedTitle(assignment);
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
  const { form } = editor;
  const propose = useEffectEvent((day: Day) => form.setFieldValue('dueDate', day));
  useEffect(() => {
    if (proposed) propose(proposed);
  }, [proposed]);
  const chosen = form.values.dueDate;
  // Giving up on a drag loses nothing that is worth a question.
  const dirty = editor.dirty && chosen !== proposed;

  return (
    <FormDialog title={t('distributions.move.action')} editor={{ ...editor, dirty }} onClose={onClose}>
      <Titled title={title} detail={t(`distributions.move.effect.${scope}`)} />
      <DayInput label={t('distributions.dueDate')} {...form.getInputProps('dueDate')} />
      {editor.dirty && chosen && chosen < today && (
        <Notice tone="pending">{t('distributions.form.past')}</Notice>
      )}
    </FormDialog>
  );
}
