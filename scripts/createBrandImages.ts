import { mkdir } from 'node:fs/promises';

import sharp, { type Sharp } from 'sharp';

import { BUS_SHAPES, BUS_SIZE, type BusShape } from '@/components/Brand/busShapes';

const OUTPUT_DIRECTORY = 'assets/brand';
const IMAGE_SIZE = 1024;

function drawShape({ x, y, width, height, rx, fill }: BusShape): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${rx}" fill="${fill}"/>`;
}

/** Centres the bus, at `widthFraction` of the image's width. */
function drawBus(widthFraction: number, shapes = BUS_SHAPES): string {
  const scale = (IMAGE_SIZE * widthFraction) / BUS_SIZE.width;
  const left = (IMAGE_SIZE - BUS_SIZE.width * scale) / 2;
  const top = (IMAGE_SIZE - BUS_SIZE.height * scale) / 2;
  return `<g transform="translate(${left} ${top}) scale(${scale})">${shapes.map(drawShape).join('')}</g>`;
}

function createImage(body: string): Sharp {
  const size = `width="${IMAGE_SIZE}" height="${IMAGE_SIZE}"`;
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${body}</svg>`));
}

/** Android tints a themed icon's opaque pixels, so the light parts become holes. */
function drawSilhouette(widthFraction: number): string {
  const isLight = ({ fill }: BusShape) => parseInt(fill.slice(1, 3), 16) > 0x80;
  const shapes = BUS_SHAPES.map((shape) => ({
    ...shape,
    fill: isLight(shape) ? 'black' : 'white',
  }));
  return `<mask id="bus">${drawBus(widthFraction, shapes)}</mask><rect width="100%" height="100%" mask="url(#bus)"/>`;
}

async function writeBrandImages(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  // Android masks an adaptive icon and a splash image to a circle, which these fractions fit.
  await Promise.all([
    createImage(drawBus(0.78))
      .flatten({ background: '#FFB627' })
      .toFile(`${OUTPUT_DIRECTORY}/icon.png`),
    createImage(drawBus(0.53)).toFile(`${OUTPUT_DIRECTORY}/adaptive-icon.png`),
    createImage(drawSilhouette(0.53)).toFile(`${OUTPUT_DIRECTORY}/monochrome-icon.png`),
    createImage(drawBus(0.72)).toFile(`${OUTPUT_DIRECTORY}/splash.png`),
  ]);
}

void writeBrandImages();
