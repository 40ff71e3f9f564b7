import { Menu } from '@mantine/core';
import type { ActivityReport } from '@tenon/domain';
import { Chart } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useEditActivityMutation } from '../../../api/monitoring';
import { AssignmentMenu } from '../../cohorts/activities/AssignmentMenu';
import { monitoringPaths } from '../paths';
import { useBooklet } from './useBooklet';

export function ActivityMenu({
  activity,
  title,
}: Pick<ActivityReport, 'activity'> & { title: string }): ReactNode {
  const { t } = useTranslation();
  const [edit] = useEditActivityMutation();
  const editable = !useBooklet().cohort.closed && activity.state !== 'validated';
  return (
    <AssignmentMenu scope="apprentice" assignment={{ ...activity, title }} edit={edit} editable={editable}>
      <Menu.Item
        component={Link}
        to={monitoringPaths.distribution(activity.distributionId)}
        leftSection={<Chart size={18} aria-hidden />}
      >
        {t('booklet.compare')}
      </Menu.Item>
    </AssignmentMenu>
  );
}
