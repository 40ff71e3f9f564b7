import { Anchor, Box } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { BookletRole, User } from '@tenon/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InviteDialog } from '../../users/InviteDialog';

interface OrInviteProps {
  role: BookletRole;
  onInvited(userId: string): void;
  /** The select, given the people invited from here so that it can name them. */
  children(invited: User[]): ReactNode;
}

/** Lets the admin invite someone who is not in a person select yet, without leaving the form. */
export function OrInvite({ role, onInvited, children }: OrInviteProps): ReactNode {
  const { t } = useTranslation();
  const [inviting, dialog] = useDisclosure();
  const [invited, setInvited] = useState<User[]>([]);
  return (
    <Box pos="relative">
      {children(invited)}
      <Anchor
        component="button"
        type="button"
        size="xs"
        fw={600}
        pos="absolute"
        top={2}
        right={0}
        onClick={dialog.open}
      >
        {t(`enrollments.invite.${role}`)}
      </Anchor>
      {inviting && (
        <InviteDialog
          role={role}
          onClose={dialog.close}
          onInvited={(user) => {
            setInvited([...invited, user]);
            onInvited(user.id);
          }}
        />
      )}
    </Box>
  );
}
