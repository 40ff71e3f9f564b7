import { colors, sizes } from '@tenon/brand';
import type { Icon } from 'iconsax-react-nativejs';
import { use, useState, type ReactNode, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { field } from '../theme/field';
import { fontOf } from '../theme/fonts';
import { FieldError } from './FieldError';
import { FieldLabel } from './labels';
import { LargestTextScale, Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** The label is then only for screen readers. */
  hideLabel?: boolean;
  icon?: Icon;
  /** A plain icon button, at the end of the box. */
  trailing?: ReactNode;
  hint?: string;
  error?: string;
  /** For an error that is shown elsewhere. */
  invalid?: boolean;
  /** White, for a field that is not inside a card. */
  onCanvas?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  icon: Glyph,
  trailing,
  hint,
  error,
  invalid = !!error,
  onCanvas,
  containerStyle,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.container, containerStyle]}>
      {!hideLabel && <FieldLabel>{label}</FieldLabel>}
      <View
        style={[field.box, onCanvas && field.onCanvas, focused && field.focused, invalid && field.invalid]}
      >
        {Glyph && <Glyph size={20} color={colors.secondaryText} />}
        <TextInput
          aria-label={label}
          aria-invalid={invalid}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.accent}
          selectionColor={Platform.select({ ios: colors.accent })}
          maxFontSizeMultiplier={use(LargestTextScale)}
          {...props}
          onFocus={(event) => {
            setFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            props.onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline, style]}
        />
        {!!trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {error ? <FieldError message={error} /> : !!hint && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  // The box around it shows the focus.
  input: {
    ...fontOf('input'),
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 4,
    paddingHorizontal: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { paddingTop: 13, paddingBottom: 13, lineHeight: 22, textAlignVertical: 'top' },
  trailing: { marginRight: -12 },
});
