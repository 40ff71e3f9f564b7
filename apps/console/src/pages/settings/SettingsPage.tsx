import { Select, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { languages, organizationInputSchema } from '@tenon/domain';
import { Buildings2, MessageQuestion } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditOrganizationMutation, useOrganization } from '../../api/organization';
import { Card } from '../../components/Card';
import { EditorForm } from '../../components/forms/EditorForm';
import { SaveButton } from '../../components/forms/SaveButton';
import { useEditor } from '../../components/forms/useEditor';
import { notifyDone } from '../../components/notify';
import { PageHeader } from '../../components/PageHeader';

export default function SettingsPage(): ReactNode {
  const { t } = useTranslation();
  const { rev, ...values } = useOrganization();
  const [edit] = useEditOrganizationMutation();
  const editor = useEditor({
    schema: organizationInputSchema,
    values,
    rev,
    rules: { supportUrl: t('validation.url'), contactEmail: t('validation.email') },
    save: (input, baseRev) => edit({ ...input, baseRev }).unwrap(),
    onSaved: () => notifyDone(t('common.saved')),
  });
  const field = (name: keyof typeof organizationInputSchema.shape) => ({
    ...t(`settings.fields.${name}`, { returnObjects: true }),
    ...editor.form.getInputProps(name),
  });
  // The browser's list has one name for each zone, which may not be the one that is stored.
  const timeZones = [...new Set([values.timeZone, ...Intl.supportedValuesOf('timeZone')])];

  const header = (
    <PageHeader title={t('shell.nav.settings')} subtitle={t('settings.subtitle')}>
      <SaveButton editor={editor} />
    </PageHeader>
  );
  return (
    <EditorForm editor={editor} header={header}>
      <SimpleGrid cols={{ base: 1, md: 2 }}>
        <Card title={t('settings.organization')} icon={Buildings2}>
          <Stack>
            <TextInput {...field('name')} />
            <Select
              searchable
              limit={60}
              data={timeZones.map((value) => ({ value, label: value.replaceAll('_', ' ') }))}
              nothingFoundMessage={t('common.table.noMatch')}
              {...field('timeZone')}
            />
            <Select
              data={languages.map((value) => ({ value, label: t(`terms.language.${value}`) }))}
              {...field('language')}
            />
          </Stack>
        </Card>
        <Card title={t('settings.support')} icon={MessageQuestion}>
          <Stack>
            <TextInput type="email" {...field('contactEmail')} />
            <TextInput type="tel" {...field('contactPhone')} />
            <TextInput type="url" placeholder="https://" {...field('supportUrl')} />
          </Stack>
        </Card>
      </SimpleGrid>
    </EditorForm>
  );
}
