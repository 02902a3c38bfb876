import { createCanvas, ImageData, type Canvas } from '@napi-rs/canvas';
import { RENDER_SIZE } from './pageApi';

/** Converts captured bottom-up pixels to an upright canvas of the given width. */
export function createFrameImage(pixels: Buffer, width: number): Canvas {
  const source = createCanvas(RENDER_SIZE.width, RENDER_SIZE.height);
  source
    .getContext('2d')
    .putImageData(new ImageData(new Uint8ClampedArray(pixels), source.width, source.height), 0, 0);
  const image = createCanvas(width, (width * source.height) / source.width);
  const context = image.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.setTransform(1, 0, 0, -1, 0, image.height);
  context.drawImage(source, 0, 0, image.width, image.height);
  context.resetTransform();
  return image;
}
