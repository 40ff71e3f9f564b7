import CalendarAdd from 'iconsax-react-nativejs/dist/esm/CalendarAdd';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { MenuRow } from '../../components/Menu';
import { FeedSheet } from './feed/FeedSheet';
import { useReminders } from './useReminders';

/** The calendar's two settings, for the profile's menu. */
export function CalendarMenuRows(): ReactNode {
  const { t } = useTranslation();
  const { enabled, toggle, failure } = useReminders();
  const [feedOpen, setFeedOpen] = useState(false);
  return (
    <>
      <MenuRow
        role="switch"
        aria-checked={enabled}
        icon={Notification}
        label={t('calendar.reminders.title')}
        value={failure}
        trailing={
          <Chip
            label={t(enabled ? 'calendar.reminders.on' : 'calendar.reminders.off')}
            tone={enabled ? 'done' : 'other'}
          />
        }
        onPress={toggle}
      />
      <MenuRow icon={CalendarAdd} label={t('calendar.feed.title')} onPress={() => setFeedOpen(true)} />
      {feedOpen && <FeedSheet onDismiss={() => setFeedOpen(false)} />}
    </>
  );
}
