import { Anchor, List, Stack, Text } from '@mantine/core';
import { modals } from '@mantine/modals';
import { deletionEffects, type AdminDeletionRequest } from '@tenon/domain';
import { Warning2 } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useEnrollmentsQuery } from '../../api/enrollments';
import { Notice } from '../../components/Notice';
import { monitoringPaths } from '../monitoring/paths';

function BookletLinks({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  return useEnrollmentsQuery({ userId }).data?.items.map(({ id, cohortName }) => (
    <Anchor
      key={id}
      component={Link}
      to={monitoringPaths.booklet(id)}
      inherit
      c="inherit"
      underline="always"
      display="block"
      mt={4}
      onClick={() => modals.closeAll()}
    >
      {t('deletion.booklet', { cohortName })}
    </Anchor>
  ));
}

export function Consequences({ role, userId }: Pick<AdminDeletionRequest, 'role' | 'userId'>): ReactNode {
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
        {role === 'apprentice' && <BookletLinks userId={userId} />}
      </Notice>
    </Stack>
  );
}
