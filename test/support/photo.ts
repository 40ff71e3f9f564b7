import sharp from 'sharp';

export function photoOf(width = 320, height = 240, background = '#c98a4b') {
  return sharp({ create: { width, height, channels: 3, background } }).jpeg();
}
