import type { ApiClient } from '@tenon/api-client';
import { photoFileName, type Device } from '../../../infrastructure/device';
import { fetchFile } from '../../../infrastructure/fetchFile';
import type { ActivityView } from '../../../redux/booklets';

export function photoIdsIn({ activity: { answers }, template }: ActivityView): string[] {
  return template.questions.flatMap(({ id, type }) =>
    type === 'photo' && answers[id] ? String(answers[id]) : [],
  );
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
