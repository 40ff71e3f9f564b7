import { Group, Text } from '@mantine/core';
import { dayIn, type AdminDeletionRequest } from '@tenon/domain';
import { Clock, CloseCircle, ShieldTick, TickCircle } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeletionRequestsQuery } from '../../api/deletionRequests';
import { useOrganization } from '../../api/organization';
import { EmptyState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { PageHeader } from '../../components/PageHeader';
import { Person } from '../../components/Person';
import { DataTable, type Column } from '../../components/table/DataTable';
import { useListState } from '../../components/table/useListState';
import { useRowDialog } from '../../components/table/useRowDialog';
import { ToneChip } from '../../components/ToneChip';
import { useFormat } from '../../i18n/useFormat';
import { Decision } from './Decision';
import { RejectDialog } from './RejectDialog';

const stateLooks = {
  pending: { tone: 'pending', icon: Clock },
  done: { tone: 'done', icon: TickCircle },
  rejected: { tone: 'other', icon: CloseCircle },
} as const;
const states = Object.keys(stateLooks) as (keyof typeof stateLooks)[];

export default function DeletionRequestsPage(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useOrganization();
  const dayOf = (instant: string): string => format.day(dayIn(timeZone, new Date(instant)));
  const list = useListState({ sort: 'state', filters: ['state'] });
  const requests = useDeletionRequestsQuery(list.params);
  const rejecting = useRowDialog(requests);

  const columns: Column<AdminDeletionRequest>[] = [
    {
      header: t('deletion.columns.person'),
      sort: 'displayName',
      width: '45%',
      cell: ({ displayName, email, role }) => (
        <Person name={displayName} detail={[t(`terms.role.${role}`), email].filter(Boolean).join(' · ')} />
      ),
    },
    {
      header: t('deletion.columns.requested'),
      sort: 'requestedAt',
      width: '9rem',
      cell: ({ requestedAt }) => (
        <>
          {format.daysAgo(requestedAt)}
          <Detail>{dayOf(requestedAt)}</Detail>
        </>
      ),
    },
    {
      header: t('common.status'),
      sort: 'state',
      cell(request) {
        const { state, decidedAt, reason } = request;
        return (
          <>
            <Group gap="xs" justify="space-between">
              <ToneChip {...stateLooks[state]}>{t(`deletion.states.${state}`)}</ToneChip>
              {state === 'pending' && <Decision request={request} onReject={() => rejecting.open(request)} />}
            </Group>
            {decidedAt && <Detail>{[dayOf(decidedAt), reason].filter(Boolean).join(' · ')}</Detail>}
          </>
        );
      },
    },
  ];
  const filters = [
    { value: undefined, label: t('deletion.all') },
    ...states.map((value) => ({ value, label: t(`deletion.states.${value}`) })),
  ];

  return (
    <>
      <PageHeader title={t('shell.nav.deletionRequests')} subtitle={t('deletion.subtitle')} />
      <DataTable
        label={t('shell.nav.deletionRequests')}
        list={list}
        query={requests}
        columns={columns}
        searchLabel={t('common.people.search')}
        toolbar={
          <FilterChips
            options={filters}
            value={list.params.state}
            onChange={(state) => list.update({ state })}
          />
        }
        empty={
          <EmptyState
            icon={ShieldTick}
            tone="done"
            title={t('deletion.none.title')}
            hint={t('deletion.none.hint')}
          />
        }
      />
      {rejecting.row && <RejectDialog request={rejecting.row} onClose={rejecting.close} />}
    </>
  );
}

function Detail({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text size="xs" c="dimmed" mt={2} style={{ overflowWrap: 'anywhere' }}>
      {children}
    </Text>
  );
}
