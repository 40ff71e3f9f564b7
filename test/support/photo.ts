import sharp from 'sharp';

export function photoOf(width = 320, height = 240, background = '#c98a4b') {
  return sharp({ create: { width, height, channels: 3, background } }).jpeg();
}

/** A small photo as a camera hands it over. */
export async function photoUri() {
  return `data:image/jpeg;base64,${(await photoOf(16, 12).toBuffer()).toString('base64')}`;
}
