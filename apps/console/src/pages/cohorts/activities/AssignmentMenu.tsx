import { Menu } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { CalendarEdit, Eye, EyeSlash } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../../components/confirm';
import { notifyOutcome } from '../../../components/notify';
import { RowMenu } from '../../../components/RowMenu';
import { MoveDueDateDialog, type AssignmentProps } from './MoveDueDateDialog';

interface AssignmentMenuProps extends AssignmentProps {
  editable?: boolean;
  /** Other items, shown first. */
  children?: ReactNode;
}

/** Moves, withdraws or restores an activity, for a cohort or for one apprentice. */
export function AssignmentMenu({ editable = true, children, ...props }: AssignmentMenuProps): ReactNode {
  const { scope, assignment, edit } = props;
  const { t } = useTranslation();
  const [moving, dialog] = useDisclosure();
  const { id, title, withdrawn } = assignment;

  async function withdraw(): Promise<void> {
    const agreed = await confirm({
      title: t('distributions.withdraw.question', { title }),
      body: t(`distributions.withdraw.effect.${scope}`),
      confirmLabel: t('distributions.withdraw.action'),
      destructive: true,
    });
    if (agreed) await notifyOutcome(edit({ id, withdrawn: true }), t('distributions.withdraw.done'));
  }
  const restore = () => notifyOutcome(edit({ id, withdrawn: false }), t('distributions.restore.done'));

  return (
    <>
      <RowMenu name={title}>
        {children}
        {editable && withdrawn && (
          <Menu.Item leftSection={<Eye size={18} aria-hidden />} onClick={restore}>
            {t(`distributions.restore.${scope}`)}
          </Menu.Item>
        )}
        {editable && !withdrawn && (
          <>
            <Menu.Item leftSection={<CalendarEdit size={18} aria-hidden />} onClick={dialog.open}>
              {t('distributions.move.action')}
            </Menu.Item>
            <Menu.Item color="late" leftSection={<EyeSlash size={18} aria-hidden />} onClick={withdraw}>
              {t('distributions.withdraw.action')}
            </Menu.Item>
          </>
        )}
      </RowMenu>
      {moving && <MoveDueDateDialog {...props} onClose={dialog.close} />}
    </>
  );
}
