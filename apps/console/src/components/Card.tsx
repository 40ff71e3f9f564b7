import { Box, Group, Paper, Text, Title, type PaperProps } from '@mantine/core';
import type { Icon } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { IconSquare } from './IconSquare';

interface CardProps extends PaperProps {
  title?: string;
  hint?: ReactNode;
  icon?: Icon;
  actions?: ReactNode;
  children?: ReactNode;
}

export function Card({ title, hint, icon, actions, children, ...paper }: CardProps): ReactNode {
  return (
    <Paper component="section" aria-label={title} radius="xl" p="md" miw={0} {...paper}>
      {title && (
        <Group gap="sm" mb={children ? 'sm' : 0}>
          {icon && <IconSquare icon={icon} />}
          <Box flex="1 1 7rem">
            <Title order={2} size="h3">
              {title}
            </Title>
            {hint && (
              <Text size="xs" c="dimmed">
                {hint}
              </Text>
            )}
          </Box>
          {actions}
        </Group>
      )}
      {children}
    </Paper>
  );
}
