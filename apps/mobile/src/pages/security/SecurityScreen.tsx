import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/Header';
import { SectionLabel } from '../../components/labels';
import { Screen } from '../../components/Screen';
import { useMe } from '../../hooks/usePeople';
import { roomForGuidance } from '../auth/NewPasswordField';
import { OtherDevicesCard } from './OtherDevicesCard';
import { PasswordCard } from './PasswordCard';

export function SecurityScreen(): ReactNode {
  const { t } = useTranslation();
  const { email } = useMe();
  return (
    <Screen
      roomUnderCaret={roomForGuidance}
      header={<BackHeader title={t('signIn.security.title')} caption={email} />}
    >
      <SectionLabel>{t('signIn.fields.password')}</SectionLabel>
      <PasswordCard email={email} />
      <SectionLabel>{t('signIn.security.devices')}</SectionLabel>
      <OtherDevicesCard />
    </Screen>
  );
}
