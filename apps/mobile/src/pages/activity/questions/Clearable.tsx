import { colors } from '@tenon/brand';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { layout } from '../../../theme/layout';
import type { InputProps } from './inputProps';

/** Lets an optional answer be taken back, where its input can only replace it. */
export function Clearable({
  question,
  answer,
  onChange,
  children,
}: PropsWithChildren<InputProps>): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={layout.fill}>{children}</View>
      {answer !== undefined && !question.required && (
        <IconButton
          plain
          icon={CloseCircle}
          color={colors.secondaryText}
          label={t('form.clear')}
          onPress={() => onChange(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
