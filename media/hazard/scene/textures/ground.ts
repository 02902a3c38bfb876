import type { Texture } from 'three';
import { createRange } from '../../script/keyframes';
import { formatHsl, getTexture, type Painter, type Point } from './painter';

/** The road texture spans the carriageway's width and repeats after this many metres. */
export const ROAD_TILE_LENGTH = 36;
const ROAD_TILE_WIDTH = 10.4;
const ASPHALT = '#5e5e60';

function paintWear(painter: Painter, wheelTrackPositions: number[], patchCount: number): void {
  const { random, context } = painter;
  for (let index = 0; index < patchCount; index++) {
    const patch = [
      random.getFloat(0, 9),
      random.getFloat(0, 30),
      random.getFloat(0.6, 1.6),
      random.getFloat(1.5, 6),
    ] as const;
    painter.fillBox(index % 3 ? '#00000014' : '#ffffff0a', ...patch);
    Object.assign(context, { strokeStyle: '#22222238', lineWidth: 0.04 });
    context.strokeRect(...patch);
  }
  context.filter = 'blur(9px)';
  for (const x of wheelTrackPositions) painter.fillBox('#0000001c', x - 0.3, -2, 0.6, 40);
  for (const x of [0, ROAD_TILE_WIDTH]) painter.fillBox('#2a241a88', x - 0.3, -2, 0.6, 40);
  context.filter = 'none';
  for (let index = 0; index < patchCount * 3; index++) {
    let [x, y] = [random.getFloat(0, 10), random.getFloat(0, 34)];
    const crack = createRange(0, 12).map((): Point => [
      (x += random.getFloat(-0.09, 0.09)),
      (y += random.getFloat(0, 0.25)),
    ]);
    painter.strokeLine('#20202055', random.getFloat(0.012, 0.035), crack);
  }
}

function paintIronwork(painter: Painter): void {
  const covers = [
    [3.3, 7, 0.65],
    [6.6, 25, 0.65],
    [0.02, 15, 0.42],
    [9.96, 30, 0.42],
  ] as const;
  for (const [x, y, size] of covers) {
    painter.fillBox('#38342f', x, y, size, size);
    for (const bar of createRange(0.06, size - 0.05, 0.09))
      painter.fillBox('#5a554e', x + bar, y + 0.05, 0.04, size - 0.1);
  }
}

function getRoadTexture(name: string, paintDetail: (painter: Painter) => void): Texture {
  return getTexture(name, 512, 2048, (painter) => {
    painter.fillBackground(ASPHALT);
    painter.context.scale(512 / ROAD_TILE_WIDTH, 2048 / ROAD_TILE_LENGTH);
    paintDetail(painter);
    painter.applyWeathering(0.3, 0.2);
  });
}

export function getUrbanRoadTexture(): Texture {
  return getRoadTexture('urbanRoad', (painter) => {
    paintWear(painter, [2.8, 4.4, 6, 7.6], 7);
    paintIronwork(painter);
  });
}

export function getRuralRoadTexture(): Texture {
  return getRoadTexture('ruralRoad', (painter) => paintWear(painter, [1.7, 3.9, 6.5, 8.7], 2));
}

export function getTarmacTexture(): Texture {
  return getTexture('tarmac', 256, 256, (painter) => {
    painter.fillBackground(ASPHALT);
    painter.applyWeathering(0.3, 0.18);
  });
}

export function getGrassTexture(): Texture {
  return getTexture('grass', 512, 512, (painter) => {
    const { random } = painter;
    painter.fillBackground('#5d733b');
    for (let index = 0; index < 14000; index++) {
      const colour = formatHsl(
        random.getFloat(62, 96),
        random.getFloat(26, 40),
        random.getFloat(26, 43),
      );
      painter.fillBox(
        colour,
        random.getFloat(-2, 512),
        random.getFloat(-6, 512),
        random.getFloat(2, 5),
        random.getFloat(4, 12),
      );
    }
    painter.applyWeathering(0.55, 0.08);
  });
}

export function getMarkingTexture(): Texture {
  return getTexture('marking', 128, 128, (painter) => {
    const { random } = painter;
    painter.fillBackground('#e0e0dc');
    for (let index = 0; index < 600; index++) {
      painter.fillBox(
        '#66666660',
        random.getFloat(0, 128),
        random.getFloat(0, 128),
        random.getFloat(1, 4),
        random.getFloat(1, 4),
      );
    }
    painter.applyWeathering(0.3, 0.1);
  });
}

export const ROAD_WORDS = ['SLOW', 'BUS', 'STOP'] as const;

/** One column for each of `ROAD_WORDS`. */
export function getRoadWordTexture(): Texture {
  return getTexture('roadWords', 1536, 128, (painter) => {
    ROAD_WORDS.forEach((word, index) =>
      painter.fillText('#fff', word, [index * 512 + 256, 120], 156, 480),
    );
  });
}
