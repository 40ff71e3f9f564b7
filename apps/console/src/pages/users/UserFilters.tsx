import { Select } from '@mantine/core';
import { invitationStates, roles } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UserFilter } from '../../api/users';
import { FilterChips } from '../../components/FilterChips';
import type { ListState } from '../../components/table/useListState';

const statuses = ['invited', 'disabled'] as const;

export function UserFilters({ list: { params, update } }: { list: ListState<UserFilter> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Select
        aria-label={t('common.status')}
        w="12.5rem"
        maxDropdownHeight={400}
        data={[
          { value: 'any', label: t('users.anyStatus') },
          ...statuses.map((value) => ({ value, label: t(`terms.status.${value}`) })),
          ...invitationStates.map((value) => ({ value, label: t(`invitations.states.${value}`) })),
        ]}
        value={params.invitation ?? params.status ?? 'any'}
        onChange={(chosen) =>
          update({
            status: statuses.find((value) => value === chosen),
            invitation: invitationStates.find((value) => value === chosen),
          })
        }
      />
      <FilterChips
        label={t('users.fields.role')}
        options={[
          { value: undefined, label: t('common.all') },
          ...roles.map((value) => ({ value, label: t(`terms.roles.${value}`) })),
        ]}
        value={params.role}
        onChange={(role) => update({ role })}
      />
    </>
  );
}
