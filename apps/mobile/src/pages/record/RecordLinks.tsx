import { useNavigation } from '@react-navigation/native';
import { isRecordAvailable } from '@tenon/domain';
import MedalStar from 'iconsax-react-nativejs/dist/esm/MedalStar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconSquare } from '../../components/IconSquare';
import { Row } from '../../components/Row';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useMe } from '../../hooks/usePeople';
import { useToday } from '../../hooks/useToday';
import { selectBooklets } from '../../redux/booklets';

/** One for each of an apprentice's trainings that has ended, whichever booklet is on show. */
export function RecordLinks(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const today = useToday();
  const booklets = useAppSelector(selectBooklets);
  if (useMe().role !== 'apprentice') return null;
  return booklets
    .filter(({ enrollment, cohort }) => isRecordAvailable(enrollment, cohort, today))
    .map(({ enrollment, cohort }) => (
      <Row
        key={enrollment.id}
        leading={<IconSquare icon={MedalStar} tone="done" />}
        title={t('record.title')}
        caption={cohort.name}
        onPress={() => navigate('Record', { enrollmentId: enrollment.id })}
      />
    ));
}
