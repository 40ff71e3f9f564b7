import { radii } from '@tenon/brand';
import { codeLength, normalizeCode } from '@tenon/domain';
import type { Field } from '@tenon/sign-in';
import { Fragment, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { FieldError } from '../../components/FieldError';
import { FieldLabel } from '../../components/labels';
import { Text } from '../../components/Text';
import { field } from '../../theme/field';

interface Props extends TextInputProps {
  label: string;
  field: Field;
  ref?: Ref<TextInput>;
}

/** A box for each character, under one unseen input, so that pasting, erasing and screen readers just work. */
export function CodeField({ label, field: { value, mistake, change }, ...input }: Props): ReactNode {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const characters = normalizeCode(value);
  const caret = Math.min(characters.length, codeLength - 1);

  return (
    <View style={styles.container}>
      <FieldLabel>{label}</FieldLabel>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: codeLength }, (_, index) => (
            <Fragment key={index}>
              {index === codeLength / 2 && (
                <Text muted maxFontSizeMultiplier={1}>
                  -
                </Text>
              )}
              <View
                style={[
                  field.box,
                  styles.box,
                  mistake && index >= characters.length && field.invalid,
                  focused && index === caret && field.focused,
                ]}
              >
                <Text variant="heading" maxFontSizeMultiplier={1.2}>
                  {characters.charAt(index)}
                </Text>
              </View>
            </Fragment>
          ))}
        </View>
        <TextInput
          {...input}
          aria-label={label}
          aria-invalid={!!mistake}
          autoComplete="one-time-code"
          autoCapitalize="characters"
          autoCorrect={false}
          // Android's predictive keyboards repeat letters in a field that rewrites its text.
          keyboardType={Platform.select({ android: 'visible-password', default: 'ascii-capable' })}
          value={value}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {mistake ? (
        <FieldError message={t(`signIn.mistakes.${mistake}`)} />
      ) : (
        <Text variant="caption">{t('signIn.fields.codeHint')}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  boxes: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  box: { flex: 1, justifyContent: 'center', paddingHorizontal: 0, borderRadius: radii.icon },
  // iOS sends no touches to a fainter view. With such small text, any tap lands after the last character.
  input: { opacity: 0.02, fontSize: 1, color: 'transparent' },
});
