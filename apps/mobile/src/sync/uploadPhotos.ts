import { failureCodeOf, type FailureCode } from '@tenon/api-client';
import { uploadedFileSchema } from '@tenon/domain';
import { syncStatusChanged } from '../redux/syncStatus';
import { photoIdsOf, type PendingChange } from './outbox/pendingChange';
import type { Workspace } from './workspace';

const uploadTimeoutMs = 180_000;

/** Trying again would not help. The change goes anyway, and comes back rejected for the user to see. */
const finalRefusals: FailureCode[] = [
  'invalid_photo',
  'too_large',
  'not_found',
  'forbidden',
  'already_exists',
];

/** Uploads the photos that these changes name, except those in `uploaded`, to which it adds them. */
export async function uploadPhotos(
  { api, store, photoFiles }: Workspace,
  changes: PendingChange[],
  uploaded: Set<string>,
  signal: AbortSignal,
): Promise<void> {
  const photos = changes
    .flatMap((change) => photoIdsOf(change).map((fileId) => ({ fileId, activityId: change.recordId })))
    .filter(({ fileId }) => !uploaded.has(fileId));

  for (const [done, { fileId, activityId }] of photos.entries()) {
    const file = await photoFiles.formPartOf(fileId);
    if (!file) continue;
    const report = ({ progress = 0 }: { progress?: number }): void => {
      store.dispatch(syncStatusChanged({ photoUpload: { done, total: photos.length, progress } }));
    };
    const data = new FormData();
    data.append('id', fileId);
    data.append('activityId', activityId);
    data.append('file', file);
    report({});
    try {
      const headers = { 'Content-Type': 'multipart/form-data' };
      const request = { method: 'POST', url: '/files', data, headers, timeout: uploadTimeoutMs, signal };
      await api.call({ ...request, onUploadProgress: report }, uploadedFileSchema);
      uploaded.add(fileId);
    } catch (error) {
      if (!finalRefusals.includes(failureCodeOf(error))) throw error;
    }
  }
}
