import { Text } from '@mantine/core';
import { enrollmentEditSchema, type EnrollmentRow } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditEnrollmentMutation } from '../../../api/enrollments';
import { FormDialog } from '../../../components/forms/FormDialog';
import { useEditor } from '../../../components/forms/useEditor';
import { notifyDone } from '../../../components/notify';
import { Person } from '../../../components/Person';
import { PairingFields } from './PairingFields';

export interface EnrollmentDialogProps {
  enrollment: EnrollmentRow;
  onClose(): void;
}

export function PairingDialog({ enrollment, onClose }: EnrollmentDialogProps): ReactNode {
  const { t } = useTranslation();
  const [edit] = useEditEnrollmentMutation();
  const { id, rev, company, tutorIds, referentIds } = enrollment;
  const editor = useEditor({
    schema: enrollmentEditSchema,
    values: { company, tutorIds, referentIds },
    rev,
    save: (input, baseRev) => edit({ ...input, id, baseRev }).unwrap(),
    onSaved() {
      notifyDone(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormDialog title={t('enrollments.pairing.action')} size="36rem" editor={editor} onClose={onClose}>
      <Person name={enrollment.apprentice.displayName} detail={enrollment.cohortName} />
      <PairingFields form={editor.form} paired={[...enrollment.tutors, ...enrollment.referents]} />
      <Text size="xs" c="dimmed">
        {t('enrollments.pairing.effect')}
      </Text>
    </FormDialog>
  );
}
