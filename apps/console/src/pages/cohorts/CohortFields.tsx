import { SimpleGrid, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DayInput } from '../../components/forms/DayInput';
import { FrameworkSelect } from '../../components/forms/FrameworkSelect';

export function CohortFields({
  form,
}: {
  form: Pick<UseFormReturnType<unknown>, 'getInputProps'>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextInput
        label={t('cohorts.form.name')}
        placeholder={t('cohorts.form.nameExample')}
        data-autofocus
        {...form.getInputProps('name')}
      />
      <SimpleGrid cols={2}>
        <DayInput label={t('cohorts.form.startDate')} {...form.getInputProps('startDate')} />
        <DayInput label={t('cohorts.form.endDate')} {...form.getInputProps('endDate')} />
      </SimpleGrid>
      <FrameworkSelect
        clearable
        allowDeselect
        placeholder={t('cohorts.noFramework')}
        description={t('cohorts.form.frameworkHint')}
        {...form.getInputProps('frameworkId')}
      />
    </>
  );
}
