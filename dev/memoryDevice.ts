import { randomUUID } from 'node:crypto';
import type { DeviceStorage, KeyValueStore } from '../apps/mobile/src/infrastructure/storage';

function memoryStore(items: Map<string, string>): KeyValueStore {
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

export interface MemoryDevice extends DeviceStorage {
  items: Map<string, string>;
  photos: Map<string, Blob>;
}

/** A phone's storage in memory, for running the real sync engine on Node. Photos are kept from `data:` addresses. */
export function createMemoryDevice(): MemoryDevice {
  const items = new Map<string, string>();
  const photos = new Map<string, Blob>();
  return {
    items,
    photos,
    storage: memoryStore(items),
    secrets: memoryStore(new Map()),
    newId: randomUUID,
    photoFiles: {
      keep: async (fileId, uri) => void photos.set(fileId, await (await fetch(uri)).blob()),
      uriOf: async (fileId) => (photos.has(fileId) ? `memory:${fileId}` : null),
      formPartOf: async (fileId) => photos.get(fileId) ?? null,
      remove: async (fileId) => void photos.delete(fileId),
    },
  };
}
