import { failureCodeOf, isUnacceptable, type FailureCode } from '@tenon/api-client';
import { uploadedFileSchema } from '@tenon/domain';
import { syncStatusChanged } from '../redux/syncStatus';
import { photoIdsOf, type PendingChange } from './outbox/pendingChange';
import type { Workspace } from './workspace';

const uploadTimeoutMs = 180_000;

const finalRefusals: FailureCode[] = ['invalid_photo', 'not_found', 'forbidden', 'already_exists'];

export class PhotoUploads {
  private readonly uploaded = new Set<string>();

  constructor(private readonly workspace: Workspace) {}

  /** Uploads the photos that a change names, unless they have gone already. */
  async sendAheadOf(change: PendingChange, signal: AbortSignal): Promise<void> {
    for (const fileId of photoIdsOf(change).filter((id) => !this.uploaded.has(id))) {
      await this.upload(fileId, change.recordId, signal).catch((error: unknown) => {
        // Where trying again would not help, the change goes anyway and comes back rejected, for the user to see.
        if (!isUnacceptable(error) && !finalRefusals.includes(failureCodeOf(error))) throw error;
      });
    }
  }

  /** A rejected change's photos go again with it, in case the server has lost them. */
  forget(change: PendingChange): void {
    for (const fileId of photoIdsOf(change)) this.uploaded.delete(fileId);
  }

  private async upload(fileId: string, activityId: string, signal: AbortSignal): Promise<void> {
    const { api, store, outbox, photoFiles } = this.workspace;
    const file = await photoFiles.formPartOf(fileId);
    if (!file) return;
    const left = new Set(outbox.changes.flatMap(photoIdsOf).filter((id) => !this.uploaded.has(id))).size;
    const total = Math.max(left, store.getState().syncStatus.photoUpload?.total ?? 0);
    const report = ({ progress = 0 }: { progress?: number }): void => {
      if (!store.getState().syncStatus.syncing) return;
      store.dispatch(syncStatusChanged({ photoUpload: { done: total - left, total, progress } }));
    };
    const data = new FormData();
    data.append('id', fileId);
    data.append('activityId', activityId);
    data.append('file', file);
    report({});
    const headers = { 'Content-Type': 'multipart/form-data' };
    const request = { method: 'POST', url: '/files', data, headers, timeout: uploadTimeoutMs, signal };
    await api.call({ ...request, onUploadProgress: report }, uploadedFileSchema);
    this.uploaded.add(fileId);
  }
}
