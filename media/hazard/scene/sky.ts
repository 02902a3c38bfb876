import {
  BackSide,
  LinearFilter,
  MathUtils,
  Mesh,
  MeshBasicMaterial,
  SphereGeometry,
  ClampToEdgeWrapping,
} from 'three';
import { Random } from '../script/random';
import { RENDER_ORDER } from './materials';
import { sampleNoise } from './textures/noise';
import { getTexture, type Painter } from './textures/painter';
import type { Weather } from './weather';

const WIDTH = 2560;
const HEIGHT = 224;
/** The texture covers elevations up to this angle in radians; the camera sees no higher. */
const MAX_ELEVATION = 0.45;
const RADIUS = 1700;
const CHANNELS = [0, 1, 2] as const;

function paintSky({ context }: Painter, weather: Weather, cloudOrigin: number): void {
  const image = context.createImageData(WIDTH, HEIGHT);
  const { lerp, smoothstep, clamp } = MathUtils;
  for (let row = 0; row < HEIGHT; row++) {
    const elevation = (1 - row / HEIGHT) * MAX_ELEVATION;
    const range = (2.2 * Math.cos(elevation)) / (Math.sin(elevation) + 0.2);
    const haze = Math.exp(-elevation * 9);
    for (let column = 0; column < WIDTH; column++) {
      const azimuth = (column / WIDTH) * 2 * Math.PI;
      const sampleCloud = (radius: number, octaveCount: number) =>
        sampleNoise(
          Math.cos(azimuth) * radius + cloudOrigin,
          Math.sin(azimuth) * radius + 17,
          octaveCount,
        );
      const density = sampleCloud(range, 6);
      const cover = smoothstep(density, weather.cloudThreshold, weather.cloudThreshold + 0.13);
      const shade = cover && clamp((sampleCloud(range - 0.15, 3) - 0.48) * 3.2, 0, 1);
      const index = (row * WIDTH + column) * 4;
      for (const channel of CHANNELS) {
        const cloud = lerp(weather.cloudColour[channel], weather.cloudShadeColour[channel], shade);
        const sky = lerp(weather.zenithColour[channel], cloud, cover);
        const horizon = weather.isDark
          ? weather.cloudColour[channel]
          : weather.fogColour[channel] + 0.027;
        image.data[index + channel] = 255 * lerp(sky, horizon, haze);
      }
      image.data[index + 3] = 255;
    }
  }
  context.putImageData(image, 0, 0);
}

/** A dome that the caller keeps centred on the camera. `seed` selects the cloud pattern. */
export function createSky(weather: Weather, seed: string): Mesh {
  const cloudOrigin = new Random(seed).getFloat(20, 200);
  const map = getTexture('sky', WIDTH, HEIGHT, (painter) =>
    paintSky(painter, weather, cloudOrigin),
  );
  Object.assign(map, {
    generateMipmaps: false,
    minFilter: LinearFilter,
    wrapT: ClampToEdgeWrapping,
  });
  const polarAngle = Math.PI / 2 + 0.05;
  map.repeat.y = polarAngle / MAX_ELEVATION;
  map.offset.y = -0.05 / MAX_ELEVATION;
  const sky = new Mesh(
    new SphereGeometry(RADIUS, 48, 20, 0, 2 * Math.PI, 0, polarAngle),
    new MeshBasicMaterial({ map, side: BackSide, depthWrite: false }),
  );
  sky.renderOrder = RENDER_ORDER.sky;
  return sky;
}
