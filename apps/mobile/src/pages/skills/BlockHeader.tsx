import { colors, radii } from '@tenon/brand';
import type { SkillBlock } from '@tenon/domain';
import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../theme/layout';

interface Props {
  block: SkillBlock;
  number: number;
  acquired: number;
  open: boolean;
  onToggle(blockId: string, open: boolean): void;
}

/** Titles such as "2. Hygiene", "C2 Hygiene" or "Bloc 2" bring their own number. */
const numbered = /^\S*\s?\d/;

export const BlockHeader = memo(function BlockHeader({
  block,
  number,
  acquired,
  open,
  onToggle,
}: Props): ReactNode {
  const { t } = useTranslation();
  const Chevron = open ? ArrowDown2 : ArrowRight2;
  return (
    <View style={[styles.card, open && styles.open]}>
      <Touchable
        aria-expanded={open}
        onPress={() => onToggle(block.id, !open)}
        style={[layout.row, styles.header]}
      >
        <View style={layout.fill}>
          <Text variant="row">{numbered.test(block.title) ? block.title : `${number}. ${block.title}`}</Text>
          <Text variant="caption">{t('skills.share', { count: acquired, total: block.skills.length })}</Text>
        </View>
        <Chevron size={16} color={colors.secondaryText} />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: 10, borderRadius: radii.card, backgroundColor: colors.card },
  open: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  header: { padding: 14 },
});
