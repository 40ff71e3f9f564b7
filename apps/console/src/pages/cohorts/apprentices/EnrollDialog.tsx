import { Checkbox, Text } from '@mantine/core';
import { enrollmentInputSchema } from '@tenon/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnrollMutation } from '../../../api/enrollments';
import { FormDialog } from '../../../components/forms/FormDialog';
import { PersonSelect } from '../../../components/forms/PersonSelect';
import { useEditor } from '../../../components/forms/useEditor';
import { notifyDone } from '../../../components/notify';
import { OrInvite } from './OrInvite';
import { PairingFields } from './PairingFields';

const blank = { apprenticeId: null as string | null, company: '', tutorIds: [], referentIds: [] as string[] };

export function EnrollDialog({ cohortId, onClose }: { cohortId: string; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [enroll] = useEnrollMutation();
  const [another, setAnother] = useState(false);
  const editor = useEditor({
    schema: enrollmentInputSchema.omit({ cohortId: true }),
    values: blank,
    failures: { already_exists: t('enrollments.enroll.alreadyIn') },
    save: (input) => enroll({ ...input, cohortId }).unwrap(),
    onSaved({ referentIds }) {
      notifyDone(t('enrollments.enroll.done'));
      if (!another) return onClose();
      // A class usually shares its referents.
      form.setInitialValues({ ...blank, referentIds });
      form.reset();
    },
  });
  const { form } = editor;

  return (
    <FormDialog
      title={t('enrollments.add')}
      size="36rem"
      submitLabel={t('enrollments.enroll.submit')}
      aside={
        <Checkbox
          label={t('enrollments.enroll.another')}
          checked={another}
          onChange={() => setAnother(!another)}
        />
      }
      editor={editor}
      onClose={onClose}
    >
      <OrInvite role="apprentice" onInvited={(id) => form.setFieldValue('apprenticeId', id)}>
        {(invited) => (
          <PersonSelect
            role="apprentice"
            label={t('terms.role.apprentice')}
            known={invited}
            {...form.getInputProps('apprenticeId')}
          />
        )}
      </OrInvite>
      <PairingFields form={form} paired={[]} />
      <Text size="xs" c="dimmed">
        {t('enrollments.enroll.effect')}
      </Text>
    </FormDialog>
  );
}
