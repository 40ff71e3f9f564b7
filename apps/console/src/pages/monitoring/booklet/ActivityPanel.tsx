import { Group, Stack, Text } from '@mantine/core';
import { awaitedSides, pendingReopening, respondentRole, type ActivityReport } from '@tenon/domain';
import { RotateLeft } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActivityReportQuery } from '../../../api/monitoring';
import { FormAnswers } from '../../../components/answers/FormAnswers';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { PlaceChip } from '../../../components/PlaceChip';
import { Loaded } from '../../../components/states';
import { useFormat } from '../../../i18n/useFormat';
import { ActivityChip } from './ActivityChip';
import { ActivityMenu } from './ActivityMenu';
import { History } from './History';
import { SkillTable } from './SkillTable';
import { useBooklet } from './useBooklet';

function Activity({ activity, template, skills }: ActivityReport): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { ratings } = useBooklet();
  const reopening = pendingReopening(activity);
  const awaited = awaitedSides(activity, template).map((side) =>
    t(`terms.role.${respondentRole(side, template)}`),
  );

  return (
    <>
      <Card
        title={template.title}
        hint={`${t(`terms.kind.${template.kind}`)} · ${t('monitoring.due', { day: format.day(activity.dueDate) })}`}
        actions={<ActivityMenu activity={activity} title={template.title} />}
      >
        <Stack>
          <Group gap={8}>
            <ActivityChip activity={activity} />
            <PlaceChip place={template.place} />
            {awaited.length > 0 && !activity.withdrawn && (
              <Text size="xs" c="dimmed">
                {t('booklet.waitingFor', { roles: awaited.join(', ') })}
              </Text>
            )}
          </Group>
          {reopening && (
            <Notice tone="pending" icon={RotateLeft}>
              {t('terms.state.reopened')} · {reopening.comment}
            </Notice>
          )}
          <FormAnswers template={template} answers={activity.answers} />
        </Stack>
      </Card>
      {skills.length > 0 && (
        <Card title={t('booklet.linkedSkills')}>
          <SkillTable
            skills={skills}
            ratings={ratings.filter(({ activityId }) => activityId === activity.id)}
          />
        </Card>
      )}
      {activity.timeline.length > 0 && (
        <Card title={t('booklet.tabs.history')}>
          <History activityId={activity.id} />
        </Card>
      )}
    </>
  );
}

export function ActivityPanel({ id }: { id: string }): ReactNode {
  return <Loaded query={useActivityReportQuery(id)}>{(report) => <Activity {...report} />}</Loaded>;
}
