import { deletionEffects } from '@tenon/domain';
import Book1 from 'iconsax-react-nativejs/dist/esm/Book1';
import Chart from 'iconsax-react-nativejs/dist/esm/Chart';
import MedalStar from 'iconsax-react-nativejs/dist/esm/MedalStar';
import Messages2 from 'iconsax-react-nativejs/dist/esm/Messages2';
import People from 'iconsax-react-nativejs/dist/esm/People';
import UserRemove from 'iconsax-react-nativejs/dist/esm/UserRemove';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconSquare } from '../../components/IconSquare';
import { SectionLabel } from '../../components/labels';
import { Text } from '../../components/Text';
import { useMe } from '../../hooks/usePeople';
import { layout } from '../../theme/layout';

const icons = {
  account: UserRemove,
  booklet: Book1,
  record: MedalStar,
  pairings: People,
  messages: Messages2,
  levels: Chart,
  entries: Book1,
};

export function Consequences({ fate }: { fate: 'erased' | 'kept' }): ReactNode {
  const { t } = useTranslation();
  const items = deletionEffects[useMe().role][fate];
  return (
    <>
      <SectionLabel>{t(`deletion.${fate}`)}</SectionLabel>
      <Card style={{ gap: 14 }}>
        {items.map((item) => (
          <View key={item} style={layout.row}>
            <IconSquare icon={icons[item]} tone={fate === 'erased' ? 'late' : 'other'} />
            <Text size={14} style={layout.fill}>
              {t(`deletion.items.${item}`)}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}
