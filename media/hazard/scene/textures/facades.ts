import type { Texture } from 'three';
import { createRange } from '../../script/keyframes';
import { formatHsl, getTexture, SANS_FONT, SERIF_FONT, type Painter } from './painter';

/** Columns in the window and door atlases. */
export const FACADE_VARIANT_COUNT = 8;
const FRAME = '#e9e7df';
const DOOR_COLOURS = [
  '#17191c',
  '#741c1c',
  '#1c3557',
  '#234634',
  '#d8d6ce',
  '#54717c',
  '#4b2d1b',
  '#3a3f45',
];

export const SHOPS = [
  { name: 'PARK ROAD NEWS', colour: '#1d3f73' },
  { name: 'The Corner Bakery', colour: '#5c1f27' },
  { name: 'PHARMACY', colour: '#1e6a4a' },
  { name: 'FISH & CHIPS', colour: '#1b5f86' },
  { name: 'Family Butcher', colour: '#20262b' },
  { name: 'LAUNDERETTE', colour: '#8a2b22' },
  { name: 'Bloom Florist', colour: '#4d6354' },
  { name: 'FOOD & WINE', colour: '#2c2c58' },
  { name: 'HARDWARE', colour: '#7a4a1c' },
  { name: 'BARBERS', colour: '#26282c' },
  { name: 'Market Books', colour: '#24484c' },
  { name: 'OPTICIANS', colour: '#4a3a63' },
];

function paintWindowDressing(painter: Painter, variant: number): void {
  const { random } = painter;
  if (variant % 4 === 1) {
    const top = variant === 1 ? 125 : 12;
    for (const x of createRange(10, 118, 3))
      painter.fillBox(formatHsl(45, 6, random.getFloat(42, 60)), x, top, 3, 242 - top);
  } else if (variant % 4 === 2) {
    for (const y of createRange(12, variant === 2 ? 90 : 200, 7))
      painter.fillBox('#97948a', 10, y, 108, 5);
  } else {
    const hue = random.getFloat(0, 60);
    for (const x of [...createRange(10, 32, 3), ...createRange(97, 118, 3)]) {
      painter.fillBox(formatHsl(hue, 14, random.getFloat(25, 52)), x, 12, 3, 230);
    }
  }
}

function getWindowAtlas(name: string, interiorColour: string): Texture {
  return getTexture(name, 128 * FACADE_VARIANT_COUNT, 256, (painter) => {
    for (const variant of createRange(0, FACADE_VARIANT_COUNT)) {
      painter.drawTranslated(variant * 128, 0, () => {
        painter.fillBox(FRAME, 0, 0, 128, 256);
        painter.fillBox(interiorColour, 10, 12, 108, 230);
        paintWindowDressing(painter, variant);
        painter.fillBox(painter.createGradient(0, 200, '#9db4cc66', '#9db4cc0c'), 10, 12, 108, 230);
        painter.fillBox(FRAME, 0, 121, 128, 9);
        painter.fillBox('#00000070', 10, 130, 108, 4);
        if (variant % 3) painter.fillBox(FRAME, 62, 0, 4, 256);
        painter.fillBox(painter.createGradient(0, 36, '#00000070', '#00000000'), 0, 0, 128, 36);
      });
    }
  });
}

export const getWindowTexture = () => getWindowAtlas('windows', '#15191d');
export const getLitWindowTexture = () => getWindowAtlas('litWindows', '#ffd98c');

export function getDoorTexture(): Texture {
  return getTexture('doors', 128 * FACADE_VARIANT_COUNT, 256, (painter) => {
    DOOR_COLOURS.forEach((colour, variant) =>
      painter.drawTranslated(variant * 128, 0, () => {
        painter.fillBox(FRAME, 0, 0, 128, 256);
        painter.fillBox('#252d35', 10, 8, 108, 36);
        painter.fillBox(colour, 10, 52, 108, 204);
        for (const x of [23, 70]) {
          painter.fillBox('#39444c', x, 66, 35, 76);
          painter.fillBox('#00000050', x, 174, 35, 66);
          painter.fillBox(colour, x + 3, 177, 29, 60);
        }
        painter.fillBox('#b89c55', 48, 153, 32, 7);
      }),
    );
  });
}

function paintShopDisplay(painter: Painter): void {
  const { random } = painter;
  painter.fillBox(painter.createGradient(90, 330, '#6a5f48', '#1d1d1e'), 20, 92, 350, 236);
  for (const y of createRange(217, 330, random.pickItem([36, 52, 100]))) {
    painter.fillBox('#77726a', 24, y, 340, 3);
    for (let x = 26; x < 350; x += random.getFloat(10, 26)) {
      const height = random.getFloat(12, 30);
      const hue = random.getBoolean(0.7) ? random.getFloat(0, 55) : random.getFloat(90, 230);
      painter.fillBox(
        formatHsl(hue, random.getFloat(15, 50), random.getFloat(26, 58)),
        x,
        y - height,
        random.getFloat(7, 18),
        height,
      );
    }
  }
  for (const x of [50, 160, 270]) painter.fillBox('#fff3d0', x, 122, 50, 4);
  for (const x of [random.getFloat(30, 140), random.getFloat(210, 310)]) {
    const y = random.getFloat(145, 200);
    painter.fillBox(random.pickItem(['#d9d5c8', '#c9b23c', '#b23a30']), x, y, 42, 60);
    for (const line of createRange(8, 56, 10))
      painter.fillBox('#22222299', x + 6, y + line, random.getFloat(18, 30), 4);
  }
}

/** One column for each of `SHOPS`: the fascia above the window and door. */
export function getShopTexture(): Texture {
  return getTexture('shops', 512 * SHOPS.length, 384, (painter) => {
    SHOPS.forEach(({ name, colour }, index) =>
      painter.drawTranslated(index * 512, 0, () => {
        painter.fillBox(colour, 0, 0, 512, 384);
        painter.fillText(
          '#f3ecd6',
          name,
          [256, 54],
          44,
          460,
          name === name.toUpperCase() ? SANS_FONT : SERIF_FONT,
        );
        paintShopDisplay(painter);
        painter.fillBox('#1d2125', 398, 92, 88, 258);
        const reflection = painter.createGradient(90, 330, '#a9c0d655', '#a9c0d608');
        painter.fillBox(reflection, 20, 92, 350, 236);
        painter.fillBox(reflection, 398, 92, 88, 258);
        painter.fillBox(colour, 190, 92, 8, 240);
        painter.fillBox(colour, 0, 134, 512, 6);
        painter.fillBox('#ddd', 424, 200, 36, 18);
        painter.fillBox('#00000040', 24, 340, 342, 32);
        painter.fillBox(painter.createGradient(80, 120, '#00000090', '#00000000'), 0, 80, 512, 40);
      }),
    );
  });
}
