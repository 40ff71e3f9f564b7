import { Button, Center, PasswordInput, Stack, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { notifyFailure } from '../../components/notify';
import { openSession } from '../../redux/signIn';

export default function SignInPage(): ReactNode {
  return (
    <Center component="main" h="100dvh">
      <Card w={380}>
        <form
          action={(fields) =>
            openSession('/auth/console/login', Object.fromEntries(fields)).catch(notifyFailure)
          }
        >
          <Stack>
            <TextInput name="email" label="E-mail" />
            <PasswordInput name="password" label="Password" />
            <Button type="submit">Sign in</Button>
          </Stack>
        </form>
      </Card>
    </Center>
  );
}
