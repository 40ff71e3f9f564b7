import { Anchor, Box, Group, Text, Title } from '@mantine/core';
import { Fragment, type ReactNode } from 'react';
import { Link } from 'react-router';

interface PageHeaderProps {
  title: string;
  /** The pages above this one, as links before the subtitle. */
  parents?: { label: string; to: string }[];
  subtitle?: ReactNode;
  /** The page's actions, the main one last. */
  children?: ReactNode;
}

export function PageHeader({ title, parents = [], subtitle, children }: PageHeaderProps): ReactNode {
  return (
    <Group component="header" justify="space-between" align="flex-start">
      <title>{`${title} · Tenon`}</title>
      <Box flex="1 1 12rem" miw={0} style={{ overflowWrap: 'anywhere' }}>
        <Title>{title}</Title>
        <Text size="xs" fw={500} c="dimmed" mt={2}>
          {parents.map(({ label, to }, index) => (
            <Fragment key={to}>
              <Anchor component={Link} to={to} inherit c="dimmed" underline="always">
                {label}
              </Anchor>
              {(subtitle || index < parents.length - 1) && ' · '}
            </Fragment>
          ))}
          {subtitle}
        </Text>
      </Box>
      <Group gap="sm">{children}</Group>
    </Group>
  );
}
