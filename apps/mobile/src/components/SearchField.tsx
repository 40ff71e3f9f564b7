import { colors, sizes } from '@tenon/brand';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';
import { field, inputColors } from '../theme/field';
import { IconButton } from './IconButton';
import { LargestTextScale } from './Text';

interface Props {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, value, onChangeText }: Props): ReactNode {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  return (
    <Searchbar
      {...inputColors}
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      autoCorrect={false}
      maxFontSizeMultiplier={use(LargestTextScale)}
      icon={({ color }) => <SearchNormal1 size={20} color={color} />}
      searchAccessibilityLabel={t('common.search')}
      // Paper hides its own clear button behind `right`, but would still look for an icon font to draw it.
      clearIcon={() => null}
      right={() =>
        value !== '' && (
          <IconButton
            plain
            icon={CloseCircle}
            color={colors.secondaryText}
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
      onChangeText={onChangeText}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[field.box, field.onCanvas, focused && field.focused, styles.bar]}
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  bar: { gap: 0, height: sizes.field, paddingHorizontal: 0 },
  input: { minHeight: 0, marginLeft: -6, paddingVertical: 0, color: colors.text },
});
