import type { KeyValueStore, PhotoFiles } from '../../infrastructure/storage';

/** An account's photo files. Each is listed before it exists, so that no interruption can leave one behind. */
export class KeptPhotos {
  constructor(
    private readonly list: KeyValueStore,
    private readonly files: PhotoFiles,
  ) {}

  async keep(fileId: string, temporaryUri: string): Promise<void> {
    await this.list.setItem(fileId, 'kept');
    await this.files.keep(fileId, temporaryUri);
  }

  async remove(fileId: string): Promise<void> {
    await this.files.remove(fileId);
    await this.list.removeItem(fileId);
  }

  async removeAllBut(wantedIds: string[]): Promise<void> {
    for (const fileId of await this.list.getAllKeys()) {
      if (!wantedIds.includes(fileId)) await this.remove(fileId);
    }
  }
}
