import { Anchor, Button, CloseButton, Group, Text } from '@mantine/core';
import { limits } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUsersQuery, type UserFilter } from '../../api/users';
import { StickyBar } from '../../components/StickyBar';
import type { ListParams } from '../../components/table/useListState';
import { useInvitationActions } from './useUserActions';

interface Props {
  /** From `useSet`, so that changing it shows. */
  selection: Set<string>;
  params: ListParams<UserFilter>;
}

export function SelectionBar({ selection, params }: Props): ReactNode {
  const { t } = useTranslation();
  const { resend, revoke } = useInvitationActions([...selection]);
  const everyPage = { ...params, status: 'invited', page: 1, pageSize: limits.usersPerRequest };
  const { items: invited = [], total = 0 } =
    useUsersQuery(everyPage, { refetchOnFocus: false, refetchOnMountOrArgChange: true }).currentData ?? {};

  return (
    <StickyBar>
      <CloseButton aria-label={t('common.cancel')} onClick={() => selection.clear()} />
      <Group flex="1 1 12rem" style={{ rowGap: 0 }}>
        <Text size="sm" fw={600} role="status">
          {t('invitations.selected', { count: selection.size })}
        </Text>
        {invited.some(({ id }) => !selection.has(id)) && (
          <Anchor
            component="button"
            size="xs"
            fw={600}
            ta="left"
            onClick={() => invited.forEach(({ id }) => selection.add(id))}
          >
            {t(total > invited.length ? 'invitations.selectFirst' : 'invitations.selectAll', {
              count: invited.length,
              total,
            })}
          </Anchor>
        )}
      </Group>
      {[revoke, resend].map((action) => (
        <Button
          key={action.label}
          variant={action.main ? 'filled' : 'default'}
          onClick={async () => (await action.run()) && selection.clear()}
        >
          {action.label}
        </Button>
      ))}
    </StickyBar>
  );
}
