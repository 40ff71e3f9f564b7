import { Menu } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ActivityReport } from '@tenon/domain';
import { Chart } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useEditActivityMutation } from '../../../api/monitoring';
import { AssignmentMenu } from '../../cohorts/activities/AssignmentMenu';
import { MoveDueDateDialog } from '../../cohorts/activities/MoveDueDateDialog';
import { monitoringPaths } from '../paths';
import { useBooklet } from './useBooklet';

export function ActivityMenu({
  activity,
  title,
}: Pick<ActivityReport, 'activity'> & { title: string }): ReactNode {
  const { t } = useTranslation();
  const [edit] = useEditActivityMutation();
  const editable = !useBooklet().cohort.closed && activity.state !== 'validated';
  const [moving, dialog] = useDisclosure();
  const assigned = { scope: 'apprentice', assignment: { ...activity, title }, edit } as const;
  return (
    <>
      <AssignmentMenu {...assigned} editable={editable} onMove={dialog.open}>
        <Menu.Item
          component={Link}
          to={monitoringPaths.distribution(activity.distributionId)}
          leftSection={<Chart size={18} aria-hidden />}
        >
          {t('booklet.compare')}
        </Menu.Item>
      </AssignmentMenu>
      {moving && <MoveDueDateDialog {...assigned} onClose={dialog.close} />}
    </>
  );
}
