import CalendarAdd from 'iconsax-react-nativejs/dist/esm/CalendarAdd';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconSquare } from '../../../components/IconSquare';
import { Row } from '../../../components/Row';
import { FeedSheet } from './FeedSheet';

export function FeedRow(): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        title={t('calendar.feed.title')}
        caption={t('calendar.feed.caption')}
        leading={<IconSquare icon={CalendarAdd} />}
        onPress={() => setOpen(true)}
      />
      {open && <FeedSheet onDismiss={() => setOpen(false)} />}
    </>
  );
}
