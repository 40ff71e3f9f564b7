import { SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { useUserQuery } from '../../../api/users';
import { PageHeader } from '../../../components/PageHeader';
import { Loaded } from '../../../components/states';
import { NotFoundPage } from '../../../shell/NotFoundPage';
import { AccessCard } from './AccessCard';
import { DetailsCard } from './DetailsCard';
import { Pairings } from './Pairings';

export default function PersonPage(): ReactNode {
  const { t } = useTranslation();
  const query = useUserQuery(useParams().userId!);
  return (
    <Loaded query={query}>
      {(user) =>
        user.deleted ? (
          <NotFoundPage />
        ) : (
          <>
            <PageHeader
              title={user.displayName}
              parents={[{ label: t('shell.nav.users'), to: '/users' }]}
              subtitle={t(`terms.role.${user.role}`)}
            />
            <SimpleGrid cols={{ base: 1, md: 2 }}>
              <DetailsCard user={user} />
              <AccessCard user={user} />
            </SimpleGrid>
            {user.role !== 'admin' && <Pairings userId={user.id} />}
          </>
        )
      }
    </Loaded>
  );
}
