import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import type { Device } from '../device';
import { syncInBackground } from './backgroundSync';
import { DatePicker } from './DatePicker';
import { watchNetwork } from './network';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { secrets } from './secrets';
import { sharePdf } from './sharePdf';
import { WebPage } from './WebPage';

export const nativeDevice: Device = {
  // app.config.ts refuses to build without it.
  apiUrl: process.env.EXPO_PUBLIC_API_URL as string,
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
