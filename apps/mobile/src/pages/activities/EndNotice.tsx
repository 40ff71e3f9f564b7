import { useNavigation } from '@react-navigation/native';
import { isReadOnly, isRecordAvailable } from '@tenon/domain';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import MedalStar from 'iconsax-react-nativejs/dist/esm/MedalStar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useMe } from '../../hooks/usePeople';
import { useToday } from '../../hooks/useToday';
import type { Booklet } from '../../redux/booklets';

/** Says that a training is over, and leads its apprentice to their record. */
export function EndNotice({ booklet }: { booklet: Booklet }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { role } = useMe();
  const today = useToday();
  const { enrollment, cohort } = booklet;
  const closed = isReadOnly(booklet) ? t('activities.closed') : undefined;

  if (role !== 'apprentice' || !isRecordAvailable(enrollment, cohort, today))
    return closed && <Notice tone="other" icon={Lock} message={closed} />;
  return (
    <Notice
      tone="done"
      icon={MedalStar}
      title={t('activities.recordReady')}
      message={closed}
      action={{
        label: t('activities.seeRecord'),
        onPress: () => navigate('Record', { enrollmentId: enrollment.id }),
      }}
    />
  );
}
