import { limits } from '@tenon/domain';
import sharp from 'sharp';
import { Refusal } from '../http/refusal';

const largestCameraPixels = 64_000_000;

// Each photo is handled once, so a cache would only hold memory.
sharp.cache(false);

/** Encodes a JPEG afresh: upright, within the size limit, and without its metadata (such as where it was taken). */
export async function cleanPhoto(upload: Buffer): Promise<Buffer> {
  try {
    const picture = sharp(upload, { limitInputPixels: largestCameraPixels });
    const { format } = await picture.metadata();
    if (format !== 'jpeg') throw new Error(`it is a ${format} file`);
    return await picture
      .autoOrient()
      .resize(limits.photoLongSide, limits.photoLongSide, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 85 })
      .toBuffer();
  } catch (error) {
    throw new Refusal('invalid_photo', `The photo must be a whole JPEG picture: ${(error as Error).message}`);
  }
}
