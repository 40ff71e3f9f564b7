import { createMemoryDevice } from '../../../dev/memoryDevice';

const MB = 1024 * 1024;

/** Storage as Android limits it: a total that fails the write, and 2 MB a value, which fails only the read. */
export function createAndroidDevice(totalMegabytes) {
  const device = createMemoryDevice();
  const { getItem, setItem } = device.storage;
  const sizes = new Map();
  device.usedBytes = () => [...device.items.keys()].reduce((sum, key) => sum + sizes.get(key), 0);
  device.largestValueBytes = () => Math.max(...sizes.values());
  device.totalBytes = totalMegabytes * MB;

  device.storage.setItem = async (key, value) => {
    const size = Buffer.byteLength(key + value);
    if (device.usedBytes() + size > device.totalBytes) throw new Error('database or disk is full');
    sizes.set(key, size);
    // Text crosses to the native side as UTF-8, where half an emoji does not survive.
    return setItem(key, Buffer.from(value).toString());
  };
  device.storage.getItem = async (key) => {
    if (sizes.get(key) > 2 * MB) throw new Error('Row too big to fit into CursorWindow');
    return getItem(key);
  };
  return device;
}
