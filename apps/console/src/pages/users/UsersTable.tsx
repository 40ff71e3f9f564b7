import { Checkbox, Text } from '@mantine/core';
import { useSet } from '@mantine/hooks';
import type { AdminUser } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { userFilters, useUsersQuery } from '../../api/users';
import { Email, Person } from '../../components/Person';
import { DataTable, type Column } from '../../components/table/DataTable';
import { useListState } from '../../components/table/useListState';
import { useRowDialog } from '../../components/table/useRowDialog';
import { EditUserDialog } from './EditUserDialog';
import { LastSync, PairedWith } from './facts';
import { SelectionBar } from './SelectionBar';
import { Standing } from './Standing';
import { UserFilters } from './UserFilters';
import { UserMenu } from './UserMenu';

export function UsersTable(): ReactNode {
  const { t } = useTranslation();
  const list = useListState({ sort: 'displayName', filters: userFilters });
  const query = useUsersQuery(list.params);
  const shown = query.data?.items ?? [];
  const selection = useSet<string>();
  const editing = useRowDialog(query);

  // Only invitations are acted on in bulk.
  function selector(label: string, users: AdminUser[]): ReactNode {
    const ids = users.filter(({ status }) => status === 'invited').map(({ id }) => id);
    const all = ids.every((id) => selection.has(id));
    return (
      ids.length > 0 && (
        <Checkbox
          aria-label={label}
          checked={all}
          indeterminate={!all && ids.some((id) => selection.has(id))}
          onChange={() => ids.forEach((id) => (all ? selection.delete(id) : selection.add(id)))}
        />
      )
    );
  }

  const columns: Column<AdminUser>[] = [
    {
      header: selector(t('invitations.selectPage'), shown),
      width: 1,
      cell: (user) => selector(t('invitations.select', { name: user.displayName }), [user]),
    },
    {
      header: t('users.fields.displayName'),
      sort: 'displayName',
      width: '34%',
      cell: ({ id, displayName, email }) => (
        <Person to={id} name={displayName} detail={<Email address={email} />} />
      ),
    },
    {
      header: t('users.fields.role'),
      sort: 'role',
      cell: ({ role }) => t(`terms.role.${role}`),
    },
    { header: t('users.fields.pairedWith'), width: '20%', cell: (user) => <PairedWith user={user} /> },
    { header: t('common.status'), cell: (user) => <Standing user={user} /> },
    {
      header: t('users.fields.lastSyncAt'),
      sort: 'lastSyncAt',
      width: '8.5rem',
      minor: true,
      cell: (user) => (
        <Text size="xs" c="dimmed">
          <LastSync user={user} />
        </Text>
      ),
    },
  ];

  return (
    <>
      <DataTable
        label={t('shell.nav.users')}
        list={list}
        query={query}
        columns={columns}
        searchLabel={t('common.people.search')}
        toolbar={<UserFilters list={list} />}
        empty={null}
        rowActions={(user) => <UserMenu user={user} onEdit={() => editing.open(user)} />}
      />
      {selection.size > 0 && <SelectionBar selection={selection} params={list.params} />}
      {editing.row && <EditUserDialog user={editing.row} onClose={editing.close} />}
    </>
  );
}
