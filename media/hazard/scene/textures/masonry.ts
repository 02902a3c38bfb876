import type { Texture } from 'three';
import { formatHsl, getTexture } from './painter';

interface BondOptions {
  columnCount: number;
  rowCount: number;
  joint: string;
  hsl: [hue: number, saturation: number, lightness: number];
  lightnessSpread: number;
}

const SIZE = 512;

/** Staggered blocks with a colour per block: bricks, stones, slates and paving slabs. */
function getBondTexture(name: string, options: BondOptions): Texture {
  const {
    columnCount,
    rowCount,
    joint,
    hsl: [hue, saturation, lightness],
    lightnessSpread,
  } = options;
  return getTexture(name, SIZE, SIZE, (painter) => {
    const { random } = painter;
    const [width, height] = [SIZE / columnCount, SIZE / rowCount];
    painter.fillBackground(joint);
    for (let row = 0; row < rowCount; row++) {
      for (let column = -1; column < columnCount; column++) {
        const deviation = random.getFloat(-1, 1) - (random.getBoolean(0.08) ? 1.5 : 0);
        const colour = formatHsl(
          hue + random.getFloat(-4, 5),
          saturation * random.getFloat(0.8, 1.2),
          lightness + deviation * lightnessSpread,
        );
        painter.fillBox(
          colour,
          (column + (row % 2) / 2) * width,
          row * height,
          width - 1.6,
          height - 1.6,
        );
      }
    }
    painter.applyWeathering(0.5, 0.1);
  });
}

const BRICK_BOND = { columnCount: 16, rowCount: 48, joint: '#8f887c', lightnessSpread: 5.5 };

export const getRedBrickTexture = () =>
  getBondTexture('redBrick', { ...BRICK_BOND, hsl: [15, 35, 42] });
export const getStockBrickTexture = () =>
  getBondTexture('stockBrick', { ...BRICK_BOND, hsl: [34, 23, 51] });
export const getStoneTexture = () =>
  getBondTexture('stone', {
    columnCount: 9,
    rowCount: 22,
    joint: '#5f594c',
    hsl: [40, 17, 57],
    lightnessSpread: 7,
  });
export const getSlateTexture = () =>
  getBondTexture('slate', {
    columnCount: 12,
    rowCount: 16,
    joint: '#27292c',
    hsl: [215, 6, 36],
    lightnessSpread: 4,
  });
export const getRoofTileTexture = () =>
  getBondTexture('roofTile', {
    columnCount: 14,
    rowCount: 16,
    joint: '#38261f',
    hsl: [16, 27, 36],
    lightnessSpread: 4,
  });
export const getPavingTexture = () =>
  getBondTexture('paving', {
    columnCount: 4,
    rowCount: 6,
    joint: '#55524a',
    hsl: [37, 7, 57],
    lightnessSpread: 3.5,
  });

export function getRenderTexture(): Texture {
  return getTexture('render', 256, 256, (painter) => {
    painter.fillBackground('#d6d3c9');
    painter.applyWeathering(0.22, 0.05);
  });
}
