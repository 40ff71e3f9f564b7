import { Anchor, Select } from '@mantine/core';
import { distributionSeriesSchema, type DistributionSeries } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useCohortsQuery } from '../../../api/cohorts';
import { useDistributeMutation } from '../../../api/distributions';
import { useTemplatesQuery } from '../../../api/templates';
import { FormDialog } from '../../../components/forms/FormDialog';
import { useEditor } from '../../../components/forms/useEditor';
import { Notice } from '../../../components/Notice';
import { notifyDone } from '../../../components/notify';
import { DueDatesField } from './DueDatesField';

interface DistributeDialogProps {
  /** The cohort or the template whose page opened it. */
  from: { cohortId: string } | { templateId: string };
  onClose(): void;
}

export function DistributeDialog({ from, onClose }: DistributeDialogProps): ReactNode {
  const { t } = useTranslation();
  const templates = useTemplatesQuery({ archived: 'false', pageSize: 1_000 }).data?.items;
  const cohorts = useCohortsQuery({ closed: 'false', pageSize: 1_000 }).data?.items;
  const [distribute] = useDistributeMutation();
  const values: DistributionSeries = { cohortId: '', templateId: '', dueDates: [''], ...from };
  const editor = useEditor({
    schema: distributionSeriesSchema,
    values,
    rules: { dueDates: t('distributions.form.sameDate') },
    failures: { already_exists: t('distributions.form.alreadyPlanned') },
    save: (series) => distribute(series).unwrap(),
    onSaved({ total }) {
      notifyDone(t('distributions.form.done', { count: total }));
      onClose();
    },
  });
  const { form } = editor;
  const lacking = (templates?.length === 0 && 'templates') || (cohorts?.length === 0 && 'cohorts');

  return (
    <FormDialog
      title={t('distributions.distribute')}
      submitLabel={t('distributions.form.submit', { count: form.values.dueDates.length })}
      editor={editor}
      onClose={onClose}
    >
      {lacking && (
        <Notice>
          <Anchor component={Link} to={`/${lacking}`} inherit c="inherit" underline="always">
            {t(`distributions.form.lacking.${lacking}`)}
          </Anchor>
        </Notice>
      )}
      {'templateId' in from && (
        <Select
          searchable
          label={t('cohorts.one')}
          placeholder={t('cohorts.search')}
          nothingFoundMessage={t(cohorts ? 'common.table.noMatch' : 'common.loading')}
          data={cohorts?.map(({ id, name }) => ({ value: id, label: name }))}
          {...form.getInputProps('cohortId')}
        />
      )}
      <Select
        searchable
        label={t('templates.one')}
        placeholder={t('templates.search')}
        description={t('distributions.form.effect')}
        nothingFoundMessage={t(templates ? 'common.table.noMatch' : 'common.loading')}
        data={templates?.map(({ id, title }) => ({ value: id, label: title }))}
        {...form.getInputProps('templateId')}
      />
      <DueDatesField form={form} cohort={cohorts?.find(({ id }) => id === form.values.cohortId)} />
    </FormDialog>
  );
}
