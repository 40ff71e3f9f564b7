import { colors, radii, sizes } from '@tenon/brand';
import type { Icon } from 'iconsax-react-nativejs';
import { use, useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  View,
  type StyleProp,
  type TextInput,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { TextInput as PaperInput } from 'react-native-paper';
import { field, inputColors } from '../theme/field';
import { FieldError } from './FieldError';
import { FieldLabel, FieldNote } from './labels';
import { LargestTextScale } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, keyof typeof inputColors> {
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
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

// Paper would animate its floating label, which is not used, at each keystroke.
const still = { animation: { scale: 0 } };

export function TextField({
  label,
  hideLabel,
  icon: Glyph,
  trailing,
  hint,
  error,
  invalid = !!error,
  containerStyle,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.container, containerStyle]}>
      {!hideLabel && <FieldLabel>{label}</FieldLabel>}
      <View style={styles.box}>
        <PaperInput
          {...inputColors}
          theme={still}
          dense
          mode="outlined"
          aria-label={label}
          aria-invalid={invalid}
          error={invalid}
          outlineColor="transparent"
          activeOutlineColor={colors.accentBright}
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
          outlineStyle={[styles.outline, focused && field.onCanvas]}
          contentStyle={[
            styles.input,
            props.multiline && styles.multiline,
            // In a browser, only an inline style overrides Paper's own padding.
            { paddingLeft: Glyph ? 46 : 16, paddingRight: trailing ? 52 : 16 },
            style,
          ]}
        />
        {Glyph && (
          <View style={styles.icon}>
            <Glyph size={20} color={colors.secondaryText} />
          </View>
        )}
        {!!trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {error ? <FieldError message={error} /> : !!hint && <FieldNote type="info">{hint}</FieldNote>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  box: { justifyContent: 'center' },
  outline: { borderRadius: radii.card, borderWidth: 2, backgroundColor: colors.field },
  input: { height: 'auto', minHeight: sizes.field, minWidth: 0 },
  multiline: { paddingTop: 15, paddingBottom: 15, lineHeight: 22 },
  icon: { position: 'absolute', left: 16, pointerEvents: 'none' },
  trailing: { position: 'absolute', right: 4 },
});
