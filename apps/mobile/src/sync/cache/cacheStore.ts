import { Mutex } from 'async-mutex';
import { z } from 'zod';
import type { KeyValueStore } from '../../infrastructure/storage';
import { emptyFolder, parseStored } from '../folder';
import { emptyCache, type Cache, type Summaries } from './cache';
import { cacheOf, enrollmentIdOf, piecesOf, shelvesOf, type StoredShelf } from './shelves';

const indexKey = 'index';
const summariesKey = 'summaries';
/** One at a time, a first sync would spend most of its time waiting. All at once, a full disk would be told late. */
const writesAtOnce = 24;

/** Names the pieces of each shelf. Writing it is the one step that replaces a stored cache with the next. */
const indexSchema = z.object({
  cursor: z.string(),
  complete: z.boolean(),
  shelves: z.record(z.string(), z.array(z.string())),
});

export class CacheStore {
  private indexAtStart: z.infer<typeof indexSchema> | undefined;
  private stored = new Map<string, StoredShelf>();
  private storedIndex = '';
  private storedSummaries = '';
  private readonly turn = new Mutex();

  constructor(
    private readonly storage: KeyValueStore,
    private readonly newId: () => string,
  ) {}

  /**
   * All or nothing: a copy with a hole would show forms that take no answers. The next pull fetches it afresh.
   * The `unopened` booklets are left for further calls, which must come before any save.
   */
  async load(unopened: Summaries): Promise<Cache> {
    const index = (this.indexAtStart ??= indexSchema.safeParse(await this.read([indexKey])).data);
    if (!index) return emptyCache;
    const listed = Object.entries(index.shelves).filter(([name]) => !unopened[enrollmentIdOf(name)]);
    const unread = listed.filter(([name]) => !this.stored.has(name));
    await Promise.all(
      unread.map(async ([name, pieceKeys]) => {
        const content = await this.read(pieceKeys);
        if (typeof content === 'object') this.stored.set(name, { content, pieceKeys });
      }),
    );
    if (this.stored.size < listed.length) return emptyCache;
    return { ...cacheOf(this.stored), cursor: index.cursor, complete: index.complete, unopened };
  }

  /** Holds any eviction back until the reading is done. */
  keepDuring(reading: () => Promise<void>): Promise<void> {
    return this.turn.runExclusive(reading);
  }

  whenIdle(): Promise<void> {
    return this.turn.waitForUnlock();
  }

  async loadSummaries(): Promise<Summaries> {
    return ((await this.read([summariesKey])) ?? {}) as Summaries;
  }

  /** They only speed up the next start, so a failure is let pass. */
  saveSummaries(summaries: Summaries): Promise<void> {
    return this.turn.runExclusive(async () => {
      const text = JSON.stringify(summaries);
      if (text !== this.storedSummaries)
        await this.storage.setItem(summariesKey, text).catch(() => undefined);
      this.storedSummaries = text;
    });
  }

  /** Writes the shelves that changed. On a full disk it evicts the cache, so that no stale copy outlives it. */
  save(cache: Cache): Promise<void> {
    return this.turn.runExclusive(() => this.write(cache)).catch(() => this.evict());
  }

  evict(): Promise<void> {
    return this.turn.runExclusive(async () => {
      this.stored = new Map();
      this.storedIndex = this.storedSummaries = '';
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
    const writing: Promise<void>[] = [];
    const writePiece = (piece: string): string => {
      const key = this.newId();
      writing.push(this.storage.setItem(key, piece));
      return key;
    };
    for (const [name, content] of shelvesOf(cache)) {
      const stored = this.stored.get(name);
      if (stored && stored.content === content) next.set(name, stored);
      else next.set(name, { content, pieceKeys: Array.from(piecesOf(JSON.stringify(content)), writePiece) });
      if (writing.length >= writesAtOnce) await Promise.all(writing.splice(0));
    }
    await Promise.all(writing);
    const shelves = Object.fromEntries([...next].map(([name, { pieceKeys }]) => [name, pieceKeys]));
    const index = JSON.stringify({ cursor: cache.cursor, complete: cache.complete, shelves });
    if (index === this.storedIndex) return;
    await this.storage.setItem(indexKey, index);
    this.stored = next;
    this.storedIndex = index;

    const inUse = new Set([indexKey, summariesKey, ...Object.values(shelves).flat()]);
    for (const key of await this.storage.getAllKeys()) {
      if (!inUse.has(key)) await this.storage.removeItem(key);
    }
  }
}
