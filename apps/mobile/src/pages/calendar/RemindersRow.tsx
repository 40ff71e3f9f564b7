import { colors } from '@tenon/brand';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native-paper';
import { FieldError } from '../../components/FieldError';
import { IconSquare } from '../../components/IconSquare';
import { Row } from '../../components/Row';
import { useReminders } from './useReminders';

export function RemindersRow(): ReactNode {
  const { t } = useTranslation();
  const { enabled, toggle, failure } = useReminders();
  const title = t('calendar.reminders.title');
  return (
    <Row
      title={title}
      caption={t(enabled ? 'calendar.reminders.sent' : 'calendar.reminders.notSent')}
      leading={<IconSquare icon={Notification} />}
      trailing={
        <Switch
          accessibilityLabel={title}
          color={colors.accent}
          hitSlop={12}
          value={enabled}
          onValueChange={toggle}
        />
      }
    >
      {!!failure && <FieldError message={failure} />}
    </Row>
  );
}
