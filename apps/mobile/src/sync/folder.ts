import type { KeyValueStore } from '../infrastructure/storage';

/** The part of a store under one name, seen as a store of its own. */
export function folder(store: KeyValueStore, name: string): KeyValueStore {
  const prefix = `${name}/`;
  return {
    getItem: (key) => store.getItem(prefix + key),
    setItem: (key, value) => store.setItem(prefix + key, value),
    removeItem: (key) => store.removeItem(prefix + key),
    getAllKeys: async () =>
      (await store.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

export async function emptyFolder(store: KeyValueStore): Promise<void> {
  for (const key of await store.getAllKeys()) await store.removeItem(key);
}

/** Undefined for text that is absent or damaged. */
export function parseStored(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

export async function readFolder(store: KeyValueStore): Promise<[key: string, text: string | null][]> {
  return Promise.all((await store.getAllKeys()).map(async (key) => [key, await store.getItem(key)]));
}
