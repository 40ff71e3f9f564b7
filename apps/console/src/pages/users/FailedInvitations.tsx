import { Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useUsersQuery } from '../../api/users';
import { Notice } from '../../components/Notice';

/** In a long list, nobody would come across them. */
export function FailedInvitations(): ReactNode {
  const { t } = useTranslation();
  const count = useUsersQuery({ invitation: 'failed', pageSize: 1 }).data?.total;
  if (!count) return null;
  return (
    <Notice tone="late">
      {t('invitations.failed', { count })}{' '}
      <Anchor component={Link} to="?invitation=failed" inherit c="late" underline="always">
        {t('invitations.showFailed')}
      </Anchor>
    </Notice>
  );
}
