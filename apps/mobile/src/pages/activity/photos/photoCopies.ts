import type { ApiClient } from '@tenon/api-client';
import { photoIdsIn } from '@tenon/domain';
import { photoFileName, type Device } from '../../../infrastructure/device';
import { fetchFile } from '../../../infrastructure/fetchFile';
import type { ActivityView } from '../../../redux/booklets';

export function photosShownIn({ activity: { answers }, template }: ActivityView): string[] {
  return photoIdsIn(template, answers);
}

/** A photo is fetched once. From then on, as for one taken here, the phone's copy shows with no connection. */
export async function locatePhoto(
  { downloads, photoFiles }: Device,
  api: ApiClient,
  fileId: string,
  signal: AbortSignal,
): Promise<string> {
  const name = photoFileName(fileId);
  return (
    (await downloads.uriOf(name)) ??
    (await photoFiles.uriOf(fileId)) ??
    downloads.save(name, await fetchFile(api, `/files/${fileId}`, signal))
  );
}
