import { colors } from '@tenon/brand';
import type { Field } from '@tenon/sign-in';
import Eye from 'iconsax-react-nativejs/dist/esm/Eye';
import EyeSlash from 'iconsax-react-nativejs/dist/esm/EyeSlash';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { TextField, type TextFieldProps } from '../../components/TextField';

export interface PasswordFieldProps extends TextFieldProps {
  field: Field;
}

export function PasswordField({
  field: { value, mistake, change },
  ...props
}: PasswordFieldProps): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      icon={Lock}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!shown}
      value={value}
      onChangeText={change}
      error={mistake && t(`signIn.mistakes.${mistake}`)}
      trailing={
        <IconButton
          plain
          icon={shown ? EyeSlash : Eye}
          color={colors.secondaryText}
          label={t(shown ? 'signIn.fields.hide' : 'signIn.fields.show')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
