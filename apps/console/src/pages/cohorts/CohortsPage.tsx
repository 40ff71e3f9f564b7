import { Button, Group } from '@mantine/core';
import type { CohortRow } from '@tenon/domain';
import { Add, Calendar, Teacher } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, Outlet } from 'react-router';
import { useCohortsQuery } from '../../api/cohorts';
import { EmptyState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { IconSquare } from '../../components/IconSquare';
import { PageHeader } from '../../components/PageHeader';
import { DataTable, type Column } from '../../components/table/DataTable';
import { useListState } from '../../components/table/useListState';
import { Titled } from '../../components/Titled';
import { useFormat } from '../../i18n/useFormat';
import { PhaseChip } from './PhaseChip';

export default function CohortsPage(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const list = useListState({ sort: 'startDate', order: 'desc', filters: ['closed'] });
  const query = useCohortsQuery(list.params);

  const columns: Column<CohortRow>[] = [
    {
      header: t('cohorts.one'),
      sort: 'name',
      cell: (cohort) => (
        <Group gap="sm" wrap="nowrap">
          <IconSquare icon={Teacher} tone={cohort.closed ? 'other' : 'accent'} />
          <Titled title={cohort.name} detail={cohort.frameworkTitle ?? t('cohorts.noFramework')} />
        </Group>
      ),
    },
    {
      header: t('cohorts.dates'),
      sort: 'startDate',
      cell: ({ startDate, endDate }) => format.dayRange(startDate, endDate),
    },
    {
      header: t('cohorts.tabs.apprentices'),
      sort: 'apprenticeCount',
      cell: (cohort) => format.number(cohort.apprenticeCount),
    },
    { header: t('cohorts.tabs.activities'), cell: (cohort) => format.number(cohort.distributionCount) },
    { header: t('common.status'), cell: (cohort) => <PhaseChip cohort={cohort} /> },
  ];
  const newButton = (
    <Button component={Link} to="new" leftSection={<Add size={20} aria-hidden />}>
      {t('cohorts.new')}
    </Button>
  );

  return (
    <>
      <PageHeader title={t('shell.nav.cohorts')} subtitle={t('cohorts.subtitle')}>
        {newButton}
      </PageHeader>
      <DataTable
        label={t('shell.nav.cohorts')}
        searchLabel={t('cohorts.search')}
        list={list}
        query={query}
        columns={columns}
        rowLink={({ id }) => `/cohorts/${id}/calendar`}
        toolbar={
          <FilterChips
            value={list.params.closed}
            onChange={(closed) => list.update({ closed })}
            options={[
              { value: undefined, label: t('common.all') },
              { value: 'false', label: t('cohorts.filters.open') },
              { value: 'true', label: t('cohorts.filters.closed') },
            ]}
          />
        }
        empty={
          <EmptyState icon={Calendar} title={t('cohorts.empty.title')} hint={t('cohorts.empty.hint')}>
            {newButton}
          </EmptyState>
        }
      />
      <Outlet />
    </>
  );
}
