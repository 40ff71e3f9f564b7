import { colors, radii } from '@tenon/brand';
import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { Text } from '../../../components/Text';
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

export function SingleInput(props: InputProps): ReactNode {
  const { question, answer, invalid, onChange } = props;
  const { t } = useTranslation();
  const data = useMemo(() => question.options.map((option) => ({ option })), [question]);
  const placeholder = t('form.choose');
  return (
    <Clearable {...props}>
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
    </Clearable>
  );
}

const styles = StyleSheet.create({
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
