import { distributionInputSchema, type Day, type DistributionRow } from '@tenon/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DayInput } from '../../components/forms/DayInput';
import { FormDialog } from '../../components/forms/FormDialog';
import { useEditor } from '../../components/forms/useEditor';
import type { PlannerDialogProps } from './usePlannerEdits';

interface DueDialogProps extends PlannerDialogProps {
  distribution: DistributionRow;
  /** The day that its mark was dropped on. */
  dueDate: Day;
}

export function DueDialog({ distribution, dueDate, edits, onClose }: DueDialogProps): ReactNode {
  const { t } = useTranslation();
  const [revAtOpening] = useState(distribution.rev);
  const editor = useEditor({
    schema: distributionInputSchema.pick({ dueDate: true }),
    values: { dueDate },
    rev: revAtOpening,
    save: (input, rev = distribution.rev) => edits.moveDue({ ...distribution, rev }, input.dueDate),
    onSaved: onClose,
  });
  return (
    <FormDialog
      title={t('calendar.menu.move', { title: distribution.title })}
      submitLabel={t('calendar.due.submit')}
      editor={editor}
      onClose={onClose}
    >
      <DayInput
        label={t('calendar.due.date')}
        description={t('calendar.due.hint')}
        {...editor.form.getInputProps('dueDate')}
      />
    </FormDialog>
  );
}
