import { Checkbox, SegmentedControl, Text } from '@mantine/core';
import { handoverSchema } from '@tenon/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHandOverMutation } from '../../../api/enrollments';
import { FormDialog } from '../../../components/forms/FormDialog';
import { PersonSelect } from '../../../components/forms/PersonSelect';
import { useEditor } from '../../../components/forms/useEditor';
import { notifyDone } from '../../../components/notify';
import { OrInvite } from './OrInvite';

const roles = ['referent', 'tutor'] as const;
const nobody: Record<'fromId' | 'toId', string | null> = { fromId: null, toId: null };

export function HandoverDialog({ cohortId, onClose }: { cohortId: string; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [handOver] = useHandOverMutation();
  const [role, setRole] = useState<(typeof roles)[number]>('referent');
  const [everywhere, setEverywhere] = useState(false);
  const editor = useEditor({
    schema: handoverSchema,
    values: nobody,
    rules: { toId: t('enrollments.handover.samePerson') },
    save: (people) => handOver(everywhere ? people : { ...people, cohortId }).unwrap(),
    onSaved({ count }): void {
      if (count === 0) return form.setFieldError('fromId', t('enrollments.handover.nobody'));
      notifyDone(t('enrollments.handover.done', { count }));
      onClose();
    },
  });
  const { form } = editor;

  return (
    <FormDialog
      title={t('enrollments.handover.title')}
      submitLabel={t('enrollments.handover.submit')}
      editor={editor}
      onClose={onClose}
    >
      <SegmentedControl
        aria-label={t('enrollments.handover.between')}
        value={role}
        data={roles.map((value) => ({ value, label: t(`terms.roles.${value}`) }))}
        onChange={(chosen) => {
          setRole(chosen as typeof role);
          form.setValues(nobody);
        }}
      />
      <PersonSelect
        role={role}
        withDisabledAccounts
        label={t('enrollments.handover.from')}
        {...form.getInputProps('fromId')}
      />
      <OrInvite role={role} onInvited={(id) => form.setFieldValue('toId', id)}>
        {(invited) => (
          <PersonSelect
            role={role}
            label={t('enrollments.handover.to')}
            known={invited}
            {...form.getInputProps('toId')}
          />
        )}
      </OrInvite>
      <Checkbox
        label={t('enrollments.handover.everywhere')}
        checked={everywhere}
        onChange={() => setEverywhere(!everywhere)}
      />
      <Text size="xs" c="dimmed">
        {t('enrollments.pairing.effect')}
      </Text>
    </FormDialog>
  );
}
