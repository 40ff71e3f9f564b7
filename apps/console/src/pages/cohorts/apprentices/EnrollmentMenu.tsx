import { Menu } from '@mantine/core';
import type { EnrollmentRow } from '@tenon/domain';
import { CalendarRemove, Edit2, TaskSquare, UserRemove } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useDeleteEnrollmentMutation } from '../../../api/enrollments';
import { confirmAndRun } from '../../../components/confirm';
import { RowMenu } from '../../../components/RowMenu';
import { monitoringPaths } from '../../monitoring/paths';

interface EnrollmentMenuProps {
  enrollment: EnrollmentRow;
  onPair(enrollment: EnrollmentRow): void;
  onEnd(enrollment: EnrollmentRow): void;
}

export function EnrollmentMenu({ enrollment, onPair, onEnd }: EnrollmentMenuProps): ReactNode {
  const { t } = useTranslation();
  const [deleteEnrollment] = useDeleteEnrollmentMutation();
  const name = enrollment.apprentice.displayName;
  // The booklet of a deleted user no longer changes.
  if (!name) return null;

  const words = t('enrollments.remove', { returnObjects: true, name });
  const remove = () =>
    confirmAndRun(words, () => deleteEnrollment(enrollment.id), {
      destructive: true,
      failures: { in_use: words.hasWork },
    });

  return (
    <RowMenu name={name}>
      <Menu.Item
        component={Link}
        to={monitoringPaths.booklet(enrollment.id)}
        leftSection={<TaskSquare size={18} aria-hidden />}
      >
        {t('enrollments.booklet')}
      </Menu.Item>
      <Menu.Item leftSection={<Edit2 size={18} aria-hidden />} onClick={() => onPair(enrollment)}>
        {t('enrollments.pairing.action')}
      </Menu.Item>
      <Menu.Item leftSection={<CalendarRemove size={18} aria-hidden />} onClick={() => onEnd(enrollment)}>
        {t('enrollments.earlyEnd.action')}
      </Menu.Item>
      <Menu.Divider />
      <Menu.Item color="late" leftSection={<UserRemove size={18} aria-hidden />} onClick={remove}>
        {t('enrollments.remove.action')}
      </Menu.Item>
    </RowMenu>
  );
}
