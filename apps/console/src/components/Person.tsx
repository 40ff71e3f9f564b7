import { Avatar, Box, Group, Text } from '@mantine/core';
import type { Tone } from '@tenon/brand';
import { initialsOf } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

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
      <Box miw="6rem" style={{ overflowWrap: 'anywhere' }}>
        <Text size="sm" fw={600}>
          {name || t('terms.deletedUser')}
        </Text>
        {detail && (
          <Text size="xs" fw={400} c="dimmed">
            {detail}
          </Text>
        )}
      </Box>
    </Group>
  );
}
