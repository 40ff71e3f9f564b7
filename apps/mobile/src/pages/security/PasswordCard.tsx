import { useNavigation } from '@react-navigation/native';
import { usePasswordChange } from '@tenon/sign-in';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useEngine } from '../../hooks/useServices';
import { NewPasswordField } from '../auth/NewPasswordField';
import { PasswordField } from '../auth/PasswordField';
import { ProblemNotice } from '../auth/ProblemNotice';

export function PasswordCard({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const next = useRef<TextInput>(null);
  const { fields, busy, problem, submit } = usePasswordChange(useEngine().api, () => {
    showToast(t('signIn.security.changed'));
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Card style={{ gap: 16 }}>
      <PasswordField
        label={t('signIn.fields.currentPassword')}
        field={fields.password}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => next.current?.focus()}
      />
      <NewPasswordField
        ref={next}
        email={email}
        field={fields.newPassword}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      {problem && <ProblemNotice problem={problem} onRemedy={submit} />}
      <Button variant="dark" label={t('signIn.security.change')} busy={busy} onPress={submit} />
      <Text variant="caption" centered>
        {t('signIn.security.changeHint')}
      </Text>
    </Card>
  );
}
