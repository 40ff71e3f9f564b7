import { TextInput } from '@mantine/core';
import type { SignInFlow } from '@tenon/sign-in';
import { Sms, Ticket } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { inputProps } from './inputProps';
import { NewPasswordField, PasswordField } from './passwordFields';

export function StepFields({ flow: { step, holder, fields } }: { flow: SignInFlow }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextInput
        {...inputProps(fields.email)}
        type="email"
        name="email"
        autoComplete="username"
        autoFocus
        readOnly={!!holder}
        label={t('signIn.fields.email')}
        leftSection={<Sms size={18} aria-hidden />}
      />
      {step === 'signIn' && <PasswordField label={t('signIn.fields.password')} field={fields.password} />}
      {holder && <NewPasswordField autoFocus email={fields.email.value} field={fields.newPassword} />}
      {!holder && (step === 'invitation' || step === 'reset') && (
        <TextInput
          {...inputProps(fields.code)}
          autoComplete="one-time-code"
          spellCheck={false}
          label={t(`signIn.fields.${step}`)}
          description={t('signIn.fields.codeHint')}
          leftSection={<Ticket size={18} aria-hidden />}
          styles={{ input: { fontWeight: 700, letterSpacing: 3 } }}
        />
      )}
    </>
  );
}
