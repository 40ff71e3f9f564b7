import { useNetwork } from '@mantine/hooks';
import type { User } from '@tenon/domain';
import { CloudCross } from 'iconsax-reactjs';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet } from 'react-router';
import { OrganizationContext, useOrganizationQuery } from '../api/organization';
import { Notice } from '../components/Notice';
import { Loaded } from '../components/states';
import { keepFresh } from '../redux/keepFresh';
import { AccountMenu } from './AccountMenu';
import classes from './Shell.module.css';
import { Sidebar } from './Sidebar';

export function Shell({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const { online } = useNetwork();
  const organization = useOrganizationQuery();
  useEffect(() => keepFresh(), []);

  return (
    <div className={classes.shell}>
      <a href="#page" className={classes.skip}>
        {t('shell.skip')}
      </a>
      <Sidebar>
        <AccountMenu user={user} organizationName={organization.data?.name} />
      </Sidebar>
      <main id="page" className={classes.page}>
        {!online && (
          <Notice tone="pending" icon={CloudCross}>
            {t('shell.offline')}
          </Notice>
        )}
        <Loaded query={organization}>
          {(loaded) => (
            <OrganizationContext value={loaded}>
              <Outlet />
            </OrganizationContext>
          )}
        </Loaded>
      </main>
    </div>
  );
}
