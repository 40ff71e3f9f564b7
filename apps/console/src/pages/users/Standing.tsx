import { Stack, Text } from '@mantine/core';
import type { AdminUser } from '@tenon/domain';
import { Clock, CloseCircle, Danger, Send2, Slash, TickCircle, Timer } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ToneChip } from '../../components/ToneChip';

const looks = {
  queued: { tone: 'pending', icon: Timer },
  sent: { tone: 'center', icon: Send2 },
  failed: { tone: 'late', icon: Danger },
  expired: { tone: 'pending', icon: Clock },
  revoked: { tone: 'other', icon: CloseCircle },
  accepted: { tone: 'done', icon: TickCircle },
} as const;

/** How far someone's invitation has come, and what holds it up. */
export function Standing({
  user: { status, invitation, invitationFailure },
}: {
  user: AdminUser;
}): ReactNode {
  const { t } = useTranslation();
  if (status === 'disabled' || !invitation) {
    return (
      <ToneChip tone="other" icon={Slash}>
        {t(`terms.status.${status}`)}
      </ToneChip>
    );
  }
  return (
    <Stack gap={2} align="flex-start">
      <ToneChip {...looks[invitation]}>{t(`invitations.states.${invitation}`)}</ToneChip>
      {invitationFailure && ['queued', 'failed'].includes(invitation) && (
        <Text fz={12} c="dimmed">
          {t(`terms.mailFailure.${invitationFailure}`)}
        </Text>
      )}
    </Stack>
  );
}
