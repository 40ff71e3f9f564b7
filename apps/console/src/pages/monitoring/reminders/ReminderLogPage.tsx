import { Notification } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReminderLogQuery } from '../../../api/reminders';
import { EmptyState } from '../../../components/EmptyState';
import { FilterChips } from '../../../components/FilterChips';
import { DataTable } from '../../../components/table/DataTable';
import { useListState } from '../../../components/table/useListState';
import { MonitoringHeader } from '../parts/MonitoringHeader';
import { useLogColumns } from './useLogColumns';

export default function ReminderLogPage(): ReactNode {
  const { t } = useTranslation();
  const list = useListState({ sort: 'date', order: 'desc', filters: ['filter'] });
  const filters = ([undefined, 'requested', 'unsent'] as const).map((value) => ({
    value,
    label: t(`reminders.log.filters.${value ?? 'all'}`),
  }));
  return (
    <>
      <MonitoringHeader title={t('reminders.log.title')} subtitle={t('reminders.log.subtitle')} />
      <DataTable
        label={t('reminders.log.title')}
        list={list}
        query={useReminderLogQuery(list.params)}
        columns={useLogColumns()}
        searchLabel={t('common.people.search')}
        toolbar={
          <FilterChips
            options={filters}
            value={list.params.filter}
            onChange={(filter) => list.update({ filter })}
          />
        }
        empty={
          <EmptyState
            icon={Notification}
            title={t('reminders.log.none')}
            hint={t('reminders.log.noneHint')}
          />
        }
      />
    </>
  );
}
