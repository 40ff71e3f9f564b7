import { Avatar, Group } from '@mantine/core';
import type { Tone } from '@tenon/brand';
import { initialsOf } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Titled } from './Titled';

const avatarTones: Tone[] = ['accent', 'center', 'exam', 'done'];

export function PersonAvatar({ name, size = 34 }: { name: string; size?: number }): ReactNode {
  return (
    <Avatar name={name} color="initials" allowedInitialsColors={avatarTones} size={size} aria-hidden>
      {initialsOf(name)}
    </Avatar>
  );
}

/** An avatar with a name, and a line under it. An erased name reads "Deleted user". */
export function Person({ name, detail }: { name: string; detail?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Group gap="sm" wrap="nowrap">
      <PersonAvatar name={name} />
      <Titled title={name || t('terms.deletedUser')} detail={detail} />
    </Group>
  );
}
