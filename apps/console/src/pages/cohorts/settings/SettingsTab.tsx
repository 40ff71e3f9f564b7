import { Fieldset, SimpleGrid, Stack } from '@mantine/core';
import { cohortInputSchema } from '@tenon/domain';
import { Setting2 } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditCohortMutation } from '../../../api/cohorts';
import { Card } from '../../../components/Card';
import { EditorForm } from '../../../components/forms/EditorForm';
import { SaveButton } from '../../../components/forms/SaveButton';
import { useEditor } from '../../../components/forms/useEditor';
import { notifyDone } from '../../../components/notify';
import { CohortFields } from '../CohortFields';
import { useCohort } from '../cohortTab';
import { ClosingCard } from './ClosingCard';
import { DeletionCard } from './DeletionCard';

export default function SettingsTab(): ReactNode {
  const { t } = useTranslation();
  const { id, rev, closed, name, startDate, endDate, frameworkId } = useCohort();
  const [edit] = useEditCohortMutation();
  const editor = useEditor({
    schema: cohortInputSchema,
    values: { name, startDate, endDate, frameworkId },
    rev,
    rules: { endDate: t('cohorts.form.endBeforeStart') },
    save: (input, baseRev) => edit({ ...input, id, baseRev }).unwrap(),
    onSaved: () => notifyDone(t('common.saved')),
  });

  return (
    <SimpleGrid cols={{ base: 1, md: 2 }}>
      <Card title={t('cohorts.form.title')} icon={Setting2}>
        <Fieldset variant="unstyled" disabled={closed}>
          <EditorForm editor={editor} footer={!closed && <SaveButton editor={editor} />}>
            <CohortFields form={editor.form} />
          </EditorForm>
        </Fieldset>
      </Card>
      <Stack>
        <ClosingCard />
        <DeletionCard />
      </Stack>
    </SimpleGrid>
  );
}
