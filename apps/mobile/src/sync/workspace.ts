import type { ApiClient } from '@tenon/api-client';
import type { Author } from '@tenon/domain';
import type { PhotoFiles } from '../infrastructure/storage';
import type { AppStore } from '../redux/store';
import type { CacheStore } from './cache/cacheStore';
import type { NoteStore } from './notes';
import type { Outbox } from './outbox/outbox';

/** What writing and syncing work with, for one signed-in account. */
export interface Workspace {
  author: Author;
  api: ApiClient;
  store: AppStore;
  outbox: Outbox;
  cacheStore: CacheStore;
  notes: NoteStore;
  photoFiles: PhotoFiles;
  newId(): string;
  now(): Date;
}
