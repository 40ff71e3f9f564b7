import { ActionIcon, Menu } from '@mantine/core';
import { More } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** The actions on one named thing, as `Menu.Item`s. */
export function RowMenu({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Menu>
      <Menu.Target>
        <ActionIcon aria-label={t('common.actionsFor', { name })}>
          <More size={18} aria-hidden />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>{children}</Menu.Dropdown>
    </Menu>
  );
}
