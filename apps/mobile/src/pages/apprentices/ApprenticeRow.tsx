import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Chip } from '../../components/Chip';
import { ProgressRing } from '../../components/Progress';
import { Row } from '../../components/Row';
import { useNameOf } from '../../hooks/usePeople';
import type { Standing } from '../../redux/standings';
import { layout } from '../../theme/layout';

const chipTones = [
  ['toValidate', 'accent'],
  ['toAnswer', 'accent'],
  ['late', 'late'],
  ['unread', 'center'],
] as const;

interface Props extends Standing {
  onOpen(enrollmentId: string): void;
}

export const ApprenticeRow = memo(function ApprenticeRow({
  id,
  booklet,
  percent,
  onOpen,
  ...counts
}: Props): ReactNode {
  const { t } = useTranslation();
  const name = useNameOf()(booklet.apprentice.id);
  const chips = chipTones.filter(([kind]) => counts[kind] > 0);
  const cohortName = chips.length === 0 ? booklet.cohort.name : undefined;
  return (
    <Row
      title={name}
      caption={booklet.apprentice.status === 'invited' ? t('apprentices.notJoined') : cohortName}
      leading={<Avatar name={name} />}
      trailing={<ProgressRing percent={percent} size={48} />}
      onPress={() => onOpen(id)}
    >
      {chips.length > 0 && (
        <View style={[layout.chips, styles.chips]}>
          {chips.map(([kind, tone]) => (
            <Chip key={kind} tone={tone} label={t(`apprentices.${kind}`, { count: counts[kind] })} />
          ))}
        </View>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({ chips: { gap: 4, marginTop: 2 } });
