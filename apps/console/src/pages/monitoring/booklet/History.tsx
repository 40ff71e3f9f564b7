import { Stack } from '@mantine/core';
import { Clock } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookletHistoryQuery } from '../../../api/monitoring';
import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/states';
import { Pager } from '../../../components/table/Pager';
import { useListState } from '../../../components/table/useListState';
import { HistoryEntry } from './HistoryEntry';
import { useBooklet } from './useBooklet';

/** The history of one activity, or without one, of the whole booklet. */
export function History({ activityId }: { activityId?: string }): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'booklet.history' });
  const list = useListState();
  const query = useBookletHistoryQuery({ ...list.params, id: useBooklet().enrollment.id, activityId });
  return (
    <Loaded query={query}>
      {({ items, total }) =>
        total === 0 ? (
          <EmptyState icon={Clock} tone="other" title={t('none')} hint={t('noneHint')} />
        ) : (
          <Stack>
            <Stack component="ol" m={0} p={0}>
              {items.map((event) => (
                <HistoryEntry
                  key={`${event.activityId} ${event.rev}`}
                  event={event}
                  namesActivity={!activityId}
                />
              ))}
            </Stack>
            <Pager list={list} total={total} />
          </Stack>
        )
      }
    </Loaded>
  );
}
