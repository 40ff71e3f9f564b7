import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Notification } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RemindDialog, type RemindScope } from './RemindDialog';

export function RemindButton({ late, within = {} }: { late: number; within?: RemindScope }): ReactNode {
  const { t } = useTranslation();
  const [asking, { open, close }] = useDisclosure();
  return (
    <>
      <Button
        variant={late > 0 ? 'filled' : 'default'}
        leftSection={<Notification size={18} aria-hidden />}
        onClick={open}
      >
        {late > 0 ? t('reminders.remindLate', { count: late }) : t('reminders.remind')}
      </Button>
      {asking && <RemindDialog within={within} onClose={close} />}
    </>
  );
}
