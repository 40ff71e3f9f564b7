import { useNetwork } from '@mantine/hooks';
import type { User } from '@tenon/domain';
import { CloudCross } from 'iconsax-reactjs';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet } from 'react-router';
import { useOrganizationQuery } from '../api/organization';
import { Notice } from '../components/Notice';
import { Loaded } from '../components/states';
import { SignInAgainDialog } from '../pages/auth/SignInAgainDialog';
import { keepFresh } from '../redux/keepFresh';
import { AccountMenu } from './AccountMenu';
import { OrganizationProvider } from './OrganizationProvider';
import classes from './Shell.module.css';
import { Sidebar } from './Sidebar';

export function Shell({ user, lapsed }: { user: User; lapsed: boolean }): ReactNode {
  const { t } = useTranslation();
  const { online } = useNetwork();
  const organization = useOrganizationQuery();
  useEffect(() => (lapsed ? undefined : keepFresh()), [lapsed]);

  return (
    <div className={classes.shell} inert={lapsed}>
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
            <OrganizationProvider organization={loaded}>
              <Outlet />
            </OrganizationProvider>
          )}
        </Loaded>
      </main>
      {lapsed && <SignInAgainDialog email={user.email} />}
    </div>
  );
}
