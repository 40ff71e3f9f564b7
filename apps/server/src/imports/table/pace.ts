import { setImmediate } from 'node:timers/promises';

const turnMs = 10;

/** Goes through a long list in short turns, between which the server answers other requests. */
export async function inTurns<Item>(
  items: Item[],
  visit: (item: Item, index: number) => unknown,
): Promise<void> {
  let turnEnd = 0;
  for (const [index, item] of items.entries()) {
    if (performance.now() > turnEnd) {
      await setImmediate();
      turnEnd = performance.now() + turnMs;
    }
    visit(item, index);
  }
}
