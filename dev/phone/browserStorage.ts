import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import { photoFileName, type Downloads } from '../../apps/mobile/src/infrastructure/device';
import type { KeyValueStore, PhotoFiles } from '../../apps/mobile/src/infrastructure/storage';

/** IndexedDB, since a referent's booklets outgrow localStorage. */
export function indexedStore(name: string): KeyValueStore {
  const store = createStore(`tenon-${name}`, 'items');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    getAllKeys: () => keys<string>(store),
  };
}

const copies = createStore('tenon-downloads', 'items');
const photos = createStore('tenon-photos', 'items');
const addressOf = (file?: Blob): string | null => (file ? URL.createObjectURL(file) : null);

export const downloads: Downloads = {
  uriOf: (name) => get<Blob>(name, copies).then(addressOf),
  async save(name, content) {
    const file = new Blob([content]);
    await set(name, file, copies);
    return URL.createObjectURL(file);
  },
  async keepOnly(names) {
    const unwanted = (await keys<string>(copies)).filter((name) => !names.has(name));
    await delMany(unwanted, copies);
  },
};

export const photoFiles: PhotoFiles = {
  async keep(fileId, uri) {
    const photo = await (await fetch(uri)).blob();
    await set(fileId, photo, photos);
    await set(photoFileName(fileId), photo, copies);
  },
  uriOf: (fileId) => get<Blob>(fileId, photos).then(addressOf),
  formPartOf: async (fileId) => (await get<Blob>(fileId, photos)) ?? null,
  remove: (fileId) => del(fileId, photos),
};
