import { List, Stack, Text } from '@mantine/core';
import { deletionEffects, type Role } from '@tenon/domain';
import { Warning2 } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';

export function Consequences({ role }: { role: Role }): ReactNode {
  const { t } = useTranslation();
  const effects = deletionEffects[role];
  const fates = (['erased', 'kept'] as const).filter((fate) => effects[fate].length > 0);
  return (
    <Stack gap="sm">
      {fates.map((fate) => (
        <div key={fate}>
          <Text size="sm" fw={600} mb={4}>
            {t(`deletion.execute.${fate}`)}
          </Text>
          <List size="sm" spacing={4}>
            {effects[fate].map((item) => (
              <List.Item key={item}>{t(`deletion.items.${item}`)}</List.Item>
            ))}
          </List>
        </div>
      ))}
      <Notice tone="late" icon={Warning2}>
        {t('deletion.execute.warning')}
      </Notice>
    </Stack>
  );
}
