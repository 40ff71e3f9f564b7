import { Anchor, Select } from '@mantine/core';
import { distributionSeriesSchema, type Cohort, type DistributionSeries } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useDistributeMutation } from '../../../api/distributions';
import { useToday } from '../../../api/organization';
import { useTemplatesQuery } from '../../../api/templates';
import { FormDialog } from '../../../components/forms/FormDialog';
import { useEditor } from '../../../components/forms/useEditor';
import { Notice } from '../../../components/Notice';
import { notifyDone } from '../../../components/notify';
import { DueDatesField } from './DueDatesField';

export function DistributeDialog({ cohort, onClose }: { cohort: Cohort; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const templates = useTemplatesQuery({ archived: 'false', pageSize: 1_000 }).data;
  const [distribute] = useDistributeMutation();
  const values: DistributionSeries = { cohortId: cohort.id, templateId: '', dueDates: [''] };
  const editor = useEditor({
    schema: distributionSeriesSchema,
    values,
    rules: { dueDates: t('distributions.form.sameDate') },
    save: (series) => distribute(series).unwrap(),
    onSaved({ total }) {
      notifyDone(t('distributions.form.done', { count: total }));
      onClose();
    },
  });
  const { form } = editor;

  return (
    <FormDialog
      title={t('distributions.distribute')}
      submitLabel={t('distributions.form.submit', { count: form.values.dueDates.length })}
      editor={editor}
      onClose={onClose}
    >
      {templates?.total === 0 && (
        <Notice>
          <Anchor component={Link} to="/templates" inherit c="inherit" underline="always">
            {t('distributions.form.noTemplates')}
          </Anchor>
        </Notice>
      )}
      <Select
        searchable
        label={t('templates.one')}
        placeholder={t('templates.search')}
        description={t('distributions.form.effect')}
        nothingFoundMessage={t(templates ? 'common.table.noMatch' : 'common.loading')}
        data={templates?.items.map(({ id, title }) => ({ value: id, label: title }))}
        {...form.getInputProps('templateId')}
      />
      <DueDatesField form={form} lastDay={cohort.endDate} />
      {form.values.dueDates.some((day) => day && day < today) && (
        <Notice tone="pending">{t('distributions.form.past')}</Notice>
      )}
    </FormDialog>
  );
}
