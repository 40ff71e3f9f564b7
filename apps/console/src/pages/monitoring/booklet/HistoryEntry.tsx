import { Anchor, Box, Group, Text } from '@mantine/core';
import type { HistoryEvent } from '@tenon/domain';
import { Edit2, RotateLeft, Send2, TickCircle } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { AnswerValue } from '../../../components/answers/AnswerValue';
import { IconSquare } from '../../../components/IconSquare';
import { shownName } from '../../../components/Person';
import { useFormat } from '../../../i18n/useFormat';
import { Disclosure } from '../parts/Disclosure';
import classes from '../parts/monitoring.module.css';
import { useDatedTitle } from '../../cohorts/activities/useDatedTitle';
import { monitoringPaths } from '../paths';
import { useBooklet } from './useBooklet';

const looks = {
  save: { icon: Edit2, tone: 'other' },
  submit: { icon: Send2, tone: 'center' },
  validate: { icon: TickCircle, tone: 'done' },
  reopen: { icon: RotateLeft, tone: 'pending' },
} as const;

export function HistoryEntry({
  event,
  namesActivity,
}: {
  event: HistoryEvent;
  namesActivity: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const title = useDatedTitle(event);
  const { action, author, changes } = event;
  const activityPath = monitoringPaths.activity(useBooklet().enrollment.id, event.activityId);

  return (
    <Group component="li" gap="sm" align="flex-start" wrap="nowrap">
      <IconSquare {...looks[action]} />
      <Box flex={1} miw={0} className={classes.typed}>
        <Text size="sm" fw={600}>
          {t(`booklet.history.${action}`, { name: shownName(author.displayName) })}
        </Text>
        <Text size="xs" c="dimmed">
          {t(`terms.role.${author.role}`)} · {format.instant(event.createdAt)}
          {namesActivity && (
            <>
              {' · '}
              <Anchor component={Link} to={activityPath} inherit c="dimmed" underline="always">
                {title}
              </Anchor>
            </>
          )}
        </Text>
        {event.comment && <Text size="sm">{event.comment}</Text>}
        {changes.length > 0 && (
          <Disclosure label={t('booklet.history.changes', { count: changes.length })}>
            {changes.map(({ question, answer }) => (
              <div key={question.id}>
                <Text size="xs" fw={600} c="dimmed">
                  {question.label}
                </Text>
                {answer === null ? (
                  <Text size="sm" fs="italic">
                    {t('booklet.history.cleared')}
                  </Text>
                ) : (
                  <AnswerValue question={question} answer={answer} />
                )}
              </div>
            ))}
          </Disclosure>
        )}
      </Box>
    </Group>
  );
}
