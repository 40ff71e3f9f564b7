import { z } from 'zod';
import type { DeviceStorage } from '../infrastructure/storage';
import { parseStored } from './folder';

/** The format of all that the app stores. A release that changes it raises this, and migrates here. */
const storeVersion = 1;

const installSchema = z.object({ version: z.int(), deviceId: z.string() });

/** Returns this install's device id, which it makes on the first run. */
export async function openInstall({ storage, newId }: DeviceStorage): Promise<string> {
  const install = installSchema.safeParse(parseStored(await storage.getItem('install'))).data;
  if (install && install.version > storeVersion) throw new Error('This data was stored by a newer Tenon.');
  if (install) return install.deviceId;
  const deviceId = newId();
  await storage.setItem('install', JSON.stringify({ version: storeVersion, deviceId }));
  return deviceId;
}
