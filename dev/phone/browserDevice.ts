import type { Device } from '../../apps/mobile/src/infrastructure/device';
import { watchNetwork } from '../../apps/mobile/src/infrastructure/native/network';
import { createPhotoPicker } from '../../apps/mobile/src/infrastructure/native/photoPicker';
import { downloads, indexedStore, photoFiles } from './browserStorage';
import { DatePicker, WebPage } from './browserViews';

/** A browser as a phone: the real adapters where they work there, and stand-ins for the rest. */
export const browserDevice: Device = {
  apiUrl: new URLSearchParams(location.search).get('api') ?? 'http://127.0.0.1:3000',
  storage: indexedStore('storage'),
  secrets: indexedStore('secrets'),
  photoFiles,
  downloads,
  newId: () => crypto.randomUUID(),
  photoPicker: {
    ...createPhotoPicker(URL.revokeObjectURL),
    // The library always answers "granted" here. This follows the site's own camera setting.
    mayUseCamera: async () => (await navigator.permissions.query({ name: 'camera' })).state !== 'denied',
  },
  DatePicker,
  WebPage,
  watchNetwork,
  openSettings: async () =>
    alert('A phone opens its settings here. In a browser, use the icon beside the address.'),
  sharePdf: async (href, download) => Object.assign(document.createElement('a'), { href, download }).click(),
  // A hidden tab keeps its timers, so the app's own polling does this job.
  syncInBackground: () => undefined,
};
