import { Anchor, Button, Group, Stack, Text } from '@mantine/core';
import { colors } from '@tenon/brand';
import { useActionState, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { describeFailure } from '../../api/failures';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { closeSession, openSession } from '../../redux/signIn';
import { PasswordField } from './passwordFields';
import { stepPaths } from './stepPaths';

/** Hides a page with unsaved edits, and whatever is open over it, until the same admin is back. */
export function SignInAgainDialog({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const [failure, signIn, busy] = useActionState<string | void>(
    () => openSession('/auth/console/login', { email, password }).catch(describeFailure),
    undefined,
  );

  return (
    <Dialog
      title={t('signIn.problems.unauthorized.title')}
      size="28rem"
      zIndex={500}
      overlayProps={{ color: colors.canvas, backgroundOpacity: 1 }}
      withCloseButton={false}
      onClose={() => undefined}
    >
      <form action={signIn}>
        <input hidden readOnly autoComplete="username" value={email} />
        <Stack>
          <Text size="sm">{t('shell.signInAgain', { email })}</Text>
          <PasswordField
            data-autofocus
            label={t('signIn.fields.password')}
            field={{ value: password, change: setPassword }}
          />
          <Anchor component={Link} to={stepPaths.forgot} target="_blank" size="sm" fw={600} mr="auto">
            {t('signIn.steps.forgot.title')}
          </Anchor>
          {failure ? <Notice tone="late">{failure}</Notice> : null}
          <Group gap="sm" justify="flex-end">
            <Button variant="default" onClick={() => closeSession({ left: true })}>
              {t('common.unsaved.discard')}
            </Button>
            <Button type="submit" disabled={!password} loading={busy}>
              {t('signIn.steps.signIn.submit')}
            </Button>
          </Group>
        </Stack>
      </form>
    </Dialog>
  );
}
