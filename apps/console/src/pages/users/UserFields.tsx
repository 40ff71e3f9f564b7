import { Select, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { languages, roles, type UserInput } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  form: UseFormReturnType<UserInput>;
  emailHint?: string;
  roleIsFixed?: boolean;
}

export function UserFields({ form, emailHint, roleIsFixed }: Props): ReactNode {
  const { t } = useTranslation();
  const field = (name: keyof UserInput): object => ({
    label: t(`users.fields.${name}`),
    ...form.getInputProps(name),
  });
  return (
    <>
      <TextInput {...field('displayName')} autoComplete="off" data-autofocus />
      <TextInput {...field('email')} autoComplete="off" type="email" description={emailHint} />
      {!roleIsFixed && (
        <Select
          {...field('role')}
          data={roles.map((value) => ({ value, label: t(`terms.role.${value}`) }))}
          description={t(`users.roleHints.${form.values.role}`)}
        />
      )}
      <Select
        {...field('language')}
        data={languages.map((value) => ({ value, label: t(`terms.language.${value}`) }))}
      />
    </>
  );
}
