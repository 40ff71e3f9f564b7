import { limits } from '@tenon/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import type { PhotoPicker } from '../device';

const launchers = { camera: ImagePicker.launchCameraAsync, gallery: ImagePicker.launchImageLibraryAsync };

/** iOS hands over HEIC. At this size and quality, a JPEG is far below the limit in bytes. */
async function asJpeg({ assets }: ImagePicker.ImagePickerResult): Promise<string | null> {
  if (!assets?.[0]) return null;
  const context = ImageManipulator.manipulate(assets[0].uri);
  // The picker's own width and height can be 0, or those from before the photo was turned upright.
  const original = await context.renderAsync();
  const longSide = original.width >= original.height ? 'width' : 'height';
  const size = { [longSide]: Math.min(original[longSide], limits.photoLongSide) };
  const resized = await context.resize(size).renderAsync();
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  for (const bitmap of [context, original, resized]) bitmap.release();
  return uri;
}

export const photoPicker: PhotoPicker = {
  async mayUseCamera() {
    if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return false;
    // Before Android 10, the picker also refuses to open the camera unless it may write to storage.
    const needsStorage = Platform.OS === 'android' && Platform.Version < 29;
    return !needsStorage || (await ImagePicker.requestMediaLibraryPermissionsAsync(true)).granted;
  },
  pick: async (source) => asJpeg(await launchers[source]({ mediaTypes: 'images' })),
  async recover() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? asJpeg(result) : null;
  },
};
