import { t } from 'i18next';
import { client } from '../../api/client';
import { confirm } from '../../components/confirm';
import { notifyDone, notifyFailure } from '../../components/notify';

export async function signOutOtherDevices(): Promise<void> {
  const question = {
    title: t('signIn.security.confirmTitle'),
    body: t('signIn.security.confirmBody'),
    confirmLabel: t('signIn.security.confirm'),
  };
  if (!(await confirm(question))) return;
  await client
    .call({ method: 'POST', url: '/auth/logout-others', data: {} })
    .then(() => notifyDone(t('signIn.security.signedOut')), notifyFailure);
}
