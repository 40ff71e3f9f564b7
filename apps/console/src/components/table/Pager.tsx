import { Group, Text } from '@mantine/core';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PageButtons } from '../PageButtons';
import type { ListState } from './useListState';

export function Pager({ list, total }: { list: ListState; total: number }): ReactNode {
  const { t } = useTranslation();
  const { page, pageSize } = list.params;
  const lastPage = Math.ceil(total / pageSize);

  // Removing rows can leave the address on a page that no longer exists.
  useEffect(() => {
    if (page > lastPage) list.update({ page: lastPage }, { replace: true });
  }, [list, page, lastPage]);

  if (lastPage <= 1) return null;
  return (
    <Group justify="space-between" pl="xs">
      <Text size="xs" c="dimmed">
        {t('common.table.range', {
          from: (page - 1) * pageSize + 1,
          to: Math.min(page * pageSize, total),
          total,
        })}
      </Text>
      <PageButtons total={lastPage} value={page} onChange={(chosen) => list.update({ page: chosen })} />
    </Group>
  );
}
