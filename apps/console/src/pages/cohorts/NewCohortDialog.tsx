import { cohortInputSchema, type CohortInput } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useCreateCohortMutation } from '../../api/cohorts';
import { useFrameworksQuery } from '../../api/frameworks';
import { FormDialog } from '../../components/forms/FormDialog';
import { useEditor } from '../../components/forms/useEditor';
import { CohortFields } from './CohortFields';

export default function NewCohortDialog(): ReactNode {
  const { data, isLoading } = useFrameworksQuery({ pageSize: 1 });
  // A center that has one framework means that one.
  const [only] = data?.total === 1 ? data.items : [];
  return (
    !isLoading && (
      <CohortDialog blank={{ name: '', startDate: '', endDate: '', frameworkId: only?.id ?? null }} />
    )
  );
}

function CohortDialog({ blank }: { blank: CohortInput }): ReactNode {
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
