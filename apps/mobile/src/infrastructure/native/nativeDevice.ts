import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { z } from 'zod';
import type { Device } from '../device';
import { syncInBackground } from './backgroundSync';
import { DatePicker } from './DatePicker';
import { watchNetwork } from './network';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { secrets } from './secrets';
import { sharePdf } from './sharePdf';
import { WebPage } from './WebPage';

const addressSchema = z.url('Set EXPO_PUBLIC_API_URL to the server’s address.');

export const nativeDevice: Device = {
  apiUrl: addressSchema.parse(process.env.EXPO_PUBLIC_API_URL).replace(/\/$/, ''),
  storage: AsyncStorage,
  secrets,
  photoFiles,
  newId: randomUUID,
  photoPicker,
  DatePicker,
  WebPage,
  watchNetwork,
  openSettings,
  sharePdf,
  syncInBackground,
};
