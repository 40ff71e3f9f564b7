import { colors, sizes } from '@tenon/brand';
import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import { use, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Choice } from '../../../components/Choice';
import { SheetClose, SheetHeading, sheetShape } from '../../../components/Sheet';
import { LargestTextScale } from '../../../components/Text';
import { field } from '../../../theme/field';
import { fontOf } from '../../../theme/fonts';
import { backdropColor } from '../../../theme/themes';
import type { InputProps } from './inputProps';

/** Its list opens as a sheet: hung under the field, it would have no room when the question is low on the screen. */
export function OptionDropdown({ question, answer, invalid, onChange }: InputProps): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const dropdown = useRef<IDropdownRef>(null);
  const data = useMemo(() => question.options.map((option) => ({ option, unnamed: undefined })), [question]);
  const placeholder = t('form.choose');
  const close = (): void => dropdown.current?.close();

  function choose({ option }: { option: string }): void {
    onChange(option);
    close();
  }

  return (
    <Dropdown
      ref={dropdown}
      mode="auto"
      dropdownPosition="bottom"
      data={data}
      labelField="option"
      valueField="option"
      // The frame around each option has no role, so only the radio button inside it is named.
      itemAccessibilityLabelField="unnamed"
      value={answer}
      placeholder={placeholder}
      autoScroll={false}
      onFocus={Keyboard.dismiss}
      onChange={choose}
      selectedTextProps={{
        role: 'button',
        'aria-label': `${question.label} ${answer ?? placeholder}`,
        maxFontSizeMultiplier: use(LargestTextScale),
      }}
      flatListProps={{
        role: 'radiogroup',
        accessibilityLabel: question.label,
        ListHeaderComponentStyle: styles.heading,
        ListHeaderComponent: (
          <>
            <SheetHeading title={question.label} />
            <SheetClose onPress={close} />
          </>
        ),
      }}
      renderItem={(item, chosen = false) => (
        <Choice label={item.option} checked={chosen} onPress={() => choose(item)} />
      )}
      renderRightIcon={() => <ArrowDown2 size={18} color={colors.secondaryText} />}
      backgroundColor={backdropColor}
      activeColor={colors.card}
      style={[field.box, styles.box, invalid && field.invalid]}
      selectedTextStyle={styles.value}
      placeholderStyle={[styles.value, styles.placeholder]}
      containerStyle={[sheetShape, styles.list, { paddingBottom: Math.max(bottom, sizes.gutter) }]}
      itemContainerStyle={styles.option}
    />
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  value: { ...fontOf('input'), paddingVertical: 14, textAlign: 'left', color: colors.text },
  placeholder: { color: colors.secondaryText },
  list: { position: 'absolute', bottom: 0, left: 0, width: '100%', maxHeight: '85%', borderWidth: 0 },
  heading: { paddingHorizontal: sizes.gutter, paddingBottom: 2 },
  option: { paddingHorizontal: sizes.gutter, paddingTop: 6 },
});
