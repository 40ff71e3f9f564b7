import { Menu } from '@mantine/core';
import { CalendarEdit, Eye, EyeSlash } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAndRun } from '../../../components/confirm';
import { notifyOutcome } from '../../../components/notify';
import { RowMenu } from '../../../components/RowMenu';
import type { AssignmentProps } from './MoveDueDateDialog';
import { useDatedTitle } from './useDatedTitle';

interface AssignmentMenuProps extends AssignmentProps {
  editable?: boolean;
  onMove(): void;
  /** Other items, shown first. */
  children?: ReactNode;
}

/** Moves, withdraws or restores an activity, for a cohort or for one apprentice. */
export function AssignmentMenu(props: AssignmentMenuProps): ReactNode {
  const { scope, assignment, edit, editable = true, onMove, children } = props;
  const { t } = useTranslation();
  const { id, withdrawn } = assignment;
  const title = useDatedTitle(assignment);

  function withdraw(): Promise<boolean> {
    const words = t('distributions.withdraw', { returnObjects: true, title });
    return confirmAndRun({ ...words, effect: words.effect[scope] }, () => edit({ id, withdrawn: true }), {
      destructive: true,
    });
  }

  function restore(): Promise<boolean> {
    const words = t('distributions.restore', { returnObjects: true, title });
    const run = () => edit({ id, withdrawn: false });
    return scope === 'cohort'
      ? confirmAndRun({ ...words, action: words.cohort }, run)
      : notifyOutcome(run(), words.done);
  }

  return (
    <RowMenu name={assignment.title}>
      {children}
      {editable && withdrawn && (
        <Menu.Item leftSection={<Eye size={18} aria-hidden />} onClick={restore}>
          {t(`distributions.restore.${scope}`)}
        </Menu.Item>
      )}
      {editable && !withdrawn && (
        <>
          <Menu.Item leftSection={<CalendarEdit size={18} aria-hidden />} onClick={onMove}>
            {t('distributions.move.action')}
          </Menu.Item>
          <Menu.Item color="late" leftSection={<EyeSlash size={18} aria-hidden />} onClick={withdraw}>
            {t('distributions.withdraw.action')}
          </Menu.Item>
        </>
      )}
    </RowMenu>
  );
}
