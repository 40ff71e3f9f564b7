import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Add } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../components/PageHeader';
import { ImportButton } from '../imports/ImportButton';
import { FailedInvitations } from './FailedInvitations';
import { InviteDialog } from './InviteDialog';
import { UsersTable } from './UsersTable';

export default function UsersPage(): ReactNode {
  const { t } = useTranslation();
  const [inviting, invitation] = useDisclosure();
  return (
    <>
      <PageHeader title={t('shell.nav.users')} subtitle={t('users.subtitle')}>
        <ImportButton kind="roster" />
        <Button leftSection={<Add size={20} aria-hidden />} onClick={invitation.open}>
          {t('users.invite')}
        </Button>
      </PageHeader>
      <FailedInvitations />
      <UsersTable />
      {inviting && <InviteDialog onClose={invitation.close} />}
    </>
  );
}
