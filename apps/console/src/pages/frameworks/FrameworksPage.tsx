import { Button, Group } from '@mantine/core';
import type { FrameworkSummary } from '@tenon/domain';
import { Add, Award } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useFrameworksQuery } from '../../api/frameworks';
import { EmptyState } from '../../components/EmptyState';
import { IconSquare } from '../../components/IconSquare';
import { PageHeader } from '../../components/PageHeader';
import { DataTable, type Column } from '../../components/table/DataTable';
import { useListState } from '../../components/table/useListState';
import { Titled } from '../../components/Titled';
import { useFormat } from '../../i18n/useFormat';
import { ImportButton } from '../imports/ImportButton';
import { FrameworkMenu } from './FrameworkMenu';

export default function FrameworksPage(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const list = useListState({ sort: 'title' });
  const query = useFrameworksQuery(list.params);

  const columns: Column<FrameworkSummary>[] = [
    {
      header: t('frameworks.one'),
      sort: 'title',
      width: '55%',
      cell: ({ title }) => (
        <Group gap="sm" wrap="nowrap">
          <IconSquare icon={Award} />
          <Titled title={title} />
        </Group>
      ),
    },
    { header: t('frameworks.blocks'), cell: ({ blockCount }) => format.number(blockCount) },
    {
      header: t('frameworks.skills'),
      sort: 'skillCount',
      cell: ({ skillCount }) => format.number(skillCount),
    },
    {
      header: t('shell.nav.cohorts'),
      sort: 'cohortCount',
      cell: ({ cohortCount }) => format.number(cohortCount),
    },
  ];
  const addButtons = (
    <>
      <ImportButton kind="framework" />
      <Button component={Link} to="new" leftSection={<Add size={20} aria-hidden />}>
        {t('frameworks.new')}
      </Button>
    </>
  );

  return (
    <>
      <PageHeader title={t('shell.nav.frameworks')} subtitle={t('frameworks.subtitle')}>
        {addButtons}
      </PageHeader>
      <DataTable
        label={t('shell.nav.frameworks')}
        searchLabel={t('frameworks.search')}
        list={list}
        query={query}
        columns={columns}
        rowLink={({ id }) => id}
        rowActions={(framework) => <FrameworkMenu framework={framework} />}
        empty={
          <EmptyState icon={Award} title={t('frameworks.empty.title')} hint={t('frameworks.empty.hint')}>
            {addButtons}
          </EmptyState>
        }
      />
    </>
  );
}
