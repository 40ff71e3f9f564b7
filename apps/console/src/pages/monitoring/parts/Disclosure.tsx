import { Anchor, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';

/** Details that are drawn, and their photos fetched, only once they are asked for. */
export function Disclosure({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const [open, { toggle }] = useDisclosure();
  return (
    <div>
      <Anchor component="button" type="button" size="xs" fw={500} aria-expanded={open} onClick={toggle}>
        {label}
      </Anchor>
      {open && (
        <Stack gap="xs" mt={6} p="sm" bg="gray.0" bdrs="md">
          {children}
        </Stack>
      )}
    </div>
  );
}
