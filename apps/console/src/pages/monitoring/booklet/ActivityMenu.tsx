import { Menu } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ActivityReport } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useEditActivityMutation } from '../../../api/monitoring';
import { confirm } from '../../../components/confirm';
import { notifyOutcome } from '../../../components/notify';
import { RowMenu } from '../../../components/RowMenu';
import { monitoringPaths } from '../paths';
import { DueDateDialog } from './DueDateDialog';
import { useBooklet } from './useBooklet';

export function ActivityMenu({
  activity,
  title,
}: Pick<ActivityReport, 'activity'> & { title: string }): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'booklet' });
  const [edit] = useEditActivityMutation();
  const [moving, dialog] = useDisclosure();
  const { id, withdrawn } = activity;
  const editable = !useBooklet().cohort.closed && activity.state !== 'validated';

  async function withdraw(): Promise<void> {
    const agreed = await confirm({
      title: t('withdraw.title', { title }),
      body: t('withdraw.body'),
      confirmLabel: t('withdraw.action'),
      destructive: true,
    });
    if (agreed) await notifyOutcome(edit({ id, withdrawn: true }), t('withdraw.done'));
  }

  return (
    <>
      <RowMenu name={title}>
        <Menu.Item component={Link} to={monitoringPaths.distribution(activity.distributionId)}>
          {t('compare')}
        </Menu.Item>
        {editable && withdrawn && (
          <Menu.Item onClick={() => notifyOutcome(edit({ id, withdrawn: false }), t('restore.done'))}>
            {t('restore.action')}
          </Menu.Item>
        )}
        {editable && !withdrawn && (
          <>
            <Menu.Item onClick={dialog.open}>{t('move.action')}</Menu.Item>
            <Menu.Item color="late" onClick={withdraw}>
              {t('withdraw.action')}
            </Menu.Item>
          </>
        )}
      </RowMenu>
      {moving && <DueDateDialog activity={activity} onClose={dialog.close} />}
    </>
  );
}
