import { Mutex } from 'async-mutex';
import { z } from 'zod';
import type { KeyValueStore } from '../../infrastructure/storage';
import { emptyFolder, parseStored } from '../folder';
import { bookletLists, emptyCache, type Cache } from './cache';

/** Android fails to read a value of 2 MB. This stays under 1 MB even at three bytes a character. */
const pieceLength = 300_000;
const indexKey = 'index';

/** Names the pieces of each shelf. Writing it is the one step that replaces a stored cache with the next. */
const indexSchema = z.object({
  cursor: z.string(),
  complete: z.boolean(),
  shelves: z.record(z.string(), z.array(z.string())),
});

interface StoredShelf {
  content: unknown;
  pieceKeys: string[];
}

/** Splits a cache into what is stored apart: each shared list, and each list of each booklet. */
function shelvesOf(cache: Cache): [name: string, content: unknown][] {
  const { cursor, complete, activities, ratings, messages, ...shared } = cache;
  return [
    ...Object.entries(shared),
    ...bookletLists.flatMap((list) =>
      Object.entries(cache[list]).map(([id, records]): [string, unknown] => [`${list}:${id}`, records]),
    ),
  ];
}

function cacheOf(shelves: Map<string, StoredShelf>): Cache {
  const cache: Cache = { ...emptyCache, activities: {}, ratings: {}, messages: {} };
  for (const [name, { content }] of shelves) {
    const [list, id] = name.split(':') as [(typeof bookletLists)[number], string?];
    Object.assign(id ? cache[list] : cache, { [id ?? list]: content });
  }
  return cache;
}

function* piecesOf(text: string): Generator<string> {
  for (let start = 0, end; start < text.length; start = end) {
    end = start + pieceLength;
    // The native stores would damage half an emoji.
    if (/[\uDC00-\uDFFF]/.test(text.charAt(end))) end--;
    yield text.slice(start, end);
  }
}

export class CacheStore {
  private stored = new Map<string, StoredShelf>();
  private storedIndex = '';
  private readonly turn = new Mutex();

  constructor(
    private readonly storage: KeyValueStore,
    private readonly newId: () => string,
  ) {}

  /**
   * All or nothing: a copy with a hole would show forms that take no answers. The next pull fetches it afresh.
   * A `postponed` list is left for a second call, which must come before any save.
   */
  async load(postponed?: 'ratings'): Promise<Cache> {
    const index = indexSchema.safeParse(await this.read([indexKey])).data;
    if (!index) return emptyCache;
    const listed = Object.entries(index.shelves).filter(([name]) => name.split(':')[0] !== postponed);
    const unread = listed.filter(([name]) => !this.stored.has(name));
    await Promise.all(
      unread.map(async ([name, pieceKeys]) => {
        const content = await this.read(pieceKeys);
        if (typeof content === 'object') this.stored.set(name, { content, pieceKeys });
      }),
    );
    if (this.stored.size < listed.length) return emptyCache;
    return { ...cacheOf(this.stored), cursor: index.cursor, complete: index.complete };
  }

  /** Writes the shelves that changed. On a full disk it evicts the cache, so that no stale copy outlives it. */
  save(cache: Cache): Promise<void> {
    return this.turn.runExclusive(() => this.write(cache)).catch(() => this.evict());
  }

  evict(): Promise<void> {
    return this.turn.runExclusive(async () => {
      this.stored = new Map();
      this.storedIndex = '';
      await this.storage.removeItem(indexKey);
      await emptyFolder(this.storage);
    });
  }

  private async read(keys: string[]): Promise<unknown> {
    const pieces = await Promise.all(keys.map((key) => this.storage.getItem(key).catch(() => null)));
    return pieces.includes(null) ? undefined : parseStored(pieces.join(''));
  }

  private async write(cache: Cache): Promise<void> {
    const next = new Map<string, StoredShelf>();
    for (const [name, content] of shelvesOf(cache)) {
      const stored = this.stored.get(name);
      next.set(name, stored && stored.content === content ? stored : await this.writeShelf(content));
    }
    const shelves = Object.fromEntries([...next].map(([name, { pieceKeys }]) => [name, pieceKeys]));
    const index = JSON.stringify({ cursor: cache.cursor, complete: cache.complete, shelves });
    if (index === this.storedIndex) return;
    await this.storage.setItem(indexKey, index);
    this.stored = next;
    this.storedIndex = index;

    const inUse = new Set([indexKey, ...Object.values(shelves).flat()]);
    for (const key of await this.storage.getAllKeys()) {
      if (!inUse.has(key)) await this.storage.removeItem(key);
    }
  }

  private async writeShelf(content: unknown): Promise<StoredShelf> {
    const pieceKeys: string[] = [];
    for (const piece of piecesOf(JSON.stringify(content))) {
      const key = this.newId();
      await this.storage.setItem(key, piece);
      pieceKeys.push(key);
    }
    return { content, pieceKeys };
  }
}
