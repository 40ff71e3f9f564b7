import { useNavigation } from '@react-navigation/native';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconSquare } from '../../../components/IconSquare';
import { Row } from '../../../components/Row';

/** Leads from the list of apprentices to their week. */
export function WeekEntry(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      title={t('calendar.week.title')}
      caption={t('calendar.week.entry')}
      leading={<IconSquare icon={Calendar} />}
      onPress={() => navigation.navigate('Week')}
    />
  );
}
