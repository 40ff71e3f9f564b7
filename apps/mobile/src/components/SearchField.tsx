import { colors } from '@tenon/brand';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface Props {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      hideLabel
      onCanvas
      role="searchbox"
      icon={SearchNormal1}
      placeholder={props.label}
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <IconButton
            plain
            icon={CloseCircle}
            color={colors.secondaryText}
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
