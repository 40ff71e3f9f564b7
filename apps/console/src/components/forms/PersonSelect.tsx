import {
  MultiSelect,
  Select,
  type ComboboxItem,
  type MultiSelectProps,
  type SelectProps,
} from '@mantine/core';
import { useDebouncedValue, useDisclosure } from '@mantine/hooks';
import type { Role, User } from '@tenon/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../api/failures';
import { useUsersQuery } from '../../api/users';
import { Person, shownName } from '../Person';

interface PeopleProps {
  role: Role;
  /** The people already chosen, whom the search may not bring. */
  known?: Pick<User, 'id' | 'displayName'>[];
  withDisabledAccounts?: boolean;
}

function usePeopleSearch({ role, known = [], withDisabledAccounts }: PeopleProps, chosenIds: string[]) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [picked, setPicked] = useState<User[]>([]);
  const chosen = [...known, ...picked].filter(({ id }) => chosenIds.includes(id));
  // A single select shows the chosen name where one types, and that is not a search.
  const [search] = useDebouncedValue(
    chosen.some(({ displayName }) => displayName === typed) ? '' : typed,
    200,
  );
  const { data, error, isFetching } = useUsersQuery({ role, search, pageSize: 20 });
  const found = new Map(
    data?.items
      .filter(({ status }) => withDisabledAccounts || status !== 'disabled')
      .map((user) => [user.id, user]),
  );
  const names = new Map([...chosen, ...found.values()].map(({ id, displayName }) => [id, displayName]));

  return {
    searchable: true,
    placeholder: t('common.people.search'),
    nothingFoundMessage: error
      ? describeFailure(error)
      : t(isFetching ? 'common.loading' : 'common.people.none'),
    data: [...names].map(([value, name]) => ({ value, label: shownName(name) })),
    filter: ({ options }: { options: unknown[] }) =>
      (options as ComboboxItem[]).filter(({ value }) => found.has(value)),
    renderOption: ({ option }: { option: ComboboxItem }) => (
      <Person name={option.label} detail={found.get(option.value)?.email} />
    ),
    onSearchChange: setTyped,
    onOptionSubmit: (id: string) => setPicked([...picked, found.get(id)!]),
  };
}

/** Chooses one person of a role, searched on the server. Its value is their id. */
export function PersonSelect({
  role,
  known,
  withDisabledAccounts,
  ...props
}: PeopleProps & Omit<SelectProps, 'role'>): ReactNode {
  return (
    <Select
      {...usePeopleSearch({ role, known, withDisabledAccounts }, props.value ? [props.value] : [])}
      {...props}
    />
  );
}

/** The same for several people. */
export function PeopleSelect({
  role,
  known,
  ...props
}: Pick<PeopleProps, 'role' | 'known'> & Omit<MultiSelectProps, 'role'>): ReactNode {
  const search = usePeopleSearch({ role, known }, props.value ?? []);
  // One person is the usual case, so the list closes after each.
  const [opened, dropdown] = useDisclosure();
  return (
    <MultiSelect
      {...search}
      hidePickedOptions
      dropdownOpened={opened}
      onDropdownOpen={dropdown.open}
      onDropdownClose={dropdown.close}
      onOptionSubmit={(id) => {
        search.onOptionSubmit(id);
        dropdown.close();
      }}
      {...props}
    />
  );
}
