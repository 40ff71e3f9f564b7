import { Checkbox, Select } from '@mantine/core';
import {
  cohortCopySchema,
  dayMoment,
  limits,
  toDay,
  type Cohort,
  type CohortCopy,
  type Day,
} from '@tenon/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate, useSearchParams } from 'react-router';
import { useCohortsQuery, useCreateCohortMutation } from '../../api/cohorts';
import { useFrameworksQuery } from '../../api/frameworks';
import { FormDialog } from '../../components/forms/FormDialog';
import { useEditor } from '../../components/forms/useEditor';
import { CohortFields } from './CohortFields';

/** A blank cohort, or with `?from=`, the one that follows another. */
export default function NewCohortDialog(): ReactNode {
  const frameworks = useFrameworksQuery({ pageSize: 1 });
  const cohorts = useCohortsQuery({ pageSize: 1_000, sort: 'startDate', order: 'desc' });
  if (frameworks.isLoading || cohorts.isLoading) return null;
  // A center that has one framework means that one.
  const [only] = frameworks.data?.total === 1 ? frameworks.data.items : [];
  const blank = {
    name: '',
    startDate: '',
    endDate: '',
    frameworkId: only?.id ?? null,
    withApprentices: false,
  };
  return <CohortDialog blank={blank} models={cohorts.data?.items ?? []} />;
}

function yearAfter({ startDate, endDate, frameworkId }: Cohort): Partial<CohortCopy> {
  const later = (day: Day): Day => toDay(dayMoment(day).add(1, 'year'));
  return { startDate: later(startDate), endDate: later(endDate), frameworkId };
}

function CohortDialog({ blank, models }: { blank: CohortCopy; models: Cohort[] }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [create] = useCreateCohortMutation();
  const modelWith = (id: string | null) => models.find((cohort) => cohort.id === id);
  const proposed = modelWith(useSearchParams()[0].get('from'));
  const [modelId, setModelId] = useState(proposed?.id ?? null);
  const editor = useEditor({
    schema: cohortCopySchema,
    values: { ...blank, ...(proposed && yearAfter(proposed)) },
    rules: { endDate: t('cohorts.form.endBeforeStart') },
    failures: { too_large: t('cohorts.form.tooLong', { years: limits.rhythmYears }) },
    save: (input) => create({ ...input, modelId }).unwrap(),
    onSaved: ({ id }) =>
      navigate(`/cohorts/${id}/${modelId ? 'calendar' : 'apprentices'}`, { replace: true }),
  });
  const { form } = editor;

  function chooseModel(id: string | null): void {
    setModelId(id);
    const model = modelWith(id);
    if (model) form.setValues(form.values.startDate ? { frameworkId: model.frameworkId } : yearAfter(model));
  }

  return (
    <FormDialog
      title={t('cohorts.new')}
      submitLabel={t('cohorts.form.create')}
      editor={editor}
      onClose={() => navigate('/cohorts')}
    >
      {models.length > 0 && (
        <Select
          searchable
          clearable
          clearButtonProps={{ 'aria-label': t('cohorts.form.model.placeholder') }}
          {...t('cohorts.form.model', { returnObjects: true })}
          nothingFoundMessage={t('common.table.noMatch')}
          data={models.map(({ id, name }) => ({ value: id, label: name }))}
          value={modelId}
          onChange={chooseModel}
        />
      )}
      <CohortFields form={form} />
      {modelId && (
        <Checkbox
          {...t('cohorts.form.withApprentices', { returnObjects: true })}
          {...form.getInputProps('withApprentices', { type: 'checkbox' })}
        />
      )}
    </FormDialog>
  );
}
