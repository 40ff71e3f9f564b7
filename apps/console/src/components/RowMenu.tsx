import { ActionIcon, Menu, type ActionIconProps } from '@mantine/core';
import { More } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** The actions on one named thing, as `Menu.Item`s. */
export function RowMenu({ name, children, ...button }: ActionIconProps & { name: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Menu>
      <Menu.Target>
        <ActionIcon aria-label={t('common.actionsFor', { name })} {...button}>
          <More size={18} aria-hidden />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>{children}</Menu.Dropdown>
    </Menu>
  );
}
