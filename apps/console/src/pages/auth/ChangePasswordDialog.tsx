import { Button, Group, Stack, Text } from '@mantine/core';
import { usePasswordChange } from '@tenon/sign-in';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { client } from '../../api/client';
import { Dialog } from '../../components/Dialog';
import { notifyDone } from '../../components/notify';
import { NewPasswordField, PasswordField } from './passwordFields';
import { ProblemNotice } from './ProblemNotice';

export function ChangePasswordDialog({ email, onClose }: { email: string; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { fields, busy, problem, submit } = usePasswordChange(client, () => {
    notifyDone(t('signIn.security.changed'));
    onClose();
  });

  return (
    <Dialog title={t('signIn.security.change')} size="28rem" onClose={onClose}>
      <form noValidate action={submit}>
        {/* It tells a password manager which account to update. */}
        <input hidden readOnly autoComplete="username" value={email} />
        <Stack>
          <Text size="sm" c="dimmed">
            {t('signIn.security.changeHint')}
          </Text>
          <PasswordField data-autofocus label={t('signIn.fields.currentPassword')} field={fields.password} />
          <NewPasswordField email={email} field={fields.newPassword} />
          {problem && <ProblemNotice problem={problem} onRemedy={submit} />}
          <Group gap="sm" justify="flex-end">
            <Button variant="default" onClick={onClose}>
              {t('common.cancel')}
            </Button>
            <Button type="submit" loading={busy}>
              {t('common.save')}
            </Button>
          </Group>
        </Stack>
      </form>
    </Dialog>
  );
}
