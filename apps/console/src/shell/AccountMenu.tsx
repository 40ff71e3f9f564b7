import { Box, Menu, Text, UnstyledButton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { languages, type User } from '@tenon/domain';
import { Devices, Lock, LogoutCurve, TickCircle } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmDiscard } from '../components/confirm';
import { hasUnsavedEdits } from '../components/forms/UnsavedGuard';
import { notifyFailure } from '../components/notify';
import { PersonAvatar } from '../components/Person';
import { chooseLanguage } from '../i18n/setup';
import { ChangePasswordDialog } from '../pages/auth/ChangePasswordDialog';
import { signOutOtherDevices } from '../pages/auth/signOutOtherDevices';
import { signOut } from '../redux/signIn';
import classes from './Shell.module.css';

async function leave(): Promise<void> {
  if (!hasUnsavedEdits() || (await confirmDiscard())) await signOut().catch(notifyFailure);
}

export function AccountMenu({
  user,
  organizationName,
}: {
  user: User;
  organizationName?: string;
}): ReactNode {
  const { t, i18n } = useTranslation();
  const [changingPassword, passwordDialog] = useDisclosure();
  return (
    <Menu position="top-start">
      <Menu.Target>
        <UnstyledButton className={classes.item} p={8}>
          <PersonAvatar name={user.displayName} />
          <Box miw={0}>
            <Text inherit truncate c="white">
              {user.displayName}
            </Text>
            <Text fz={12} truncate>
              {organizationName}
            </Text>
          </Box>
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>{t('shell.language')}</Menu.Label>
        {languages.map((language) => (
          <Menu.Item
            key={language}
            lang={language}
            aria-current={language === i18n.language}
            rightSection={language === i18n.language && <TickCircle size={16} aria-hidden />}
            onClick={() => chooseLanguage(language)}
          >
            {t(`terms.language.${language}`)}
          </Menu.Item>
        ))}
        <Menu.Divider />
        <Menu.Item leftSection={<Lock size={18} aria-hidden />} onClick={passwordDialog.open}>
          {t('signIn.security.change')}
        </Menu.Item>
        <Menu.Item leftSection={<Devices size={18} aria-hidden />} onClick={signOutOtherDevices}>
          {t('signIn.security.signOutOthers')}
        </Menu.Item>
        <Menu.Item leftSection={<LogoutCurve size={18} aria-hidden />} onClick={leave}>
          {t('shell.signOut')}
        </Menu.Item>
      </Menu.Dropdown>
      {changingPassword && <ChangePasswordDialog email={user.email} onClose={passwordDialog.close} />}
    </Menu>
  );
}
