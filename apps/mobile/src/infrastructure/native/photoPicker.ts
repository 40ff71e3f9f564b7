import { limits } from '@tenon/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import type { PhotoPicker } from '../device';

const launchers = { camera: ImagePicker.launchCameraAsync, gallery: ImagePicker.launchImageLibraryAsync };

/** iOS hands over HEIC. At this size and quality, a JPEG is far below the limit in bytes. */
async function asJpeg(picked: string): Promise<string> {
  const context = ImageManipulator.manipulate(picked);
  // The picker's own width and height can be 0, or those from before the photo was turned upright.
  const original = await context.renderAsync();
  const longSide = original.width >= original.height ? 'width' : 'height';
  const size = { [longSide]: Math.min(original[longSide], limits.photoLongSide) };
  const resized = await context.resize(size).renderAsync();
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  for (const bitmap of [context, original, resized]) bitmap.release();
  return uri;
}

async function mayUseCamera(): Promise<boolean> {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return false;
  // Before Android 10, the picker also refuses to open the camera unless it may write to storage.
  const needsStorage = Platform.OS === 'android' && Platform.Version < 29;
  return !needsStorage || (await ImagePicker.requestMediaLibraryPermissionsAsync(true)).granted;
}

/** `deleteFile` gets the picker's own full-size copy, which is large and may say where it was taken. */
export function createPhotoPicker(deleteFile: (uri: string) => void): PhotoPicker {
  async function photoOf({ assets }: ImagePicker.ImagePickerResult): Promise<string | null> {
    const picked = assets?.[0]?.uri;
    return picked ? asJpeg(picked).finally(() => deleteFile(picked)) : null;
  }
  return {
    mayUseCamera,
    pick: async (source) => photoOf(await launchers[source]({ mediaTypes: 'images' })),
    async recover() {
      const result = await ImagePicker.getPendingResultAsync();
      return result && 'assets' in result ? photoOf(result) : null;
    },
  };
}
