import { Box } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeletionRequestsQuery } from '../../api/deletionRequests';
import { ToneChip } from '../../components/ToneChip';

/** How many requests wait for a decision, for the sidebar. */
export function PendingDeletions(): ReactNode {
  const { t } = useTranslation();
  const count = useDeletionRequestsQuery({ state: 'pending', pageSize: 1 }).data?.total;
  if (!count) return null;
  return (
    <Box
      component="span"
      role="img"
      aria-label={t('deletion.pendingCount', { count })}
      flex={1}
      ta="right"
      ml={-10}
      mr={-4}
    >
      <ToneChip tone="accent">{count}</ToneChip>
    </Box>
  );
}
