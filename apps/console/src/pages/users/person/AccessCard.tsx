import { Button, Group, Stack, Text } from '@mantine/core';
import type { AdminUser } from '@tenon/domain';
import { Key } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { useFormat } from '../../../i18n/useFormat';
import { Standing } from '../Standing';
import { useUserActions } from '../useUserActions';

export function AccessCard({ user }: { user: AdminUser }): ReactNode {
  const { t } = useTranslation();
  const { instant } = useFormat();
  const actions = useUserActions(user);
  const { status, invitation, invitationExpiresAt } = user;
  const until = invitationExpiresAt && instant(invitationExpiresAt);

  return (
    <Card title={t('invitations.access')} icon={Key} flex={1}>
      <Stack gap="xs" align="flex-start">
        <Standing user={user} />
        <Text size="sm">
          {status === 'disabled'
            ? t('users.disable.hint')
            : invitation && t(`invitations.hints.${invitation}`, { until })}
        </Text>
        <Group gap="xs">
          {actions.map(({ label, run, main }) => (
            <Button key={label} variant={main ? 'filled' : 'default'} size="sm" onClick={run}>
              {label}
            </Button>
          ))}
        </Group>
      </Stack>
    </Card>
  );
}
