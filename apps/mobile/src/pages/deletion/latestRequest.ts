import type { DeletionRequest } from '@tenon/domain';
import type { AppState } from '../../redux/store';

export function selectLatestRequest({ cache }: AppState): DeletionRequest | undefined {
  return [...cache.deletionRequests]
    .sort((one, other) => one.requestedAt.localeCompare(other.requestedAt))
    .at(-1);
}
