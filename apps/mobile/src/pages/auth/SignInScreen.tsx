import { signedInSchema } from '@tenon/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useEngine } from '../../hooks/useServices';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const engine = useEngine();
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [error, setError] = useState<string>();

  function signIn(): void {
    engine.api
      .callAnonymously({ method: 'POST', url: '/auth/login', data: { email, password } }, signedInSchema)
      .then((signedIn) => engine.signIn(signedIn))
      .catch(() => setError(t('auth.failed')));
  }

  return (
    <Screen header={<Header title="Tenon" />}>
      <Card>
        <TextField label={t('auth.email')} inputMode="email" value={email} onChangeText={setEmail} />
        <TextField
          label={t('auth.password')}
          secureTextEntry
          value={password}
          onChangeText={setPassword}
          error={error}
        />
        <Button arrow variant="dark" label={t('auth.signIn')} onPress={signIn} />
      </Card>
    </Screen>
  );
}
