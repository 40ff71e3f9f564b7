import { Menu } from '@mantine/core';
import type { AdminUser } from '@tenon/domain';
import { Edit2, Profile2User } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { RowMenu } from '../../components/RowMenu';
import { useUserActions } from './useUserActions';

/** A component of its own, so that only the open menu prepares its actions. */
function AccessItems({ user }: { user: AdminUser }): ReactNode {
  return useUserActions(user).map(({ label, icon: Glyph, run }) => (
    <Menu.Item key={label} leftSection={<Glyph size={18} aria-hidden />} onClick={run}>
      {label}
    </Menu.Item>
  ));
}

export function UserMenu({ user, onEdit }: { user: AdminUser; onEdit(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <RowMenu name={user.displayName}>
      <Menu.Item leftSection={<Edit2 size={18} aria-hidden />} onClick={onEdit}>
        {t('common.edit')}
      </Menu.Item>
      {user.role !== 'admin' && (
        <Menu.Item component={Link} to={user.id} leftSection={<Profile2User size={18} aria-hidden />}>
          {t('users.pairings.title')}
        </Menu.Item>
      )}
      <Menu.Divider />
      <AccessItems user={user} />
    </RowMenu>
  );
}
