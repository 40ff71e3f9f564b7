import { Button, Skeleton, Stack } from '@mantine/core';
import { CloudCross, Danger } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { codeOf, describeFailure } from '../api/failures';
import { NotFoundPage } from '../shell/NotFoundPage';
import { EmptyState } from './EmptyState';

function LoadingState(): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack role="status" aria-label={t('common.loading')} gap="sm">
      {[1, 0.8, 0.6, 0.4].map((opacity) => (
        <Skeleton key={opacity} height={48} radius="md" opacity={opacity} />
      ))}
    </Stack>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): unknown }): ReactNode {
  const { t } = useTranslation();
  const look =
    codeOf(error) === 'no_network'
      ? ({ icon: CloudCross, tone: 'pending', title: t('shell.noConnection') } as const)
      : ({ icon: Danger, tone: 'late', title: t('shell.loadFailed') } as const);
  return (
    <EmptyState {...look} hint={describeFailure(error)}>
      <Button onClick={() => onRetry()}>{t('common.retry')}</Button>
    </EmptyState>
  );
}

/** What a query hook returns. */
export interface QueryResult<Data> {
  data?: Data;
  currentData?: Data;
  error?: unknown;
  refetch(): unknown;
}

interface LoadedProps<Data> {
  query: QueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Shows a query's data, or why there is none yet. A refresh that fails leaves what was there. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  const { data, currentData, error, refetch } = query;
  if (error && currentData === undefined) {
    const wrongAddress = ['not_found', 'invalid_request'].includes(codeOf(error));
    return wrongAddress ? <NotFoundPage /> : <ErrorState error={error} onRetry={refetch} />;
  }
  return data === undefined ? <LoadingState /> : children(data);
}
