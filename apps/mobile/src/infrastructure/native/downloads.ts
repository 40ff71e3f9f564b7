import { Directory, File, Paths } from 'expo-file-system';
import type { Downloads } from '../device';

// Not the image library's cache, which on iOS drops a picture after a week.
function folder(): Directory {
  const directory = new Directory(Paths.cache, 'downloads');
  directory.create({ idempotent: true });
  return directory;
}

export const downloads: Downloads = {
  async uriOf(name) {
    const { exists, uri } = new File(folder(), name);
    return exists ? uri : null;
  },
  async save(name, content) {
    // It gets its name last, so that a full disk leaves no half of a file under it.
    const file = new File(folder(), 'unfinished');
    file.write(content);
    file.moveSync(new File(folder(), name), { overwrite: true });
    return file.uri;
  },
  async keepOnly(names) {
    for (const file of folder().list()) if (!names.has(file.name)) file.delete();
  },
};
