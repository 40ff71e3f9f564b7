import { colors, radii } from '@tenon/brand';
import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { Choice } from '../../../components/Choice';
import { Text } from '../../../components/Text';
import { useIsVoiceOverOn } from '../../../hooks/useVoiceOver';
import { field } from '../../../theme/field';
import { fontOf } from '../../../theme/fonts';
import { layout } from '../../../theme/layout';
import { backdropColor } from '../../../theme/themes';
import { Clearable } from './Clearable';
import type { InputProps } from './inputProps';

function renderOption({ option }: { option: string }, chosen = false): ReactElement {
  return (
    <View
      accessible
      role="radio"
      aria-checked={chosen}
      style={[field.box, styles.option, chosen && field.chosen]}
    >
      <Text variant="input" style={layout.fill}>
        {option}
      </Text>
      {chosen && <TickCircle size={22} variant="Bold" color={colors.accent} />}
    </View>
  );
}

/** VoiceOver sees the dropdown's whole list as one element, and can reach none of its options. */
export function SingleInput(props: InputProps): ReactNode {
  const Options = useIsVoiceOverOn() ? OptionRows : OptionDropdown;
  return (
    <Clearable {...props}>
      <Options {...props} />
    </Clearable>
  );
}

function OptionRows({ question: { label, options }, answer, invalid, onChange }: InputProps): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.rows}>
      {options.map((option) => (
        <Choice
          key={option}
          label={option}
          checked={option === answer}
          invalid={invalid}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

function OptionDropdown({ question, answer, invalid, onChange }: InputProps): ReactNode {
  const { t } = useTranslation();
  const data = useMemo(() => question.options.map((option) => ({ option })), [question]);
  const placeholder = t('form.choose');
  return (
    <Dropdown
      mode="auto"
      maxHeight={420}
      dropdownPosition="bottom"
      data={data}
      labelField="option"
      valueField="option"
      value={answer}
      placeholder={placeholder}
      autoScroll={false}
      onFocus={Keyboard.dismiss}
      onChange={({ option }) => onChange(option)}
      // The dropdown takes no role of its own.
      selectedTextProps={{ role: 'button', 'aria-label': `${question.label} ${answer ?? placeholder}` }}
      flatListProps={{
        role: 'radiogroup',
        accessibilityLabel: question.label,
        ListHeaderComponent: (
          <Text variant="row" style={styles.title}>
            {question.label}
          </Text>
        ),
      }}
      renderItem={renderOption}
      renderRightIcon={() => <ArrowDown2 size={18} color={colors.secondaryText} />}
      backgroundColor={backdropColor}
      activeColor={colors.card}
      style={[field.box, styles.box, invalid && field.invalid]}
      selectedTextStyle={styles.value}
      placeholderStyle={[styles.value, styles.placeholder]}
      containerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  rows: { gap: 6 },
  box: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  value: { ...fontOf('input'), paddingVertical: 14, textAlign: 'left', color: colors.text },
  placeholder: { color: colors.secondaryText },
  // Hung under its field, the list would have no room when the question is low on the screen.
  list: {
    position: 'absolute',
    top: 140,
    left: 'auto',
    alignSelf: 'center',
    overflow: 'hidden',
    paddingBottom: 12,
    borderWidth: 0,
    borderRadius: radii.sheet,
  },
  title: { padding: 16, paddingBottom: 8 },
  option: { marginHorizontal: 14, marginVertical: 3, paddingVertical: 8 },
});
