import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Device } from '../device';

export const sharePdf: Device['sharePdf'] = async ({ url, fileName, headers }) => {
  const destination = new File(Paths.cache, fileName);
  const { uri } = await File.downloadFileAsync(url, destination, { headers, idempotent: true });
  await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
};
