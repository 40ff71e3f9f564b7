/** Calls a method of one of the stores in which the phone app keeps things in a browser. */
export function inStore(phone, name, method, ...args) {
  return phone.evaluate(
    async ({ name, method, args }) => {
      const { target } = await new Promise(
        (resolve) => (indexedDB.open(`tenon-${name}`).onsuccess = resolve),
      );
      const items = target.result.transaction('items', 'readwrite').objectStore('items');
      const request = items[method](...args);
      await new Promise((resolve) => (items.transaction.oncomplete = resolve));
      return request.result;
    },
    { name, method, args },
  );
}

export async function whileDiskIsFull(phone, work) {
  const put = await phone.evaluateHandle(() => IDBObjectStore.prototype.put);
  await phone.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
  await work();
  await put.evaluate((original) => void (IDBObjectStore.prototype.put = original));
}
