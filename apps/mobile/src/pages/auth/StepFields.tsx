import type { SignInFlow } from '@tenon/sign-in';
import Sms from 'iconsax-react-nativejs/dist/esm/Sms';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { TextField } from '../../components/TextField';
import { CodeField } from './CodeField';
import { NewPasswordField } from './NewPasswordField';
import { PasswordField } from './PasswordField';

/** The address stays on every step, so that a password manager knows whose password it saves. */
export function StepFields({ flow: { step, holder, fields, submit } }: { flow: SignInFlow }): ReactNode {
  const { t } = useTranslation();
  const next = useRef<TextInput>(null);
  const { email } = fields;
  const last = { ref: next, returnKeyType: 'go', onSubmitEditing: submit } as const;

  return (
    <>
      <TextField
        label={t('signIn.fields.email')}
        placeholder={t('signIn.fields.emailPlaceholder')}
        icon={Sms}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        readOnly={!!holder}
        value={email.value}
        onChangeText={email.change}
        error={email.mistake && t(`signIn.mistakes.${email.mistake}`)}
        returnKeyType={step === 'forgot' ? 'go' : 'next'}
        submitBehavior="submit"
        onSubmitEditing={step === 'forgot' ? submit : () => next.current?.focus()}
      />
      {step === 'signIn' && (
        <PasswordField {...last} label={t('signIn.fields.password')} field={fields.password} />
      )}
      {(step === 'invitation' || step === 'reset') && !holder && (
        <CodeField {...last} label={t(`signIn.fields.${step}`)} field={fields.code} />
      )}
      {holder && <NewPasswordField {...last} autoFocus email={email.value} field={fields.newPassword} />}
    </>
  );
}
