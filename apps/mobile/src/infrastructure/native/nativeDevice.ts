import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { openSettings } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { z } from 'zod';
import type { Device } from '../device';
import { syncInBackground } from './backgroundSync';
import { DatePicker } from './DatePicker';
import { downloads } from './downloads';
import { watchNetwork } from './network';
import { photoFiles } from './photoFiles';
import { createPhotoPicker } from './photoPicker';
import { secrets } from './secrets';
import { WebPage } from './WebPage';

const addressSchema = z.url('Set EXPO_PUBLIC_API_URL to the server’s address.');

export const nativeDevice: Device = {
  apiUrl: addressSchema.parse(process.env.EXPO_PUBLIC_API_URL).replace(/\/$/, ''),
  storage: AsyncStorage,
  secrets,
  photoFiles,
  newId: randomUUID,
  downloads,
  photoPicker: createPhotoPicker((uri) => new File(uri).delete()),
  DatePicker,
  WebPage,
  watchNetwork,
  openSettings,
  sharePdf: (uri) => shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
  syncInBackground,
};
