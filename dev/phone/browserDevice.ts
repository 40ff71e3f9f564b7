import type { Device } from '../../apps/mobile/src/infrastructure/device';
import { watchNetwork } from '../../apps/mobile/src/infrastructure/native/network';
import { photoPicker } from '../../apps/mobile/src/infrastructure/native/photoPicker';
import { indexedPhotoFiles, indexedStore } from './browserStorage';
import { DatePicker, WebPage } from './browserViews';

/** A browser as a phone: the real adapters where they work there, and stand-ins for the rest. */
export const browserDevice: Device = {
  apiUrl: new URLSearchParams(location.search).get('api') ?? 'http://127.0.0.1:3000',
  storage: indexedStore('storage'),
  secrets: indexedStore('secrets'),
  photoFiles: indexedPhotoFiles(),
  newId: () => crypto.randomUUID(),
  photoPicker: {
    ...photoPicker,
    // The library always answers "granted" here. This follows the site's own camera setting.
    mayUseCamera: async () => (await navigator.permissions.query({ name: 'camera' })).state !== 'denied',
  },
  DatePicker,
  WebPage,
  watchNetwork,
  openSettings: async () =>
    alert('A phone opens its settings here. In a browser, use the icon beside the address.'),
  async sharePdf({ url, fileName, headers }) {
    const reply = await fetch(url, { headers });
    if (!reply.ok) throw new Error(`The download answered ${reply.status}.`);
    const href = URL.createObjectURL(await reply.blob());
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
  // A hidden tab keeps its timers, so the app's own polling does this job.
  syncInBackground: () => undefined,
};
