import type { ApiClient } from '@tenon/api-client';
import type { PhotoFiles } from '../infrastructure/storage';
import type { AppStore } from '../redux/store';
import type { CacheStore } from './cache/cacheStore';
import type { NoteStore } from './notes';
import type { KeptPhotos } from './outbox/keptPhotos';
import type { Outbox } from './outbox/outbox';

/** What writing and syncing work with, for one signed-in account. */
export interface Workspace {
  userId: string;
  deviceId: string;
  api: ApiClient;
  store: AppStore;
  outbox: Outbox;
  cacheStore: CacheStore;
  notes: NoteStore;
  photoFiles: PhotoFiles;
  keptPhotos: KeptPhotos;
  newId(): string;
  now(): Date;
}
