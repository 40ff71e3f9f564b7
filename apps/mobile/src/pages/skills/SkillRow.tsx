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
import { StyleSheet, View } from 'react-native';
import { Chip, PendingChip } from '../../components/Chip';
import { ProgressBar } from '../../components/Progress';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useColumn } from '../../hooks/useColumn';
import { isQueued } from '../../sync/overlay';
import { layout } from '../../theme/layout';

const topLevel = Math.max(...skillLevels);

/** The ratings come one by one, so that a row is drawn again only when one of its own changes. */
interface Props extends LatestRatings {
  skill: Skill;
  last: boolean;
  onPress(skill: Skill): void;
}

export const SkillRow = memo(function SkillRow({ skill, last, onPress, ...latest }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.card, last && styles.last]}>
      <Touchable onPress={() => onPress(skill)} style={styles.row}>
        <View style={styles.title}>
          <Text variant="row" size={14} numberOfLines={4} style={layout.fill}>
            {skill.label}
          </Text>
          {isAcquired(latest) && <Chip label={t('skills.acquired')} tone="done" />}
        </View>
        <View style={styles.levels}>
          {bookletRoles.map((role) => (
            <Level key={role} role={role} rating={latest[role]} />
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

function Level({ role, rating }: { role: BookletRole; rating?: Rating }): ReactNode {
  const { t } = useTranslation();
  const column = useColumn(72);
  const color = isAcquired({ [role]: rating }) ? tones.done.ink : colors.accentBright;
  return (
    <View style={[styles.level, column]}>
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
      <ProgressBar share={(rating?.level ?? 0) / topLevel} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, backgroundColor: colors.card },
  last: { paddingBottom: 2, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  row: { gap: 8, paddingVertical: 13, borderTopWidth: 1, borderTopColor: colors.hairline },
  title: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  levels: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  level: { gap: 3 },
  legend: { flexDirection: 'row', justifyContent: 'space-between' },
});
