import { Select, Text, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCohortsQuery } from '../../../api/cohorts';
import { DayInput } from '../../../components/forms/DayInput';
import { FrameworkSelect } from '../../../components/forms/FrameworkSelect';
import classes from '../imports.module.css';
import type { CohortGroup } from './useCohortDrafts';

export function CohortChoice({ group, showErrors }: { group: CohortGroup; showErrors: boolean }): ReactNode {
  const { t } = useTranslation();
  const cohorts = useCohortsQuery({ pageSize: 1_000, closed: 'false' }).data?.items ?? [];
  const { draft, edit } = group;
  const errors = showErrors ? group.errors : {};
  const title = group.name || t('rosterImport.cohorts.unnamed');

  return (
    <div role="group" aria-label={title} className={classes.cohort}>
      <Text size="sm" fw={600} mb={6}>
        {title}
        <Text span inherit fw={400} c="dimmed">
          {` · ${t('terms.apprenticeCount', { count: group.apprentices })}`}
        </Text>
      </Text>
      <div className={classes.fields}>
        <Select
          label={t('rosterImport.cohorts.destination')}
          placeholder={t('rosterImport.cohorts.choose')}
          data={[
            { value: 'new', label: t('rosterImport.cohorts.create') },
            ...cohorts.map(({ id, name }) => ({ value: id, label: name })),
            { value: 'none', label: t('rosterImport.cohorts.none') },
          ]}
          value={draft.destination}
          error={errors.destination}
          onChange={(destination) => edit({ destination })}
        />
        {draft.destination === 'new' && (
          <>
            <TextInput
              label={t('cohorts.form.name')}
              value={draft.name}
              error={errors.name}
              onChange={({ target }) => edit({ name: target.value })}
            />
            {(['startDate', 'endDate'] as const).map((field) => (
              <DayInput
                key={field}
                label={t(`cohorts.form.${field}`)}
                value={draft[field]}
                error={errors[field]}
                onChange={(day) => edit({ [field]: day })}
              />
            ))}
            <FrameworkSelect
              allowDeselect
              placeholder={t('cohorts.noFramework')}
              value={draft.frameworkId}
              onChange={(frameworkId) => edit({ frameworkId })}
            />
          </>
        )}
      </div>
      {draft.destination === 'none' && (
        <Text size="xs" c="dimmed" mt={6}>
          {t('rosterImport.cohorts.noneHint')}
        </Text>
      )}
    </div>
  );
}
