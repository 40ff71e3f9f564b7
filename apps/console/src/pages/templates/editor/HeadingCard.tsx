import { Group, Select, Stack, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { places, templateKinds, type TemplateKind } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { SegmentedField } from '../../../components/forms/SegmentedField';
import type { TemplateDraft } from './draft';

export function HeadingCard({ form }: { form: UseFormReturnType<TemplateDraft> }): ReactNode {
  const { t } = useTranslation();

  function chooseKind(kind: TemplateKind): void {
    form.setFieldValue('kind', kind);
    // Held at the center, a satisfaction questionnaire is kept from tutors.
    if (kind === 'satisfaction') form.setFieldValue('place', 'center');
  }

  return (
    <Card>
      <Stack>
        <TextInput
          label={t('templates.editor.title')}
          placeholder={t('templates.editor.titleExample')}
          autoFocus={form.values.title === ''}
          {...form.getInputProps('title')}
        />
        <Group grow align="flex-start">
          <Select
            label={t('templates.editor.kind')}
            data={templateKinds.map((value) => ({ value, label: t(`terms.kind.${value}`) }))}
            value={form.values.kind}
            onChange={(kind) => chooseKind(kind as TemplateKind)}
          />
          <SegmentedField
            label={t('templates.place')}
            description={t(`templates.editor.validatedBy.${form.values.place}`)}
            data={places.map((value) => ({ value, label: t(`terms.place.${value}`) }))}
            {...form.getInputProps('place')}
          />
        </Group>
      </Stack>
    </Card>
  );
}
