import { Group, PasswordInput, Stack, Text, type PasswordInputProps } from '@mantine/core';
import { usePasswordGuidance, type Field } from '@tenon/sign-in';
import { CloseCircle, Lock, Record, TickCircle } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { client } from '../../api/client';
import { inputProps } from './inputProps';

type Props = PasswordInputProps & { field: Field };

const marks = {
  open: <Record size={18} />,
  met: <TickCircle size={18} variant="Bold" />,
  broken: <CloseCircle size={18} variant="Bold" />,
};
const inks = { open: 'dimmed', met: 'done', broken: 'late' };

export function PasswordField({ field, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <PasswordInput
      {...inputProps(field)}
      autoComplete="current-password"
      leftSection={<Lock size={18} aria-hidden />}
      visibilityToggleButtonProps={{ 'aria-label': t('signIn.fields.show'), tabIndex: 0 }}
      {...props}
    />
  );
}

export function NewPasswordField({ email, ...props }: Props & { email: string }): ReactNode {
  const { t } = useTranslation();
  const guidance = usePasswordGuidance(client, email, props.field.value);
  return (
    <Stack gap="xs">
      <PasswordField
        {...props}
        autoComplete="new-password"
        label={t('signIn.fields.newPassword')}
        description={t('signIn.guidance.tip')}
      />
      <Stack gap={6} aria-live="polite">
        {guidance.map(({ rule, state }) => (
          <Group key={rule} gap={8} c={inks[state]} wrap="nowrap">
            <Group role="img" aria-label={t(`signIn.guidance.states.${state}`)}>
              {marks[state]}
            </Group>
            <Text size="xs" fw={500}>
              {t(`signIn.guidance.${rule}`)}
            </Text>
          </Group>
        ))}
      </Stack>
    </Stack>
  );
}
