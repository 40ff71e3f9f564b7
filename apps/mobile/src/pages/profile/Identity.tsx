import { colors } from '@tenon/brand';
import { trainingEnd, type Day } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDates } from '../../hooks/useDates';
import { useMe } from '../../hooks/usePeople';
import type { Booklet } from '../../redux/booklets';
import { layout } from '../../theme/layout';

export function Identity({ booklet }: { booklet?: Booklet }): ReactNode {
  const { t } = useTranslation();
  const { displayName, role } = useMe();
  const organization = useAppSelector(({ cache }) => cache.organization?.name);
  return (
    <View style={styles.identity}>
      <Avatar name={displayName} size={84} />
      <Text role="heading" variant="title" size={22} centered style={styles.spaced}>
        {displayName}
      </Text>
      <Text variant="caption" centered>
        {[t(`common.roles.${role}`), booklet?.cohort.name ?? organization].filter(Boolean).join(' · ')}
      </Text>
      {booklet && (
        <View style={[layout.row, styles.spaced, styles.dates]}>
          <TrainingDay label={t('profile.start')} day={booklet.cohort.startDate} />
          <View style={styles.divider} />
          <TrainingDay label={t('profile.end')} day={trainingEnd(booklet.enrollment, booklet.cohort)} />
        </View>
      )}
    </View>
  );
}

function TrainingDay({ label, day }: { label: string; day: Day }): ReactNode {
  return (
    <View accessible style={layout.fill}>
      <Text size={16} weight={700} centered>
        {useDates().withYear(day)}
      </Text>
      <Text variant="caption" centered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 4, paddingTop: 16 },
  spaced: { marginTop: 10 },
  dates: { alignSelf: 'stretch' },
  divider: { width: 1, height: 28, backgroundColor: colors.onTimberInactive },
});
