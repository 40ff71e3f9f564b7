import { colors, radii, tones } from '@tenon/brand';
import {
  bookletRoles,
  isAcquired,
  skillLevels,
  type BookletRole,
  type LatestRatings,
  type Rating,
  type Skill,
} from '@tenon/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip, PendingChip } from '../../components/Chip';
import { ProgressBar } from '../../components/Progress';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useColumn } from '../../hooks/useColumn';
import { isQueued } from '../../sync/overlay';
import { layout } from '../../theme/layout';

const topLevel = Math.max(...skillLevels);
const padding = 14;
const levelGap = 12;

/** The ratings come one by one, so that a row is drawn again only when one of its own changes. */
interface Props extends LatestRatings {
  skill: Skill;
  last: boolean;
  width: number;
  onPress(skill: Skill): void;
}

export const SkillRow = memo(function SkillRow({ skill, last, width, onPress, ...latest }: Props): ReactNode {
  const { t } = useTranslation();
  const room = width - 2 * padding;
  const third = Math.floor((room - 2 * levelGap) / 3);
  // With large text the levels go one under the other.
  const levelWidth = third >= 72 * useWindowDimensions().fontScale ? third : room;
  return (
    <View style={[styles.card, last && styles.last]}>
      <Touchable onPress={() => onPress(skill)} style={styles.row}>
        <View style={styles.title}>
          <Text variant="row" size={14} numberOfLines={4} style={useColumn(130)}>
            {skill.label}
          </Text>
          {isAcquired(latest) && <Chip label={t('skills.acquired')} tone="done" />}
        </View>
        <View style={styles.levels}>
          {bookletRoles.map((role) => (
            <Level key={role} role={role} rating={latest[role]} width={levelWidth} />
          ))}
        </View>
        {Object.values(latest).some(isQueued) && (
          <View style={layout.chips}>
            <PendingChip />
          </View>
        )}
      </Touchable>
    </View>
  );
});

function Level({ role, rating, width }: { role: BookletRole; rating?: Rating; width: number }): ReactNode {
  const { t } = useTranslation();
  const color = isAcquired({ [role]: rating }) ? tones.done.ink : colors.accentBright;
  return (
    <View style={[styles.level, { width }]}>
      <View style={styles.legend}>
        <Text variant="caption" size={12}>
          {t(`skills.raters.${role}`)}
        </Text>
        {rating ? (
          <Text variant="chip">{rating.level}</Text>
        ) : (
          <Text variant="chip" role="img" aria-label={t('skills.notRated')}>
            —
          </Text>
        )}
      </View>
      <ProgressBar share={(rating?.level ?? 0) / topLevel} color={color} width={width} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: padding, backgroundColor: colors.card },
  last: { paddingBottom: 2, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  row: { gap: 8, paddingVertical: 13, borderTopWidth: 1, borderTopColor: colors.hairline },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: 10, rowGap: 4 },
  levels: { flexDirection: 'row', flexWrap: 'wrap', gap: levelGap },
  level: { gap: 3 },
  legend: { flexDirection: 'row', justifyContent: 'space-between' },
});
