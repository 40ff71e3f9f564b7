import { Group, Text } from '@mantine/core';
import type { Tone } from '@tenon/brand';
import { reminderReasons, type LoggedReminder } from '@tenon/domain';
import { useTranslation } from 'react-i18next';
import { Person, shownName } from '../../../components/Person';
import type { Column } from '../../../components/table/DataTable';
import { ToneChip } from '../../../components/ToneChip';
import { useFormat } from '../../../i18n/useFormat';

const stateTones: Record<LoggedReminder['state'], Tone> = {
  queued: 'pending',
  sent: 'done',
  failed: 'late',
  dropped: 'other',
};

export function useLogColumns(): Column<LoggedReminder>[] {
  const { t } = useTranslation();
  const format = useFormat();
  return [
    {
      header: t('reminders.log.recipient'),
      sort: 'name',
      cell: ({ recipient }) => (
        <Person name={recipient.displayName} detail={t(`terms.role.${recipient.role}`)} />
      ),
    },
    { header: t('reminders.log.date'), sort: 'date', cell: ({ createdAt }) => format.instant(createdAt) },
    {
      header: t('reminders.log.about'),
      cell: ({ reasons }) => (
        <Group gap={4}>
          {reminderReasons
            .filter((reason) => reasons[reason])
            .map((reason) => (
              <ToneChip key={reason} tone={reason === 'late' ? 'late' : 'other'}>
                {t('monitoring.counted', {
                  label: t(`reminders.log.reasons.${reason}`),
                  count: reasons[reason],
                })}
              </ToneChip>
            ))}
        </Group>
      ),
    },
    {
      header: t('reminders.log.origin'),
      cell: ({ requestedBy }) => (requestedBy === null ? t('reminders.log.digest') : shownName(requestedBy)),
    },
    {
      header: t('reminders.log.delivery'),
      cell: ({ state, failure }) => (
        <>
          <ToneChip tone={stateTones[state]}>{t(`reminders.log.states.${state}`)}</ToneChip>
          <Text size="xs" c="dimmed" maw="16rem">
            {failure && t(`terms.mailFailure.${failure}`)}
            {state === 'dropped' && t('reminders.log.dropped')}
          </Text>
        </>
      ),
    },
  ];
}
