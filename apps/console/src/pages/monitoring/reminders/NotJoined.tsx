import { Anchor } from '@mantine/core';
import { limits, type RemindedPerson } from '@tenon/domain';
import { TickCircle } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../../api/failures';
import { useResendInvitationsMutation } from '../../../api/users';
import { Notice } from '../../../components/Notice';

/** A reminder is of no use to someone who has no account yet, but a new invitation is. */
export function NotJoined({ people }: { people: RemindedPerson[] }): ReactNode {
  const { t } = useTranslation();
  const [resend, { isLoading, isSuccess, error }] = useResendInvitationsMutation();
  const userIds = people
    .filter(({ skipped }) => skipped === 'notJoined')
    .slice(0, limits.usersPerRequest)
    .map(({ id }) => id);
  const count = userIds.length;

  if (count === 0) return null;
  if (isSuccess)
    return (
      <Notice tone="done" icon={TickCircle}>
        {t('invitations.resend.done', { count })}
      </Notice>
    );
  return (
    <Notice tone={error ? 'late' : 'pending'}>
      {error ? describeFailure(error) : t('reminders.notJoined')}{' '}
      <Anchor
        component="button"
        inherit
        c="inherit"
        fw={600}
        underline="always"
        disabled={isLoading}
        onClick={() => resend(userIds)}
      >
        {t('invitations.resend.action', { count })}
      </Anchor>
    </Notice>
  );
}
