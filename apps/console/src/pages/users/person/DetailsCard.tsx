import { Button, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { AdminUser } from '@tenon/domain';
import { Profile } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Email } from '../../../components/Person';
import { useFormat } from '../../../i18n/useFormat';
import { EditUserDialog } from '../EditUserDialog';
import { LastSync } from '../facts';

export function DetailsCard({ user }: { user: AdminUser }): ReactNode {
  const { t } = useTranslation();
  const { instant } = useFormat();
  const [editing, dialog] = useDisclosure();
  const facts = [
    ['email', <Email address={user.email} />],
    ['language', t(`terms.language.${user.language}`)],
    ['createdAt', instant(user.createdAt)],
    ['lastSyncAt', <LastSync user={user} />],
  ] as const;

  return (
    <Card
      title={t('users.details')}
      icon={Profile}
      flex={1}
      actions={
        <Button variant="default" size="sm" onClick={dialog.open}>
          {t('common.edit')}
        </Button>
      }
    >
      <Group component="dl" m={0} gap="sm" align="flex-start">
        {facts.map(([name, value]) => (
          <div key={name} style={{ flex: name === 'email' ? '100%' : 'auto', overflowWrap: 'anywhere' }}>
            <Text component="dt" size="xs" c="dimmed">
              {t(`users.fields.${name}`)}
            </Text>
            <Text component="dd" size="sm" fw={500}>
              {value}
            </Text>
          </div>
        ))}
      </Group>
      {editing && <EditUserDialog user={user} onClose={dialog.close} />}
    </Card>
  );
}
