import { colors } from '@tenon/brand';
import { readersOf } from '@tenon/domain';
import Eye from 'iconsax-react-nativejs/dist/esm/Eye';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { layout } from '../../theme/layout';
import { useForm } from './useActivity';

/** Says who will read the answers, before any is written. */
export function Readers(): ReactNode {
  const { t } = useTranslation();
  const { role, template } = useForm();
  const tutorsRead = readersOf(template).includes('tutor');
  const Glyph = tutorsRead ? Eye : Lock;
  const viewpoint = role === 'apprentice' ? role : 'supervisor';
  return (
    <View style={styles.line}>
      <Glyph size={16} color={colors.secondaryText} />
      <Text variant="caption" size={12} style={layout.fill}>
        {t(tutorsRead ? `form.readers.${viewpoint}` : `form.readers.notTutors.${viewpoint}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', gap: 8, marginHorizontal: 4 } });
