import type { Texture } from 'three';
import { formatHsl, getTexture, type Painter } from './painter';

export const DISTANT_TREE_COUNT = 4;

export function getHedgeTexture(): Texture {
  return getTexture('hedge', 256, 256, (painter) => {
    const { random } = painter;
    painter.fillBackground('#222e15');
    for (let index = 0; index < 7000; index++) {
      const colour = formatHsl(
        random.getFloat(72, 102),
        random.getFloat(28, 43),
        random.getFloat(16, 39),
      );
      painter.fillEllipse(
        colour,
        random.getFloat(0, 256),
        random.getFloat(0, 256),
        random.getFloat(1.5, 3.5),
        random.getFloat(1.5, 3),
      );
    }
    painter.applyWeathering(1, 0);
  });
}

function paintLeafCluster(
  painter: Painter,
  x: number,
  y: number,
  radius: number,
  lightness: number,
  leafSize: number,
): void {
  const { random } = painter;
  for (let index = 0; index < 1.7 * (radius / leafSize) ** 2; index++) {
    const angle = random.getFloat(0, 2 * Math.PI);
    const reach = Math.sqrt(random.getFloat()) * radius * (0.8 + 0.2 * Math.sin(angle * 5));
    const topLighting = (-6 * reach * Math.sin(angle)) / radius;
    painter.fillEllipse(
      formatHsl(
        random.getFloat(68, 98),
        random.getFloat(26, 42),
        lightness + topLighting + random.getFloat(-7, 7),
      ),
      x + reach * Math.cos(angle),
      y + reach * Math.sin(angle),
      leafSize * random.getFloat(0.75, 1.25),
      leafSize * random.getFloat(0.4, 0.75),
      random.getFloat(0, 3),
    );
  }
}

export function getLeafTexture(): Texture {
  return getTexture('leaves', 256, 256, (painter) =>
    paintLeafCluster(painter, 128, 128, 114, 32, 7),
  );
}

/** Whole trees in `DISTANT_TREE_COUNT` columns, for single-quad trees far from the road. */
export function getDistantTreeTexture(): Texture {
  return getTexture('distantTrees', 256 * DISTANT_TREE_COUNT, 256, (painter) => {
    const { random } = painter;
    for (let tree = 0; tree < DISTANT_TREE_COUNT; tree++) {
      const centreX = tree * 256 + 128;
      painter.fillBox('#3a3327', centreX - 5, 150, 10, 104);
      for (let cluster = 0; cluster < 70; cluster++) {
        const angle = random.getFloat(0, 2 * Math.PI);
        const reach = Math.sqrt(random.getFloat()) * 92;
        const y = 126 + reach * Math.sin(angle);
        const x = centreX + reach * Math.cos(angle) * (0.72 + tree * 0.09);
        paintLeafCluster(painter, x, y, random.getFloat(16, 28), 27 + cluster * 0.09 - y * 0.05, 3);
      }
    }
  });
}
