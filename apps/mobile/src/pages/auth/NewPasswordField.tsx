import { colors, tones } from '@tenon/brand';
import { usePasswordGuidance } from '@tenon/sign-in';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import Circle from 'iconsax-react-nativejs/dist/esm/Record';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useEngine } from '../../hooks/useServices';
import { layout } from '../../theme/layout';
import { PasswordField, type PasswordFieldProps } from './PasswordField';

const looks = {
  open: { Glyph: Circle, color: colors.secondaryText },
  met: { Glyph: TickCircle, color: tones.done.ink },
  broken: { Glyph: CloseCircle, color: tones.late.ink },
};

/** The guidance changes with each keystroke, so its screen keeps this much clear of the keyboard. */
export const roomForGuidance = 140;

export function NewPasswordField({
  email,
  ...props
}: Omit<PasswordFieldProps, 'label'> & { email: string }): ReactNode {
  const { t } = useTranslation();
  const guidance = usePasswordGuidance(useEngine().api, email, props.field.value);
  return (
    <View style={styles.close}>
      <PasswordField
        {...props}
        label={t('signIn.fields.newPassword')}
        hint={t('signIn.guidance.tip')}
        autoComplete="new-password"
      />
      <View aria-live="polite" style={styles.close}>
        {guidance.map(({ rule, state }) => {
          const { Glyph, color } = looks[state];
          return (
            <View key={rule} accessible style={[layout.row, styles.close]}>
              <View role="img" aria-label={t(`signIn.guidance.states.${state}`)}>
                <Glyph size={18} color={color} variant={state === 'open' ? 'Linear' : 'Bold'} />
              </View>
              <Text variant="caption" color={color} style={layout.fill}>
                {t(`signIn.guidance.${rule}`)}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ close: { gap: 8 } });
