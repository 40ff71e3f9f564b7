import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { useUserQuery } from '../../../api/users';
import { PageHeader } from '../../../components/PageHeader';
import { Loaded } from '../../../components/states';
import { TwoPanes } from '../../../components/TwoPanes';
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
            <TwoPanes
              widths={[18, 26]}
              first={<DetailsCard user={user} />}
              second={<AccessCard user={user} />}
            />
            {user.role !== 'admin' && <Pairings userId={user.id} />}
          </>
        )
      }
    </Loaded>
  );
}
