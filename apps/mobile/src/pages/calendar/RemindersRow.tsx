import { colors } from '@tenon/brand';
import { userSchema } from '@tenon/domain';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native-paper';
import { IconSquare } from '../../components/IconSquare';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useMe } from '../../hooks/usePeople';
import { useAccount } from '../../hooks/useServices';
import { useRequest } from './useRequest';

/** Turns the e-mails about due dates on and off. */
export function RemindersRow(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const { remindersEnabled } = useMe();
  const { busy, failure, run } = useRequest();
  const [wanted, setWanted] = useState(remindersEnabled);
  const enabled = busy ? wanted : remindersEnabled;

  function turn(on: boolean): Promise<void> {
    setWanted(on);
    return run(async (api) => {
      await api.call({ method: 'PATCH', url: '/me', data: { remindersEnabled: on } }, userSchema);
      await sync.now();
    });
  }

  return (
    <Row
      title={t('calendar.reminders.title')}
      caption={t(enabled ? 'calendar.reminders.on' : 'calendar.reminders.off')}
      leading={<IconSquare icon={Notification} />}
      trailing={
        <Switch
          aria-label={t('calendar.reminders.title')}
          color={colors.accent}
          hitSlop={12}
          value={enabled}
          disabled={busy}
          onValueChange={turn}
        />
      }
    >
      {!!failure && (
        <Text role="alert" variant="caption" tone="late">
          {failure}
        </Text>
      )}
    </Row>
  );
}
