import { bookletLists, emptyCache, type Cache } from './cache';

/** Android fails to read a value of 2 MB. This stays under 1 MB even at three bytes a character. */
const pieceLength = 300_000;

export interface StoredShelf {
  content: unknown;
  pieceKeys: string[];
}

/** Splits a cache into what is stored apart: each shared list, and each list of each booklet. */
export function shelvesOf(cache: Cache): [name: string, content: unknown][] {
  const { cursor, complete, unopened, activities, ratings, messages, ...shared } = cache;
  return [
    ...Object.entries(shared),
    ...bookletLists.flatMap((list) =>
      Object.entries(cache[list]).map(([id, records]): [string, unknown] => [`${list}:${id}`, records]),
    ),
  ];
}

export function cacheOf(shelves: Map<string, StoredShelf>): Cache {
  const cache: Cache = { ...emptyCache, activities: {}, ratings: {}, messages: {} };
  for (const [name, { content }] of shelves) {
    const [list, id] = name.split(':') as [(typeof bookletLists)[number], string?];
    Object.assign(id ? cache[list] : cache, { [id ?? list]: content });
  }
  return cache;
}

/** Empty for a shared list. */
export function enrollmentIdOf(shelfName: string): string {
  return shelfName.split(':')[1] ?? '';
}

export function* piecesOf(text: string): Generator<string> {
  for (let start = 0, end; start < text.length; start = end) {
    end = start + pieceLength;
    // The native stores would damage half an emoji.
    if (/[\uDC00-\uDFFF]/.test(text.charAt(end))) end--;
    yield text.slice(start, end);
  }
}
