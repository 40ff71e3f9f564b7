import { radii, tones } from '@tenon/brand';
import { compareRatings, isAcquired, type Rating } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PendingChip } from '../../components/Chip';
import { SectionLabel } from '../../components/labels';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDates } from '../../hooks/useDates';
import { useLevelName } from '../../hooks/useLevelName';
import { useNameOf } from '../../hooks/usePeople';
import { selectActivityView, selectRatings } from '../../redux/booklets';
import { isQueued } from '../../sync/overlay';
import { layout } from '../../theme/layout';

export function RatingHistory({
  enrollmentId,
  skillId,
}: Pick<Rating, 'enrollmentId' | 'skillId'>): ReactNode {
  const { t } = useTranslation();
  const ratings = useAppSelector((state) => selectRatings(state, enrollmentId))
    .filter((rating) => rating.skillId === skillId)
    .sort((one, other) => compareRatings(other, one));
  return (
    <>
      <SectionLabel>{t(ratings.length > 0 ? 'skills.history' : 'skills.noHistory')}</SectionLabel>
      {ratings.map((rating) => (
        <PastRating key={rating.id} rating={rating} />
      ))}
    </>
  );
}

function PastRating({ rating }: { rating: Rating }): ReactNode {
  const { t } = useTranslation();
  const { short, dayOf } = useDates();
  const levelName = useLevelName();
  const nameOf = useNameOf();
  const { level, raterId, raterRole, ratedAt, activityId, comment } = rating;
  const title = useAppSelector(
    (state) => activityId && selectActivityView(state, activityId)?.template.title,
  );
  const tone = isAcquired({ [raterRole]: rating }) ? 'done' : 'accent';
  return (
    <View accessible style={styles.rating}>
      <View style={[layout.centered, styles.level, { backgroundColor: tones[tone].ground }]}>
        <Text weight={700} tone={tone}>
          {level}
        </Text>
      </View>
      <View style={styles.words}>
        <View style={layout.chips}>
          <Text variant="row">{levelName(level, raterRole)}</Text>
          {isQueued(rating) && <PendingChip />}
        </View>
        <Text variant="caption">
          {[nameOf(raterId), t(`common.roles.${raterRole}`), short(dayOf(ratedAt))].join(' · ')}
        </Text>
        {!!title && <Text variant="caption">{t('skills.inActivity', { title })}</Text>}
        {!!comment && (
          <Text size={14} selectable>
            {comment}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rating: { flexDirection: 'row', alignItems: 'flex-start', gap: 12, paddingVertical: 2 },
  level: { minWidth: 38, minHeight: 38, borderRadius: radii.icon },
  words: { flex: 1, gap: 1 },
});
