import { failureCodeOf } from '@tenon/api-client';
import { doneSchema } from '@tenon/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useEngine } from '../../hooks/useServices';

export function OtherDevicesCard(): ReactNode {
  const { t } = useTranslation();
  const { api } = useEngine();
  const [stage, setStage] = useState<'idle' | 'asking' | 'busy'>('idle');
  const settle = (): void => setStage('idle');

  async function signOutOthers(): Promise<void> {
    setStage('busy');
    try {
      await api.call({ method: 'POST', url: '/auth/logout-others', data: {} }, doneSchema);
      showToast(t('signIn.security.signedOut'));
    } catch (error) {
      const problem = failureCodeOf(error) === 'no_network' ? 'noNetwork' : 'unexpected';
      showToast(t(`signIn.problems.${problem}.title`), 'error');
    }
    settle();
  }

  return (
    <Card>
      <Text muted size={14}>
        {t('signIn.security.devicesHint')}
      </Text>
      <Button
        variant="soft"
        label={t('signIn.security.signOutOthers')}
        busy={stage === 'busy'}
        onPress={() => setStage('asking')}
      />
      <Dialog
        visible={stage === 'asking'}
        title={t('signIn.security.confirmTitle')}
        message={t('signIn.security.confirmBody')}
        onDismiss={settle}
        actions={[
          { label: t('signIn.security.confirm'), onPress: signOutOthers },
          { label: t('common.cancel'), variant: 'soft', onPress: settle },
        ]}
      />
    </Card>
  );
}
