import { colors, tones } from '@tenon/brand';
import { acquiredLevel, type Progress } from '@tenon/domain';
import FilterIcon from 'iconsax-react-nativejs/dist/esm/Filter';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ProgressRing } from '../../components/Progress';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useColumn } from '../../hooks/useColumn';
import { useMe } from '../../hooks/usePeople';
import { field } from '../../theme/field';
import { layout } from '../../theme/layout';
import type { Filter } from './useOutline';

interface Props {
  progress: Progress;
  filter: Filter;
  onFilter(filter: Filter): void;
}

export function SkillsOverview({ progress, filter, onFilter }: Props): ReactNode {
  const { t } = useTranslation();
  const rule = useMe().role === 'apprentice' ? 'skills.ownRule' : 'skills.theirRule';
  return (
    <View style={styles.overview}>
      <Card summary style={[layout.row, styles.progress]}>
        <ProgressRing percent={progress.percent} size={72} color={tones.done.ink} />
        <View style={useColumn(130)}>
          <Text size={16} weight={700}>
            {t('skills.share', { count: progress.done, total: progress.total })}
          </Text>
          <Text variant="caption">{t(rule, { level: acquiredLevel })}</Text>
        </View>
      </Card>
      <View style={styles.filters}>
        <View style={useColumn(140)}>
          <SearchField
            label={t('skills.search')}
            value={filter.search}
            onChangeText={(search) => onFilter({ ...filter, search })}
          />
        </View>
        <Touchable
          role="checkbox"
          aria-checked={filter.unrated}
          aria-label={t('skills.toRateLabel')}
          onPress={() => onFilter({ ...filter, unrated: !filter.unrated })}
          style={[field.box, filter.unrated ? field.chosen : field.onCanvas, styles.toggle]}
        >
          <FilterIcon size={16} color={colors.accent} variant={filter.unrated ? 'Bold' : 'Linear'} />
          <Text size={14} weight={600} maxFontSizeMultiplier={1.4}>
            {t('skills.toRate')}
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 10 },
  progress: { flexWrap: 'wrap', gap: 16, padding: 16 },
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  toggle: { gap: 6, paddingHorizontal: 10 },
});
