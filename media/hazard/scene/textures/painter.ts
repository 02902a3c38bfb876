import { CanvasTexture, LinearMipmapNearestFilter, RepeatWrapping, type Texture } from 'three';
import { Random } from '../../script/random';
import { sampleNoise } from './noise';

export type Point = readonly [x: number, y: number];
type FillStyle = string | CanvasGradient;

export const SANS_FONT = '"Liberation Sans", Arial, sans-serif';
export const SERIF_FONT = '"Liberation Serif", "Times New Roman", serif';

/** Shorthand for the canvas operations that the textures share. */
export class Painter {
  constructor(
    readonly context: CanvasRenderingContext2D,
    readonly random: Random,
  ) {}

  fillBackground(style: FillStyle): void {
    this.fillBox(style, 0, 0, this.context.canvas.width, this.context.canvas.height);
  }

  fillBox(style: FillStyle, x: number, y: number, width: number, height: number, radius = 0): void {
    this.context.fillStyle = style;
    this.context.beginPath();
    this.context.roundRect(x, y, width, height, radius);
    this.context.fill();
  }

  fillEllipse(
    style: FillStyle,
    x: number,
    y: number,
    radiusX: number,
    radiusY = radiusX,
    angle = 0,
  ): void {
    this.context.fillStyle = style;
    this.context.beginPath();
    this.context.ellipse(x, y, radiusX, radiusY, angle, 0, 2 * Math.PI);
    this.context.fill();
  }

  fillPolygon(style: FillStyle, points: readonly Point[]): void {
    this.context.fillStyle = style;
    this.tracePath(points);
    this.context.fill();
  }

  strokeLine(style: FillStyle, lineWidth: number, points: readonly Point[]): void {
    Object.assign(this.context, { strokeStyle: style, lineWidth, lineJoin: 'round' });
    this.tracePath(points);
    this.context.stroke();
  }

  /** Draws upright bold text centred on `x`, also under a transform whose y axis points up. */
  fillText(
    style: FillStyle,
    text: string,
    [x, y]: Point,
    size: number,
    maxWidth: number,
    font = SANS_FONT,
  ): void {
    const scale = size / 100;
    this.drawTranslated(x, y, () => {
      this.context.scale(scale, scale * Math.sign(this.context.getTransform().d));
      Object.assign(this.context, {
        fillStyle: style,
        font: `bold 100px ${font}`,
        textAlign: 'center',
      });
      this.context.fillText(text, 0, 0, maxWidth / scale);
    });
  }

  createGradient(startY: number, endY: number, ...colours: string[]): CanvasGradient {
    const gradient = this.context.createLinearGradient(0, startY, 0, endY);
    colours.forEach((colour, index) => gradient.addColorStop(index / (colours.length - 1), colour));
    return gradient;
  }

  /** Runs `draw` with a moved origin, then restores all context state. */
  drawTranslated(x: number, y: number, draw: () => void): void {
    this.context.save();
    this.context.translate(x, y);
    draw();
    this.context.restore();
  }

  /** Multiplies the canvas by tiling fractal noise (`blotchAmount`) and per-pixel noise (`grainAmount`). */
  applyWeathering(blotchAmount: number, grainAmount: number): void {
    const { width, height } = this.context.canvas;
    const image = this.context.getImageData(0, 0, width, height);
    const cellSize = Math.min(width, height) / 4;
    for (let pixel = 0; pixel < width * height; pixel++) {
      const blotch = sampleNoise(
        (pixel % width) / cellSize,
        Math.floor(pixel / width) / cellSize,
        4,
        4,
      );
      const gain =
        1 + (blotch - 0.5) * blotchAmount + this.random.getFloat(-0.5, 0.5) * grainAmount;
      for (let index = pixel * 4; index < pixel * 4 + 3; index++)
        image.data[index] = (image.data[index] ?? 0) * gain;
    }
    this.context.putImageData(image, 0, 0);
  }

  private tracePath(points: readonly Point[]): void {
    this.context.beginPath();
    for (const [x, y] of points) this.context.lineTo(x, y);
  }
}

const textureCache = new Map<string, Texture>();

/** Paints a repeating texture on first use. `name` is both the cache key and the random seed. */
export function getTexture(
  name: string,
  width: number,
  height: number,
  paint: (painter: Painter) => void,
): Texture {
  const cached = textureCache.get(name);
  if (cached) return cached;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`No 2D context for texture "${name}".`);
  paint(new Painter(context, new Random(name)));
  const texture = new CanvasTexture(canvas);
  texture.wrapS = texture.wrapT = RepeatWrapping;
  // Trilinear filtering doubles the cost of each tap on a software rasteriser.
  texture.minFilter = LinearMipmapNearestFilter;
  textureCache.set(name, texture);
  return texture;
}

export function formatHsl(hue: number, saturation: number, lightness: number): string {
  return `hsl(${hue}, ${saturation}%, ${lightness}%)`;
}
