import { File, Paths } from 'expo-file-system';
import { native } from './nativeHalves';

export const picker = native.ExponentImagePicker;

/** Gives the phone a camera. The files that come of it hold their own size and format, as JSON. */
export function fitCamera({ width = 3024, height = 4032, granted = true } = {}) {
  const original = new File(Paths.cache, 'IMG_0001.heic');
  original.write(JSON.stringify({ width, height, format: 'heic' }));
  const shot = { canceled: false, assets: [{ uri: original.uri, width: 0, height: 0 }] };
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  picker.launchCameraAsync.mockResolvedValue(shot);
  picker.getPendingResultAsync.mockResolvedValue(shot);
  native.ExpoImageManipulator.manipulate.mockReturnValue(bitmap(width, height));
  return original;
}

function bitmap(width, height) {
  return {
    width,
    height,
    release() {},
    renderAsync: async () => bitmap(width, height),
    resize(size) {
      const scale = size.width ? size.width / width : size.height / height;
      return bitmap(Math.round(width * scale), Math.round(height * scale));
    },
    async saveAsync({ format }) {
      const file = new File(Paths.cache, 'manipulated.jpg');
      file.write(JSON.stringify({ width, height, format }));
      return { uri: file.uri };
    },
  };
}
