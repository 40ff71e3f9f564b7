import { Button, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { DistributionRow } from '@tenon/domain';
import { Send2, TaskSquare } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDistributionsQuery, useEditDistributionMutation } from '../../../api/distributions';
import { EmptyState } from '../../../components/EmptyState';
import { FilterChips } from '../../../components/FilterChips';
import { IconSquare } from '../../../components/IconSquare';
import { DataTable, type Column } from '../../../components/table/DataTable';
import { useListState } from '../../../components/table/useListState';
import { useRowDialog } from '../../../components/table/useRowDialog';
import { Titled } from '../../../components/Titled';
import { useFormat } from '../../../i18n/useFormat';
import { StandingChip } from '../../monitoring/parts/StandingChip';
import { useTallyColumns } from '../../monitoring/parts/useTallyColumns';
import { monitoringPaths } from '../../monitoring/paths';
import { kindIcons } from '../../templates/icons';
import { CohortActions, useCohort } from '../cohortTab';
import { AssignmentMenu } from './AssignmentMenu';
import { DistributeDialog } from './DistributeDialog';
import { MoveDueDateDialog } from './MoveDueDateDialog';

export default function ActivitiesTab(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const cohort = useCohort();
  const list = useListState({ sort: 'dueDate', filters: ['withdrawn'] });
  const query = useDistributionsQuery({ ...list.params, cohortId: cohort.id });
  const [edit] = useEditDistributionMutation();
  const [distributing, dialog] = useDisclosure();
  const moving = useRowDialog(query);
  const { completion, late } = useTallyColumns();

  const columns: Column<DistributionRow>[] = [
    {
      header: t('distributions.activity'),
      sort: 'title',
      cell: ({ title, kind, place, templateVersion: version }) => (
        <Group gap="sm" wrap="nowrap">
          <IconSquare icon={kindIcons[kind]} tone={place} />
          <Titled
            title={title}
            detail={`${t(`terms.place.${place}`)} · ${t('templates.version', { version })}`}
          />
        </Group>
      ),
    },
    {
      header: t('distributions.dueDate'),
      sort: 'dueDate',
      width: 130,
      cell: ({ dueDate }) => format.day(dueDate),
    },
    {
      ...completion,
      width: '20%',
      cell: (row) => (row.withdrawn ? <StandingChip standing="withdrawn" /> : completion.cell(row)),
    },
    late,
  ];
  const distributeButton = !cohort.closed && (
    <Button leftSection={<Send2 size={18} aria-hidden />} onClick={dialog.open}>
      {t('distributions.distribute')}
    </Button>
  );

  return (
    <>
      <CohortActions>{distributeButton}</CohortActions>
      <DataTable
        label={t('cohorts.tabs.activities')}
        searchLabel={t('distributions.search')}
        list={list}
        query={query}
        columns={columns}
        rowLink={({ id }) => monitoringPaths.distribution(id)}
        rowActions={
          cohort.closed
            ? undefined
            : (row) => (
                <AssignmentMenu scope="cohort" assignment={row} edit={edit} onMove={() => moving.open(row)} />
              )
        }
        toolbar={
          <FilterChips
            value={list.params.withdrawn}
            onChange={(withdrawn) => list.update({ withdrawn })}
            options={[
              { value: undefined, label: t('common.all') },
              { value: 'false', label: t('distributions.filters.assigned') },
              { value: 'true', label: t('distributions.filters.withdrawn') },
            ]}
          />
        }
        empty={
          <EmptyState
            icon={TaskSquare}
            title={t('distributions.empty.title')}
            hint={t('distributions.empty.hint')}
          >
            {distributeButton}
          </EmptyState>
        }
      />
      {distributing && <DistributeDialog from={{ cohortId: cohort.id }} onClose={dialog.close} />}
      {moving.row && (
        <MoveDueDateDialog scope="cohort" assignment={moving.row} edit={edit} onClose={moving.close} />
      )}
    </>
  );
}
