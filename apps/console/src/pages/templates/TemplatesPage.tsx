import { Button, Group } from '@mantine/core';
import type { TemplateRow } from '@tenon/domain';
import { Add, DocumentText, MagicStar } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useTemplatesQuery } from '../../api/templates';
import { EmptyState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { IconSquare } from '../../components/IconSquare';
import { PageHeader } from '../../components/PageHeader';
import { PlaceChip } from '../../components/PlaceChip';
import { DataTable, type Column } from '../../components/table/DataTable';
import { useListState } from '../../components/table/useListState';
import { useRowDialog } from '../../components/table/useRowDialog';
import { Titled } from '../../components/Titled';
import { useFormat } from '../../i18n/useFormat';
import { DistributeDialog } from '../cohorts/activities/DistributeDialog';
import { kindIcons } from './icons';
import { TemplateMenu } from './TemplateMenu';

export default function TemplatesPage(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const list = useListState({ sort: 'title', filters: ['archived'] });
  const query = useTemplatesQuery({ ...list.params, archived: list.params.archived ?? 'false' });
  const distributing = useRowDialog(query);

  const columns: Column<TemplateRow>[] = [
    {
      header: t('templates.one'),
      sort: 'title',
      width: '45%',
      cell: ({ title, kind, place, questionCount: count }) => (
        <Group gap="sm" wrap="nowrap">
          <IconSquare icon={kindIcons[kind]} tone={place} />
          <Titled
            title={title}
            detail={`${t(`terms.kind.${kind}`)} · ${t('templates.questionCount', { count })}`}
          />
        </Group>
      ),
    },
    { header: t('templates.place'), sort: 'place', cell: ({ place }) => <PlaceChip place={place} /> },
    {
      header: t('templates.distributed'),
      sort: 'distributionCount',
      cell: ({ distributionCount: count }) => t('templates.times', { count }),
    },
    {
      header: t('templates.lastSaved'),
      sort: 'savedAt',
      cell: ({ version, savedAt }) => (
        <Titled title={t('templates.version', { version })} detail={format.daysAgo(savedAt)} />
      ),
    },
  ];
  const startersButton = (variant: string) => (
    <Button
      component={Link}
      to="starters"
      variant={variant}
      leftSection={<MagicStar size={18} aria-hidden />}
    >
      {t('templates.starters.title')}
    </Button>
  );

  return (
    <>
      <PageHeader title={t('shell.nav.templates')} subtitle={t('templates.subtitle')}>
        {startersButton('default')}
        <Button component={Link} to="new" leftSection={<Add size={20} aria-hidden />}>
          {t('templates.new')}
        </Button>
      </PageHeader>
      <DataTable
        label={t('shell.nav.templates')}
        searchLabel={t('templates.search')}
        list={list}
        query={query}
        columns={columns}
        rowLink={({ id }) => id}
        rowActions={(template) => (
          <TemplateMenu template={template} onDistribute={() => distributing.open(template)} />
        )}
        toolbar={
          <FilterChips
            value={list.params.archived}
            onChange={(archived) => list.update({ archived })}
            options={[
              { value: undefined, label: t('templates.filters.current') },
              { value: 'true', label: t('templates.filters.archived') },
            ]}
          />
        }
        empty={
          <EmptyState icon={DocumentText} title={t('templates.empty.title')} hint={t('templates.empty.hint')}>
            {startersButton('filled')}
          </EmptyState>
        }
      />
      {distributing.row && (
        <DistributeDialog from={{ templateId: distributing.row.id }} onClose={distributing.close} />
      )}
    </>
  );
}
