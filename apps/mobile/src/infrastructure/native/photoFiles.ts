import { Directory, File, Paths } from 'expo-file-system';
import { photoFileName } from '../device';
import type { PhotoFiles } from '../storage';
import { downloads } from './downloads';

// On iOS the document folder moves at each update, so a photo's address is worked out anew and never stored.
const photoFolder = (): Directory => new Directory(Paths.document, 'photos');
const fileOf = (fileId: string): File => new File(photoFolder(), photoFileName(fileId));

export const photoFiles: PhotoFiles = {
  async keep(fileId, temporaryUri) {
    photoFolder().create({ idempotent: true });
    await new File(temporaryUri).move(fileOf(fileId));
    // This file goes once it is sent. The copy, if there is room for one, still shows it offline.
    await fileOf(fileId)
      .bytes()
      .then((content) => downloads.save(photoFileName(fileId), content))
      .catch(() => undefined);
  },
  async uriOf(fileId) {
    const { exists, uri } = fileOf(fileId);
    return exists ? uri : null;
  },
  async formPartOf(fileId) {
    const { exists, uri, name } = fileOf(fileId);
    // React Native's FormData streams a file from this description, where the web's takes a Blob.
    return exists ? ({ uri, name, type: 'image/jpeg' } as unknown as Blob) : null;
  },
  async remove(fileId) {
    const file = fileOf(fileId);
    if (file.exists) file.delete();
  },
};
