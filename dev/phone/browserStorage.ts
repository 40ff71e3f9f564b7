import { createStore, del, get, keys, set } from 'idb-keyval';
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

export function indexedPhotoFiles(): PhotoFiles {
  const store = createStore('tenon-photos', 'items');
  const read = async (fileId: string): Promise<Blob | null> => (await get<Blob>(fileId, store)) ?? null;
  return {
    keep: async (fileId, uri) => set(fileId, await (await fetch(uri)).blob(), store),
    uriOf: (fileId) => read(fileId).then((photo) => photo && URL.createObjectURL(photo)),
    formPartOf: read,
    remove: (fileId) => del(fileId, store),
  };
}
