import { Button, Text } from '@mantine/core';
import { daySchema, enrollmentEditSchema } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditEnrollmentMutation } from '../../../api/enrollments';
import { useToday } from '../../../api/organization';
import { DayInput } from '../../../components/forms/DayInput';
import { FormDialog } from '../../../components/forms/FormDialog';
import { useEditor } from '../../../components/forms/useEditor';
import { notifyDone, notifyOutcome } from '../../../components/notify';
import { Person } from '../../../components/Person';
import { useFormat } from '../../../i18n/useFormat';
import { useCohort } from '../cohortTab';
import type { EnrollmentDialogProps } from './PairingDialog';

export function EarlyEndDialog({ enrollment, onClose }: EnrollmentDialogProps): ReactNode {
  const { t } = useTranslation();
  const { startDate, endDate } = useCohort();
  const dates = useFormat().dayRange(startDate, endDate);
  const today = useToday();
  const [edit] = useEditEnrollmentMutation();
  const { id, rev, endedOn } = enrollment;
  const words = t('enrollments.earlyEnd', { returnObjects: true, dates });
  const editor = useEditor({
    // To the server, no day means that the training resumes.
    schema: enrollmentEditSchema.extend({ endedOn: daySchema }),
    values: { endedOn: endedOn ?? today },
    rev,
    failures: { invalid_request: words.outside },
    save: (input, baseRev) => edit({ ...input, id, baseRev }).unwrap(),
    onSaved() {
      notifyDone(words.done);
      onClose();
    },
  });

  async function undo(): Promise<void> {
    if (await notifyOutcome(edit({ id, endedOn: null }), words.undone)) onClose();
  }

  const undoButton = endedOn && (
    <Button variant="subtle" px="sm" onClick={undo}>
      {words.undo}
    </Button>
  );
  return (
    <FormDialog title={words.action} size="34rem" aside={undoButton} editor={editor} onClose={onClose}>
      <Person name={enrollment.apprentice.displayName} detail={enrollment.company} />
      <Text size="sm">{words.effect}</Text>
      <DayInput label={words.lastDay} {...editor.form.getInputProps('endedOn')} />
    </FormDialog>
  );
}
