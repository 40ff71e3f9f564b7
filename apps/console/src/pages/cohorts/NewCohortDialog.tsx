import { cohortInputSchema, type CohortInput } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useCreateCohortMutation } from '../../api/cohorts';
import { FormDialog } from '../../components/forms/FormDialog';
import { useEditor } from '../../components/forms/useEditor';
import { CohortFields } from './CohortFields';

const blank: CohortInput = { name: '', startDate: '', endDate: '', frameworkId: null };

export default function NewCohortDialog(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [create] = useCreateCohortMutation();
  const editor = useEditor({
    schema: cohortInputSchema,
    values: blank,
    rules: { endDate: t('cohorts.form.endBeforeStart') },
    save: (input) => create(input).unwrap(),
    onSaved: ({ id }) => navigate(`/cohorts/${id}/apprentices`, { replace: true }),
  });
  return (
    <FormDialog
      title={t('cohorts.new')}
      submitLabel={t('cohorts.form.create')}
      editor={editor}
      onClose={() => navigate('/cohorts')}
    >
      <CohortFields form={editor.form} />
    </FormDialog>
  );
}
