import { TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { limits, type PairedPerson } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PeopleSelect } from '../../../components/forms/PersonSelect';
import { OrInvite } from './OrInvite';

interface PairingFieldsProps {
  form: Pick<UseFormReturnType<unknown>, 'getInputProps'>;
  paired: PairedPerson[];
}

export function PairingFields({ form, paired }: PairingFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextInput label={t('enrollments.company')} {...form.getInputProps('company')} />
      {(['tutor', 'referent'] as const).map((role) => {
        const field = form.getInputProps(`${role}Ids`);
        return (
          <OrInvite key={role} role={role} onInvited={(id) => field.onChange([...field.value, id])}>
            {(invited) => (
              <PeopleSelect
                role={role}
                label={t(`terms.roles.${role}`)}
                known={[...paired, ...invited]}
                maxValues={limits.supervisorsPerRole}
                {...field}
              />
            )}
          </OrInvite>
        );
      })}
    </>
  );
}
