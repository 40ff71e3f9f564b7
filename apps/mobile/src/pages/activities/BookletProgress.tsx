import { useNavigation } from '@react-navigation/native';
import { tones } from '@tenon/brand';
import { skillProgressOf, type Progress } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ProgressRing } from '../../components/Progress';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useColumn } from '../../hooks/useColumn';
import type { Booklet } from '../../redux/booklets';
import { blocksOf, selectLatestRatings } from '../../redux/skills';
import { layout } from '../../theme/layout';
import { EndNotice } from './EndNotice';

export function BookletProgress({
  booklet,
  completion,
}: {
  booklet: Booklet;
  completion: Progress;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const latest = useAppSelector((state) => selectLatestRatings(state, booklet.enrollment.id));
  const skills = skillProgressOf(blocksOf(booklet.framework), latest);
  return (
    <View style={styles.block}>
      <EndNotice booklet={booklet} />
      <View style={[styles.block, styles.tiles]}>
        <Tile
          title={t('activities.booklet')}
          caption={t('activities.bookletDone', { ...completion })}
          percent={completion.percent}
        />
        <Tile
          title={t('activities.skills')}
          caption={t('activities.skillsDone', { ...skills })}
          percent={skills.percent}
          color={tones.done.ink}
          onPress={() => navigation.navigate('Home', { screen: 'Skills' })}
        />
      </View>
    </View>
  );
}

interface TileProps {
  title: string;
  caption: string;
  percent: number | null;
  color?: string;
  onPress?(): void;
}

function Tile({ title, caption, onPress, ...ring }: TileProps): ReactNode {
  const column = useColumn(130);
  return (
    <Card summary accessible onPress={onPress} style={[layout.row, styles.tile, column]}>
      <ProgressRing {...ring} size={50} />
      <View style={layout.fill}>
        <Text variant="row" size={14}>
          {title}
        </Text>
        {ring.percent !== null && (
          <Text variant="caption" size={12}>
            {caption}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  block: { gap: 10 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { gap: 10, paddingRight: 6 },
});
